import { buildFeedback, buildProgress } from '../../tests/progressBuilders';
import { listFeedbackEntries } from '../schedule';
import { summarizeFeedback } from './feedbackSummary';

/** Each argument is the feedback of one interview, oldest interview first. */
function summarizeInterviews(...contents: Parameters<typeof buildFeedback>[1][]) {
  const progress = buildProgress({
    interviews: contents.map((_, index) => ({ id: `interview-${index}`, status: 'completed', startAt: index })),
    feedbackList: contents.map((content, index) => buildFeedback(`interview-${index}`, content)),
  });
  return summarizeFeedback(listFeedbackEntries([progress]));
}

it('returns null without feedback', () => {
  expect(summarizeInterviews()).toBeNull();
});

it('averages the overall ratings', () => {
  expect(summarizeInterviews({ overallRating: 3 }, { overallRating: 4 })?.averageRating).toBe(3.5);
});

it('averages a criterion across spellings that differ in case and surrounding spaces', () => {
  const summary = summarizeInterviews(
    { scores: [{ criterion: 'System design', score: 2 }] },
    { scores: [{ criterion: ' system DESIGN ', score: 5 }] },
  );

  expect(summary?.criteria).toMatchObject([{ criterion: 'System design', averageScore: 3.5 }]);
});

it('keeps one name in two categories apart', () => {
  const summary = summarizeInterviews({ scores: [{ category: 'technical' }, { category: 'soft' }] });

  expect(summary?.criteria).toHaveLength(2);
});

it('selects the three lowest averages as focus areas, lowest first', () => {
  const scores = Object.entries({ Coding: 5, Testing: 3, Listening: 1, Ownership: 4 });

  const summary = summarizeInterviews({ scores: scores.map(([criterion, score]) => ({ criterion, score })) });

  expect(summary?.focusAreas.map(({ criterion }) => criterion)).toEqual(['Listening', 'Testing', 'Ownership']);
});

it('ranks the criterion with more samples first among equal averages', () => {
  const summary = summarizeInterviews(
    { scores: [{ criterion: 'Coding' }, { criterion: 'Testing' }] },
    { scores: [{ criterion: 'Testing' }] },
  );

  expect(summary?.focusAreas[0]?.criterion).toBe('Testing');
});

it('orders a trend by interview time when feedback is published late', () => {
  const summary = summarizeInterviews(
    { publishedAt: 2000, scores: [{ score: 2 }] },
    { publishedAt: 1000, scores: [{ score: 4 }] },
  );

  expect(summary?.criteria).toMatchObject([{ firstScore: 2, latestScore: 4 }]);
});

it('takes the latest note that is not blank', () => {
  const summary = summarizeInterviews(
    { scores: [{ note: 'Slow start.' }] },
    { scores: [{ note: 'Much quicker.' }] },
    { scores: [{ note: ' ' }] },
  );

  expect(summary?.criteria[0]?.latestNote).toBe('Much quicker.');
});
