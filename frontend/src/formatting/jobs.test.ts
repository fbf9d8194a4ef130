import { formatExperienceMonths, formatExperienceRange } from './jobs';

describe('formatExperienceMonths', () => {
  it.each([
    [0, '0 months'],
    [12, '1 year'],
    [25, '2 years 1 month'],
  ])('formats %i as %s', (totalMonths, expected) => {
    expect(formatExperienceMonths(totalMonths)).toBe(expected);
  });
});

describe('formatExperienceRange', () => {
  it.each([
    [36, 72, '3–6 years'],
    [0, 12, '0–1 year'],
    [6, 24, '6–24 months'],
    [24, 24, '2 years'],
    [0, 0, 'No experience'],
  ])('formats %i to %i months as %s', (minExpMonths, maxExpMonths, expected) => {
    expect(formatExperienceRange({ minExpMonths, maxExpMonths })).toBe(expected);
  });
});
