import { crashReportPrivacyOptions } from './crashReportPrivacy';

function serializeScrubbedEvent(event) {
  return JSON.stringify(crashReportPrivacyOptions.beforeSend(event));
}

it('records no breadcrumbs, since native crash reports are not scrubbed', () => {
  expect(crashReportPrivacyOptions.maxBreadcrumbs).toBe(0);
});

it.each([
  ['console breadcrumbs', { breadcrumbs: [{ category: 'console', message: 'Maya Example expects 85000' }] }],
  [
    'request breadcrumbs',
    { breadcrumbs: [{ category: 'xhr', data: { url: 'https://example.com/?X-Amz-Signature=a' } }] },
  ],
  ['the user', { user: { email: 'maya@example.com' } }],
  ['the request', { request: { headers: { Authorization: 'Bearer token' } } }],
  ['a thrown plain object', { extra: { __serialized__: { phone: '+442079460958' } } }],
  ['an unknown context', { contexts: { profile: { fullName: 'Maya Example' } } }],
])('removes %s', (_description, event) => {
  expect(serializeScrubbedEvent(event)).toBe('{"contexts":{}}');
});

it('removes the device name and keeps its model', () => {
  const event = { contexts: { device: { name: "Maya's iPhone", model: 'iPhone17,1' } } };

  expect(serializeScrubbedEvent(event)).toBe('{"contexts":{"device":{"model":"iPhone17,1"}}}');
});

it('redacts the message of an error and of its cause', () => {
  const event = {
    exception: { values: [{ value: 'invalid value 85000' }, { value: 'write failed for maya@example.com' }] },
  };

  const { exception } = crashReportPrivacyOptions.beforeSend(event);

  expect(exception.values).toEqual([{ value: 'invalid value [redacted]' }, { value: 'write failed for [redacted]' }]);
});

it('redacts the message of an event without an exception', () => {
  expect(crashReportPrivacyOptions.beforeSend({ message: 'Maya is offline' }).message).toBe('[redacted] is offline');
});

it('keeps the error type and stack trace', () => {
  const event = { exception: { values: [{ type: 'TypeError', stacktrace: { frames: [{ function: 'rankJobs' }] } }] } };

  const { exception } = crashReportPrivacyOptions.beforeSend(event);

  expect(exception.values).toMatchObject([{ type: 'TypeError', stacktrace: { frames: [{ function: 'rankJobs' }] } }]);
});
