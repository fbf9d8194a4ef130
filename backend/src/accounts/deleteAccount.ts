import { RECENT_SIGN_IN_MAX_AGE_MS } from '@rolelight/domain';
import type { CallableContext } from '../common/callable';
import { getAdminAuth } from '../common/firebase';
import { createRefusal } from '../common/refusal';
import { DELETION_STEPS } from './deletionSteps';

export async function handleDeleteAccount({ firestore, caller, now }: CallableContext): Promise<null> {
  const signInAgeMs = now - caller.signedInAt;
  if (signInAgeMs > RECENT_SIGN_IN_MAX_AGE_MS) {
    const message = `auth_time is ${signInAgeMs} ms old, expected at most ${RECENT_SIGN_IN_MAX_AGE_MS} ms`;
    throw createRefusal('failed-precondition', 'recent-sign-in-required', message);
  }
  for (const runStep of DELETION_STEPS) {
    await runStep({ firestore, auth: getAdminAuth(), uid: caller.uid, now });
  }
  return null;
}
