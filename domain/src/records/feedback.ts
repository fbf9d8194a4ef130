import { z } from 'zod';
import { timestampSchema } from './timestamp';

export const MAX_RATING = 5;

const ratingSchema = z.int().min(1).max(MAX_RATING);

/** A published `feedback/{id}`. A draft has no `publishedAt`, and the rules hide it from the candidate. */
export const feedbackSchema = z.object({
  id: z.string(),
  interviewId: z.string(),
  overallRating: ratingSchema,
  comments: z.string(),
  publishedAt: timestampSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

/** `criterionScores/{id}`, written by the employer console. */
export const criterionScoreSchema = z.object({
  id: z.string(),
  feedbackId: z.string(),
  criterion: z.string(),
  category: z.enum(['technical', 'soft']),
  score: ratingSchema,
  note: z.string().nullable().default(null),
});
export type CriterionScore = z.infer<typeof criterionScoreSchema>;

export const scoredFeedbackSchema = feedbackSchema.extend({ scores: z.array(criterionScoreSchema) });
export type ScoredFeedback = z.infer<typeof scoredFeedbackSchema>;
