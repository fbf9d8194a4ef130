import { connectTestClient } from '@rolelight/dev/src/emulators/connectTestClient';
import { deleteApp, getApps } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Unlike the app's, this `callFunction` sends any request unvalidated. */
export async function connectClient(user?) {
  const clients = await connectTestClient(user);
  const callFunction = async (name, request = null) => (await httpsCallable(clients.functions, name)(request)).data;
  return { ...clients, callFunction };
}

/** Resolves to `details.reason` of a refused call, and to null for an accepted one. */
export async function getRefusalReason(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (error.details?.reason) return error.details.reason;
    throw error;
  }
}
