import { createCandidate, writeRecord } from '@rolelight/dev/src/fixtures';
import { collection, doc, getDoc, getDocs } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';

const connectAs = setUpRulesEnvironment();

async function createAccountWithProbe() {
  const { uid } = await createCandidate();
  await writeRecord(`profiles/${uid}/deletionProbes`, { id: randomUUID() });
  return uid;
}

describe.each([
  ['an account', createAccountWithProbe],
  ['no account', async () => randomUUID()],
])('a signed-out user who knows only a uid that has %s', (_, createUid) => {
  it('finds no probe under another id', async () => {
    const snapshot = await getDoc(doc(connectAs(null), `profiles/${await createUid()}/deletionProbes/other`));

    expect(snapshot.exists()).toBe(false);
  });

  it('cannot list the probes', async () => {
    const request = getDocs(collection(connectAs(null), `profiles/${await createUid()}/deletionProbes`));

    expect(await getDecision(request)).toBe('denied');
  });
});
