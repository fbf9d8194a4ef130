import { calculateExperienceMonths, getTotalExperienceMonths } from './experienceMonths';

const REFERENCE_DATE = '2027-01-08';

function buildPeriod(startDate: string, endDate: string | null) {
  return { startDate, endDate, current: endDate === null };
}

describe('calculateExperienceMonths', () => {
  it.each([
    ['no roles', [], 0],
    ['a role that starts and ends in one month', [buildPeriod('2020-03-01', '2020-03-20')], 1],
    ['overlapping roles', [buildPeriod('2020-01-01', '2022-12-01'), buildPeriod('2022-01-01', '2023-12-01')], 48],
    ['a role inside another', [buildPeriod('2020-01-01', '2020-12-01'), buildPeriod('2020-04-01', '2020-05-01')], 12],
    ['roles with a gap', [buildPeriod('2022-01-01', '2022-06-01'), buildPeriod('2020-01-01', '2020-06-01')], 12],
    ['a current role', [buildPeriod('2026-02-01', null)], 12],
    ['a role that ends in the future', [buildPeriod('2026-12-01', '2028-01-01')], 2],
    ['a role that has not started', [buildPeriod('2027-03-01', null)], 0],
  ])('counts %s', (_description, periods, expectedMonths) => {
    expect(calculateExperienceMonths(periods, REFERENCE_DATE)).toBe(expectedMonths);
  });
});

describe('getTotalExperienceMonths', () => {
  const now = Date.parse(REFERENCE_DATE);
  const experience = {
    a: { id: 'a', company: 'Harbor Foods', role: 'Buyer', description: '', ...buildPeriod('2025-02-01', null) },
  };

  it('derives the total from the roles', () => {
    expect(getTotalExperienceMonths({ experience, experienceMonthsOverride: null }, now)).toBe(24);
  });

  it('prefers an override of 0', () => {
    expect(getTotalExperienceMonths({ experience, experienceMonthsOverride: 0 }, now)).toBe(0);
  });
});
