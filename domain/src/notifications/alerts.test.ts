import { buildFeedback, buildProgress, NOW } from '../../tests/progressBuilders';
import { notificationSettingsSchema, type NotificationSettings } from '../records';
import { planAlerts } from './alerts';

type Snapshot = Parameters<typeof buildProgress>[0] & { settings?: Partial<NotificationSettings> };

/** Plans successive snapshots of one application and returns the kinds of all resulting alerts. */
function collectAlertKinds(...snapshots: Snapshot[]) {
  let handledEventIds: string[] | null = null;
  return snapshots.flatMap(({ settings = {}, ...overrides }) => {
    const plan = planAlerts({
      progressList: [buildProgress(overrides)],
      settings: notificationSettingsSchema.parse(settings),
      handledEventIds,
      now: NOW,
    });
    handledEventIds = plan.handledEventIds;
    return plan.alerts.map(({ kind }) => kind);
  });
}

const SCHEDULED_SNAPSHOT: Snapshot = {
  status: 'interview_scheduled',
  slots: [{ id: 'slot', status: 'accepted' }],
  interviews: [{ id: 'interview', slotId: 'slot' }],
};

it('raises no alert for what happened before the first read', () => {
  expect(collectAlertKinds({ status: 'offered' }, { status: 'offered' })).toEqual([]);
});

it.each(['shortlisted', 'offered', 'rejected'] as const)('alerts once for status %s', (status) => {
  expect(collectAlertKinds({}, { status }, { status })).toEqual([status]);
});

it('does not repeat an alert after an outdated snapshot', () => {
  expect(collectAlertKinds({}, { status: 'shortlisted' }, {}, { status: 'shortlisted' })).toEqual(['shortlisted']);
});

it('combines the slots of one proposal into one alert', () => {
  expect(collectAlertKinds({ status: 'shortlisted' }, { status: 'shortlisted', slots: [{}, {}] })).toEqual([
    'slot-proposed',
  ]);
});

it('reports a cancelled interview as a cancellation, not as a shortlisting', () => {
  const cancelledSnapshot: Snapshot = {
    ...SCHEDULED_SNAPSHOT,
    status: 'shortlisted',
    slots: [{ id: 'slot', status: 'cancelled' }],
  };

  expect(collectAlertKinds(SCHEDULED_SNAPSHOT, cancelledSnapshot)).toEqual(['slot-cancelled']);
});

it('reports a rejection without the slot cancellation that follows it', () => {
  const rejectedSnapshot: Snapshot = {
    ...SCHEDULED_SNAPSHOT,
    status: 'rejected',
    slots: [{ id: 'slot', status: 'cancelled' }],
  };

  expect(collectAlertKinds(SCHEDULED_SNAPSHOT, rejectedSnapshot)).toEqual(['rejected']);
});

it('alerts again when shortlisted for a further round', () => {
  const furtherRoundSnapshot: Snapshot = { status: 'shortlisted', interviews: [{ status: 'completed' }] };

  expect(collectAlertKinds({}, { status: 'shortlisted' }, furtherRoundSnapshot)).toEqual([
    'shortlisted',
    'shortlisted',
  ]);
});

it('alerts for published feedback', () => {
  const publishedSnapshot = { ...SCHEDULED_SNAPSHOT, feedbackList: [buildFeedback('interview')] };

  expect(collectAlertKinds(SCHEDULED_SNAPSHOT, publishedSnapshot)).toEqual(['feedback-published']);
});

it('never alerts for an event that happened while its category was off', () => {
  const mutedSnapshot: Snapshot = { status: 'offered', settings: { applicationUpdates: false } };

  expect(collectAlertKinds({}, mutedSnapshot, { status: 'offered' })).toEqual([]);
});
