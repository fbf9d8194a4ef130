import { buildApplication } from '@rolelight/dev/src/fixtures/builders';
import { formatCalendarEvent } from './calendarEvent';

const booking = {
  interview: { id: 'interview-1', startAt: Date.parse('2027-03-16T14:00Z'), durationMin: 45 },
  application: buildApplication({ companyName: 'Kestrel Pay', jobTitle: 'Frontend Engineer' }),
};

it('spans the interview as absolute times', () => {
  expect(formatCalendarEvent(booking, false)).toMatchObject({
    startAt: Date.parse('2027-03-16T10:00-04:00'),
    endAt: Date.parse('2027-03-16T15:45+01:00'),
  });
});

it('links back to the interview', () => {
  expect(formatCalendarEvent(booking, false).url).toBe('rolelight://interviews/interview-1');
});

it.each([
  [false, 'Video call'],
  [true, 'Interview: Frontend Engineer at Kestrel Pay'],
])('with showsCompanyNames %s has the title %s', (showsCompanyNames, expectedTitle) => {
  expect(formatCalendarEvent(booking, showsCompanyNames).title).toBe(expectedTitle);
});
