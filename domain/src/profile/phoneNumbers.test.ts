import { parsePhoneNumber } from './phoneNumbers';

it.each([
  ['+44 20 7946 0958', 'GB'],
  ['0044 20 7946 0958', 'GB'],
  ['020 7946 0958', 'GB'],
  ['(020) 7946-0958', 'gb'],
  ['+44 (0)20 7946 0958', 'DE'],
  ['0044 20 7946 0958', 'US'],
  ['(0044) 20 7946 0958', 'US'],
  ['＋４４ ２０ ７９４６ ０９５８', 'JP'],
  ['\u202a+44 20 7946 0958\u202c', ''],
])('parses %j with country %j', (text, countryCode) => {
  expect(parsePhoneNumber(text, countryCode)).toBe('+442079460958');
});

it.each([
  ['', 'GB'],
  ['020 79', 'GB'],
  ['call me', 'GB'],
  ['020 7946 0958', ''],
])('rejects %j with country %j', (text, countryCode) => {
  expect(parsePhoneNumber(text, countryCode)).toBeNull();
});
