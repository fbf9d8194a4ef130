import { SECOND_MS, type CallableContract } from '@rolelight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { onCall, type CallableFunction, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { getAdminFirestore } from './firebase';
import { createRefusal } from './refusal';

interface Caller {
  uid: string;
  /** The server-set claim of a company user; null for a candidate. */
  companyId: string | null;
  /** When the caller last entered their password. A token refresh does not change it. */
  signedInAt: number;
}

export interface CallableContext {
  firestore: Firestore;
  caller: Caller;
  now: number;
}

interface CallableSettings extends CallableOptions {
  /** Skips the check of `accountDeletions/{uid}`. */
  allowsDeletedAccount?: boolean;
}

function getCaller({ auth }: CallableRequest<unknown>): Caller {
  if (!auth) throw createRefusal('unauthenticated', 'unauthenticated', 'request has no ID token');
  const companyId: unknown = auth.token.companyId;
  return {
    uid: auth.uid,
    companyId: typeof companyId === 'string' ? companyId : null,
    signedInAt: auth.token.auth_time * SECOND_MS,
  };
}

async function assertAccountNotDeleted(firestore: Firestore, uid: string): Promise<void> {
  const marker = await firestore.collection('accountDeletions').doc(uid).get();
  if (marker.exists) {
    throw createRefusal('permission-denied', 'account-deleted', `account ${uid} has a deletion marker`);
  }
}

/** Runs `handler` only for a signed-in caller whose request satisfies `contract`. */
export function defineCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
  handler: (context: CallableContext, request: Request) => Promise<Response> | Response,
  { allowsDeletedAccount = false, ...options }: CallableSettings = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall(options, async (callableRequest: CallableRequest<unknown>): Promise<Response> => {
    const caller = getCaller(callableRequest);
    const request = contract.requestSchema.safeParse(callableRequest.data);
    if (!request.success) {
      const message = `${contract.name} request is invalid: ${z.prettifyError(request.error)}`;
      throw createRefusal('invalid-argument', 'invalid-request', message);
    }
    const firestore = getAdminFirestore();
    if (!allowsDeletedAccount) await assertAccountNotDeleted(firestore, caller.uid);
    return handler({ firestore, caller, now: Date.now() }, request.data);
  });
}
