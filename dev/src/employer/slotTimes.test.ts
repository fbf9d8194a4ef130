import { getJoinWindowState } from '@rolelight/domain';
import { buildDefaultTimeSpans, parseTimeSpan } from './slotTimes';

const NOW = Date.parse('2027-03-10T09:00Z');

it.each([
  ['+30', '2027-03-10T09:30Z', 45],
  ['+5/20', '2027-03-10T09:05Z', 20],
  ['2027-03-16T15:00+01:00/60', '2027-03-16T14:00Z', 60],
])('parses the slot %s', (text, expectedStart, expectedDurationMin) => {
  expect(parseTimeSpan(text, NOW)).toEqual({ startAt: Date.parse(expectedStart), durationMin: expectedDurationMin });
});

it.each(['tomorrow', '5', '+30/0', '+30/1h', '2027-02-30T10:00Z'])('rejects the slot %s', (text) => {
  expect(() => parseTimeSpan(text, NOW)).toThrow(`slot "${text}" is invalid`);
});

it('proposes one default time that can be joined at once', () => {
  const windowStates = buildDefaultTimeSpans(NOW).map((timeSpan) => getJoinWindowState(timeSpan, NOW));

  expect(windowStates).toEqual(['open', 'not-open', 'not-open']);
});
