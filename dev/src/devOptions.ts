import { z } from 'zod';
import { SUITE_PORTS } from './emulators/suites';

const adapterSchema = z.enum(['fake', 'production']).default('fake');

const devOptionsSchema = z.object({
  mediaStore: adapterSchema,
  videoRoom: adapterSchema,
  devPanel: z.enum(['visible', 'hidden']).default('visible'),
  page: z.enum(['app', 'interviewer']).default('app'),
  /** The e-mail of an account with the test password. */
  signInAs: z.string().optional(),
  authPort: z.coerce.number().default(SUITE_PORTS.dev.auth),
  firestorePort: z.coerce.number().default(SUITE_PORTS.dev.firestore),
  functionsPort: z.coerce.number().default(SUITE_PORTS.dev.functions),
  employerPort: z.coerce.number().default(SUITE_PORTS.dev.employer),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

const STORAGE_KEY = 'devOptions';

/**
 * Moves the options from the URL, where React Navigation would take them for route parameters, to the tab's session
 * storage. `signInAs` applies once, so that a reload after a sign-out stays signed out.
 */
function consumeUrlOptions(): Record<string, string> {
  const url = new URL(location.href);
  const options = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
  options.delete('signInAs');
  for (const name of devOptionsSchema.keyof().options) {
    const value = url.searchParams.get(name);
    if (value !== null) options.set(name, value);
    url.searchParams.delete(name);
  }
  history.replaceState(history.state, '', url);
  sessionStorage.setItem(STORAGE_KEY, options.toString());
  return Object.fromEntries(options);
}

export const devOptions: DevOptions = devOptionsSchema.parse({
  mediaStore: process.env.EXPO_PUBLIC_MEDIA_STORE,
  videoRoom: process.env.EXPO_PUBLIC_VIDEO_ROOM,
  devPanel: process.env.EXPO_PUBLIC_DEV_PANEL,
  ...(typeof document === 'undefined' ? {} : consumeUrlOptions()),
});
