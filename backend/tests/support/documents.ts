import { getAdminFirestore } from '../../src/common/firebase';

const TRIGGER_TIMEOUT_MS = 90_000;

export async function readDocument(path) {
  return (await getAdminFirestore().doc(path).get()).data();
}

export async function readStatus(collectionPath, id) {
  return (await readDocument(`${collectionPath}/${id}`)).status;
}

/** Resolves to the document's data, which is undefined for a missing one, once it satisfies `predicate`. */
export function waitForDocument(path, predicate) {
  let timer;
  let unsubscribe;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`${path} did not satisfy ${predicate}`)), TRIGGER_TIMEOUT_MS);
    unsubscribe = getAdminFirestore()
      .doc(path)
      .onSnapshot((snapshot) => {
        if (predicate(snapshot.data())) resolve(snapshot.data());
      }, reject);
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}
