import { updateClockOffset } from './clockOffset';

it('measures a device clock that is 15 minutes behind', () => {
  expect(updateClockOffset(0, { sentAt: 0, serverTime: 900_200, receivedAt: 200 })).toBe(900_000);
});

it('drops the offset once the device clock is corrected', () => {
  expect(updateClockOffset(900_000, { sentAt: 0, serverTime: 200, receivedAt: 200 })).toBe(0);
});

it('keeps the offset when the app was suspended for 20 minutes before it read the response', () => {
  expect(updateClockOffset(0, { sentAt: 0, serverTime: 200, receivedAt: 1_200_000 })).toBe(0);
});
