import { formatEducationPeriod, formatExperiencePeriod, listExperience } from './entries';

function buildRole(id: string, startDate: string, endDate: string | null) {
  return { id, company: 'Harbor Foods', role: 'Buyer', description: '', startDate, endDate, current: !endDate };
}

it('formats the month of the stored calendar date', () => {
  expect(formatExperiencePeriod({ startDate: '2012-09-01', endDate: '2013-01-01' })).toBe('Sep 2012 – Jan 2013');
});

it('formats an education without an end year as ongoing', () => {
  expect(formatEducationPeriod({ startYear: 2025, endYear: null })).toBe('2025 – Present');
});

it('lists a current role before a more recent finished one', () => {
  const experience = {
    oldest: buildRole('oldest', '2010-01-01', '2011-01-01'),
    recent: buildRole('recent', '2022-01-01', '2023-01-01'),
    current: buildRole('current', '2018-01-01', null),
  };

  expect(listExperience({ experience }).map(({ id }) => id)).toEqual(['current', 'recent', 'oldest']);
});
