import { buildProgress, NOW } from '../../tests/progressBuilders';
import { DAY_MS } from '../common';
import { notificationSettingsSchema, type Interview } from '../records';
import type { NotificationState } from './alerts';
import { planReminders } from './reminders';

function buildState(interviews: Partial<Interview>[], overrides: Partial<NotificationState> = {}): NotificationState {
  return {
    progressList: [buildProgress({ status: 'interview_scheduled', interviews })],
    settings: notificationSettingsSchema.parse({}),
    handledEventIds: [],
    now: NOW,
    ...overrides,
  };
}

it('reminds 24 hours, 1 hour and 10 minutes before the start', () => {
  const reminders = planReminders(buildState([{ startAt: Date.parse('2027-03-16T14:00Z') }]));

  expect(reminders.map(({ triggerAt }) => new Date(triggerAt).toISOString())).toEqual([
    '2027-03-15T14:00:00.000Z',
    '2027-03-16T13:00:00.000Z',
    '2027-03-16T13:50:00.000Z',
  ]);
});

it('plans no reminder for a cancelled interview', () => {
  expect(planReminders(buildState([{ status: 'cancelled' }]))).toEqual([]);
});

it('plans no reminder from cached records that predate a handled cancellation', () => {
  expect(planReminders(buildState([{ slotId: 'slot' }], { handledEventIds: ['slot-cancelled:slot'] }))).toEqual([]);
});

it('plans no reminder when reminders are turned off', () => {
  const settings = notificationSettingsSchema.parse({ interviewReminders: false });

  expect(planReminders(buildState([{}], { settings }))).toEqual([]);
});

it('stays within the number of pending notifications that iOS keeps', () => {
  const interviews = Array.from({ length: 30 }, (_, index) => ({ startAt: NOW + (index + 2) * DAY_MS }));

  expect(planReminders(buildState(interviews))).toHaveLength(60);
});
