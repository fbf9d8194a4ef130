import { parseImportedDate } from './dates';

it.each([
  'Apr 2017',
  'april 2017',
  'Apr. 2017',
  'avr. 2017',
  'Apr-17',
  '2017-04',
  '2017/4',
  '04/2017',
  '4.2017',
  '2017-04-01',
  '2017-04-01T23:30:00-08:00',
  '01.04.2017',
  '01-Apr-17',
  'April 1st, 2017',
])('reads %j as April 2017', (text) => {
  expect(parseImportedDate(text)).toEqual({ date: '2017-04-01', hasMonth: true });
});

it.each(['15/04/2017', '4/15/2017'])('finds the day in %j', (text) => {
  expect(parseImportedDate(text).date).toBe('2017-04-15');
});

it.each(['2015', '2,015', '2015.0', '２０１５'])('reads %j as a year without a month', (text) => {
  expect(parseImportedDate(text)).toEqual({ date: '2015-01-01', hasMonth: false });
});

it('refuses a date whose day and month could be swapped', () => {
  expect(() => parseImportedDate('01/04/2017')).toThrow('could be either way round');
});

it.each(['soon', 'Spring 2017', '2017-13', '2017-02-30', '17-Apr', '42826', '0017', '1850', '2015-2019'])(
  'refuses %j',
  (text) => {
    expect(() => parseImportedDate(text)).toThrow(`"${text}" isn't a date`);
  },
);
