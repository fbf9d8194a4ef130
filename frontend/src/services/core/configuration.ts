import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';
import type { AppInfo } from './types';

export interface Configuration {
  firebaseOptions: FirebaseOptions;
  operatorUrls: Omit<AppInfo, 'version'>;
  /** Empty when crash reports are off. */
  sentryDsn: string;
}

const requiredTextSchema = z.string('is missing').trim().min(1, 'is missing');
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'is not an https URL' });

const settingsSchema = z.object({
  ROLELIGHT_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  ROLELIGHT_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema.refine(
    (projectId) => !projectId.startsWith('demo-'),
    'names a demo project, which exists only in an emulator',
  ),
  ROLELIGHT_PUBLIC_FIREBASE_APP_ID: requiredTextSchema,
  ROLELIGHT_PUBLIC_PRIVACY_POLICY_URL: requiredTextSchema.pipe(httpsUrlSchema),
  ROLELIGHT_PUBLIC_ACCOUNT_DELETION_URL: requiredTextSchema.pipe(httpsUrlSchema),
  ROLELIGHT_PUBLIC_SENTRY_DSN: httpsUrlSchema.or(z.literal('')).default(''),
});

/** Throws one error that names every missing or invalid entry of `settings`. */
export function parseConfiguration(settings: unknown): Configuration {
  const { data, error } = settingsSchema.safeParse(settings ?? {});
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`invalid production configuration: ${problems.join('; ')}`);
  }
  return {
    firebaseOptions: {
      apiKey: data.ROLELIGHT_PUBLIC_FIREBASE_API_KEY,
      projectId: data.ROLELIGHT_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.ROLELIGHT_PUBLIC_FIREBASE_APP_ID,
    },
    operatorUrls: {
      privacyPolicyUrl: data.ROLELIGHT_PUBLIC_PRIVACY_POLICY_URL,
      accountDeletionUrl: data.ROLELIGHT_PUBLIC_ACCOUNT_DELETION_URL,
    },
    sentryDsn: data.ROLELIGHT_PUBLIC_SENTRY_DSN,
  };
}
