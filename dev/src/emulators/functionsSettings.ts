import type { SuiteName } from './suites';

interface FunctionsSettings {
  parameters: Record<string, string>;
  /** Every `defineSecret` needs a non-empty value, or the emulator calls Google Secret Manager. */
  secrets: Record<string, string>;
}

const LOCAL_SECRETS = {
  TURN_SECRET: 'rolelight-dev-turn-secret',
  MEDIA_ACCESS_KEY_ID: 'rolelight-dev',
  MEDIA_SECRET_ACCESS_KEY: 'rolelight-dev-media-secret',
};

/** The Functions emulator's settings. An environment variable of the same name overrides a `dev` value. */
export const FUNCTIONS_SETTINGS = {
  dev: {
    parameters: {
      TURN_URLS: 'turn:127.0.0.1:3478',
      TURN_RELAY_ONLY: 'false',
      MEDIA_BUCKET_URL: '',
      MEDIA_REGION: 'us-east-1',
    },
    secrets: LOCAL_SECRETS,
  },
  test: {
    parameters: {
      TURN_URLS: 'turn:127.0.0.1:3478',
      TURN_RELAY_ONLY: 'true',
      MEDIA_BUCKET_URL: 'http://127.0.0.1:19000/rolelight-test',
      MEDIA_REGION: 'us-east-1',
    },
    secrets: LOCAL_SECRETS,
  },
} satisfies Record<SuiteName, FunctionsSettings>;
