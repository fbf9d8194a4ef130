import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen lock suspends the app, which would end a compression or a foreground upload. */
export async function runWithScreenAwake<Result>(operation: () => Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  // Android rejects both calls while the app has no activity. That must not fail the operation.
  await Promise.allSettled([activateKeepAwakeAsync(tag)]);
  try {
    return await operation();
  } finally {
    await Promise.allSettled([deactivateKeepAwake(tag)]);
  }
}
