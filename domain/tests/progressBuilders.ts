import { buildApplication, buildInterview, buildSlot } from '@rolelight/dev/src/fixtures/builders';
import { joinApplicationRecords } from '../src';
import type { Application, CriterionScore, Interview, ScoredFeedback, Slot } from '../src';

export const NOW = Date.parse('2027-03-10T12:00Z');

interface ProgressOverrides extends Partial<Application> {
  slots?: Partial<Slot>[];
  interviews?: Partial<Interview>[];
  feedbackList?: ScoredFeedback[];
}

export function buildFeedback(
  interviewId: string,
  { scores = [], ...overrides }: Partial<Omit<ScoredFeedback, 'scores'>> & { scores?: Partial<CriterionScore>[] } = {},
): ScoredFeedback {
  const id = `${interviewId}-feedback`;
  const defaultScore = { feedbackId: id, criterion: 'Coding', category: 'technical', score: 3, note: null } as const;
  return {
    id,
    interviewId,
    overallRating: 4,
    comments: '',
    publishedAt: NOW,
    scores: scores.map((score, index) => ({ id: `${id}-${index}`, ...defaultScore, ...score })),
    ...overrides,
  };
}

/** Joins one application with the given records, which are assigned to it. */
export function buildProgress({
  slots = [],
  interviews = [],
  feedbackList = [],
  ...overrides
}: ProgressOverrides = {}) {
  const application = buildApplication({ id: 'application', createdAt: NOW, ...overrides });
  const [progress] = joinApplicationRecords({
    applications: [application],
    slots: slots.map((slot) => buildSlot({ applicationId: application.id, startAt: NOW, ...slot })),
    interviews: interviews.map((item) => buildInterview({ applicationId: application.id, startAt: NOW, ...item })),
    feedbackList,
  });
  if (!progress) throw new Error('joinApplicationRecords returned no entry for the application');
  return progress;
}
