import { setTimeZone } from '../../tests/support/setTimeZone';
import {
  formatCountdown,
  formatDate,
  formatDateTime,
  formatDuration,
  formatRelativeDay,
  formatTimeAgo,
  formatTimeRange,
} from './dates';

const NOW = Date.parse('2027-03-10T12:00Z');

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('formatTimeRange', () => {
  it.each([
    ['America/New_York', '10:00–10:45 EDT'],
    ['Europe/Berlin', '15:00–15:45 CET'],
    ['Asia/Kolkata', '19:30–20:15 IST'],
  ])('applies the UTC offset that %s has on the day of the slot', (timeZone, expectedText) => {
    setTimeZone(timeZone);

    expect(formatTimeRange({ startAt: Date.parse('2027-03-16T14:00Z'), durationMin: 45 })).toBe(expectedText);
  });
});

describe('formatDateTime', () => {
  it('shows the local weekday in a zone with a 45-minute offset', () => {
    setTimeZone('Asia/Kathmandu');

    expect(formatDateTime(Date.parse('2027-01-20T19:00Z'), NOW)).toBe('Thu 21 Jan, 00:45 GMT+5:45');
  });
});

describe('formatDate', () => {
  it('includes a year other than the current one', () => {
    expect(formatDate(Date.parse('2026-12-24T12:00Z'), NOW)).toBe('24 Dec 2026');
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-03-09T22:59Z', 'Yesterday'],
    ['2027-03-10T22:59Z', 'Today'],
    ['2027-03-10T23:00Z', 'Tomorrow'],
    ['2027-03-12T09:00Z', 'Fri 12 Mar'],
  ])('formats %s as %s', (isoTime, expectedText) => {
    expect(formatRelativeDay(Date.parse(isoTime), NOW)).toBe(expectedText);
  });

  it('counts a 23-hour day as one day', () => {
    expect(formatRelativeDay(Date.parse('2027-03-29T08:00Z'), Date.parse('2027-03-28T08:00Z'))).toBe('Tomorrow');
  });
});

describe('formatTimeAgo', () => {
  it.each([
    ['2027-03-10T12:05Z', 'just now'],
    ['2027-03-10T11:55Z', '5m ago'],
    ['2027-03-10T09:30Z', '2h ago'],
    ['2027-03-09T08:00Z', 'yesterday'],
    ['2027-03-08T20:00Z', '2d ago'],
    ['2027-01-05T12:00Z', '5 Jan'],
  ])('formats %s as %s', (isoTime, expectedText) => {
    expect(formatTimeAgo(Date.parse(isoTime), NOW)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [-500, '0:00'],
    [58_900, '0:58'],
    [728_000, '12:08'],
    [3_723_000, '1:02:03'],
  ])('formats %d ms as %s', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });
});

describe('formatCountdown', () => {
  it.each([
    [1, '0:01'],
    [1_182_000, '19:42'],
    [3_599_500, '1h 0m'],
    [11_100_000, '3h 5m'],
    [187_200_000, '2d 4h'],
  ])('formats %d ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});
