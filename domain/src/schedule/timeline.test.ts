import { buildFeedback, buildProgress } from '../../tests/progressBuilders';
import { buildTimeline } from './timeline';

it('has one event for a new application', () => {
  expect(buildTimeline(buildProgress({ createdAt: 100, updatedAt: 200 }))).toMatchObject([
    { kind: 'application-interested', timestamp: 100 },
  ]);
});

it('lists only events with a recorded time, oldest first', () => {
  const progress = buildProgress({
    status: 'offered',
    createdAt: 100,
    updatedAt: 400,
    interviews: [{ id: 'interview', status: 'completed', startAt: 200, startedAt: 210 }],
    feedbackList: [buildFeedback('interview', { publishedAt: 500 })],
  });

  expect(buildTimeline(progress)).toMatchObject([
    { kind: 'application-interested', timestamp: 100 },
    { kind: 'interview-completed', timestamp: 210 },
    { kind: 'application-offered', timestamp: 400 },
    { kind: 'feedback-published', timestamp: 500 },
  ]);
});

it('dates a cancellation by when it happened, not by the planned start', () => {
  const progress = buildProgress({ createdAt: 100, interviews: [{ status: 'cancelled', startAt: 900, endedAt: 300 }] });

  expect(buildTimeline(progress)[1]).toMatchObject({ kind: 'interview-cancelled', timestamp: 300 });
});
