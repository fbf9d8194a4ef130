import { getSlotRefusalReason } from './slotAcceptance';

it.each([
  [1000, null],
  [1001, 'slot-expired'],
])('gives a slot with startAt 1000 at time %i the refusal reason %s', (now, expected) => {
  expect(getSlotRefusalReason({ status: 'proposed', startAt: 1000 }, { status: 'shortlisted' }, now)).toBe(expected);
});
