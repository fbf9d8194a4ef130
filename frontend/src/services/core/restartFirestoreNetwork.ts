import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/**
 * Both calls enter Firestore's operation queue together, so concurrent restarts cannot interleave.
 * `enableNetwork` on an enabled network opens a second stream, which fails an assertion and stops the SDK for good.
 */
export async function restartFirestoreNetwork(firestore: Firestore): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
