import { buildApplication, buildInterview } from '@rolelight/dev/src/fixtures/builders';
import { setTimeZone } from '../../tests/support/setTimeZone';
import { formatReminder } from './notifications';

const reminder = {
  id: 'reminder',
  triggerAt: Date.parse('2027-03-15T14:00Z'),
  interview: buildInterview({ startAt: Date.parse('2027-03-16T14:00Z') }),
  application: buildApplication({ companyName: 'Kestrel Pay', jobTitle: 'Frontend Engineer' }),
};

it.each([
  ['America/New_York', 'Starts Tue 16 Mar, 10:00 EDT.'],
  ['Europe/Berlin', 'Starts Tue 16 Mar, 15:00 CET.'],
])('states the absolute start time in %s', (timeZone, expectedBody) => {
  setTimeZone(timeZone);

  expect(formatReminder(reminder, false).body).toBe(expectedBody);
});

it('names the company and the job when the candidate allows it', () => {
  expect(formatReminder(reminder, true).body).toContain('Kestrel Pay · Frontend Engineer');
});
