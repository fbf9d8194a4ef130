import type { FeedbackContent } from './actions';

export const SAMPLE_FEEDBACK: FeedbackContent = {
  overallRating: 4,
  comments:
    'You explained your decisions clearly and asked good questions about the team. ' +
    'Next time, compare two approaches before settling on one.',
  scores: [
    { criterion: 'Problem solving', category: 'technical', score: 4, note: 'Broke the task into sensible steps.' },
    { criterion: 'System design', category: 'technical', score: 3, note: 'Did not cover what happens on failure.' },
    { criterion: 'Communication', category: 'soft', score: 5, note: 'Easy to follow throughout.' },
    { criterion: 'Teamwork', category: 'soft', score: 4 },
  ],
};
