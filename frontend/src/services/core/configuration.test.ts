import { parseConfiguration } from './configuration';

const validSettings = {
  ROLELIGHT_PUBLIC_FIREBASE_API_KEY: 'api-key',
  ROLELIGHT_PUBLIC_FIREBASE_PROJECT_ID: 'rolelight-production',
  ROLELIGHT_PUBLIC_FIREBASE_APP_ID: '1:2:web:3',
  ROLELIGHT_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  ROLELIGHT_PUBLIC_ACCOUNT_DELETION_URL: 'https://example.com/delete',
};

it('builds the configuration from the required settings alone', () => {
  expect(parseConfiguration(validSettings)).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'rolelight-production', appId: '1:2:web:3' },
    operatorUrls: { privacyPolicyUrl: 'https://example.com/privacy', accountDeletionUrl: 'https://example.com/delete' },
    sentryDsn: '',
  });
});

it('passes the Sentry DSN on', () => {
  const settings = { ...validSettings, ROLELIGHT_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1' };

  expect(parseConfiguration(settings).sentryDsn).toBe('https://key@sentry.example.com/1');
});

it.each(Object.keys(validSettings))('names %s when there are no settings', (name) => {
  expect(() => parseConfiguration(undefined)).toThrow(`${name} is missing`);
});

it.each([
  ['ROLELIGHT_PUBLIC_FIREBASE_API_KEY', ' ', 'is missing'],
  ['ROLELIGHT_PUBLIC_FIREBASE_PROJECT_ID', 'demo-rolelight', 'names a demo project'],
  ['ROLELIGHT_PUBLIC_PRIVACY_POLICY_URL', 'http://example.com/privacy', 'is not an https URL'],
  ['ROLELIGHT_PUBLIC_SENTRY_DSN', 'example.com', 'is not an https URL'],
])('refuses %s set to "%s"', (name, value, expectedProblem) => {
  expect(() => parseConfiguration({ ...validSettings, [name]: value })).toThrow(`${name} ${expectedProblem}`);
});
