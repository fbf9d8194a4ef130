import { createCandidate, updateRecord } from '@rolelight/dev/src/fixtures';
import { HOUR_MS, MINUTE_MS } from '@rolelight/domain';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { handleDeleteAccount } from '../../src/accounts/deleteAccount';
import { DELETION_STEPS } from '../../src/accounts/deletionSteps';
import { getAdminAuth, getAdminFirestore } from '../../src/common/firebase';
import { connectClient, getRefusalReason } from '../support/callables';
import { buildProfileDocument } from '../support/clientDocuments';
import { findDocumentsContaining } from '../support/databaseScan';
import { readDocument, readStatus } from '../support/documents';
import { createPopulatedAccount } from '../support/populatedAccount';
import { getDecision } from '../support/rulesEnvironment';

const auth = getAdminAuth();
const firestore = getAdminFirestore();

const findPaths = async ({ identifiers }) => (await findDocumentsContaining(identifiers)).map(({ path }) => path);

describe('deleting an account with 600 applications', () => {
  let account;
  let client;
  let previousPaths;
  let otherAccount;
  let otherAccountDocuments;

  beforeAll(async () => {
    otherAccount = await createPopulatedAccount();
    otherAccountDocuments = await findDocumentsContaining(otherAccount.identifiers);
    account = await createPopulatedAccount(600);
    previousPaths = await findPaths(account);
    client = await connectClient(account);
    await client.callFunction('deleteAccount');
  });

  it('leaves no uid, name, e-mail address or phone number outside the marker', async () => {
    expect(previousPaths).toHaveLength(1218);
    expect(await findPaths(account)).toEqual([`accountDeletions/${account.uid}`]);
  });

  it("does not change another candidate's data", async () => {
    expect(await findDocumentsContaining(otherAccount.identifiers)).toEqual(otherAccountDocuments);
  });

  it('keeps the feedback, redacted', async () => {
    expect(await readDocument(`feedback/${account.feedback.id}`)).toMatchObject({
      overallRating: 4,
      comments: '[redacted] was clear. Contact: [redacted], [redacted], [redacted].',
    });
  });

  it('keeps the interview for the company without its references', async () => {
    const { id, companyId } = account.completedInterview;

    expect(await readDocument(`interviews/${id}`)).toMatchObject({
      status: 'completed',
      companyId,
      profileId: null,
      applicationId: null,
      slotId: null,
    });
  });

  it('cancels a pending interview', async () => {
    expect(await readStatus('interviews', account.liveInterview.id)).toBe('cancelled');
  });

  it('deletes the Auth user', async () => {
    await expect(auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('leaves a marker that holds only an expiry beyond the lifetime of an ID token', async () => {
    const { expiresAt, ...otherFields } = await readDocument(`accountDeletions/${account.uid}`);

    expect(expiresAt.toMillis()).toBeGreaterThan(Date.now() + HOUR_MS);
    expect(otherFields).toEqual({});
  });

  it('denies a new profile to a still-valid token', async () => {
    setLogLevel('silent');
    const write = setDoc(doc(client.firestore, 'profiles', account.uid), buildProfileDocument(account.uid));

    expect(await getDecision(write)).toBe('denied');
  });

  it('accepts a repeated call', async () => {
    expect(await getRefusalReason(client.callFunction('deleteAccount'))).toBeNull();
  });
});

it.each(DELETION_STEPS.map(({ name }, index) => [name, index]))(
  'finishes after a failure at %s',
  async (_, failedIndex) => {
    const account = await createPopulatedAccount();
    for (const runStep of DELETION_STEPS.slice(0, failedIndex)) {
      await runStep({ firestore, auth, uid: account.uid, now: Date.now() });
    }

    await (await connectClient(account)).callFunction('deleteAccount');

    expect(await findPaths(account)).toEqual([`accountDeletions/${account.uid}`]);
  },
);

it('still redacts the name after a failure in the middle of the anonymization', async () => {
  const account = await createPopulatedAccount();
  const { callFunction } = await connectClient(account);
  await updateRecord('interviews', account.completedInterview.id, { status: 'malformed' });
  await expect(callFunction('deleteAccount')).rejects.toMatchObject({ code: 'functions/internal' });
  await updateRecord('interviews', account.completedInterview.id, { status: 'completed' });

  await callFunction('deleteAccount');

  expect(await findPaths(account)).toEqual([`accountDeletions/${account.uid}`]);
});

it('refuses a sign-in older than five minutes', async () => {
  const { uid } = await createCandidate();
  const caller = { uid, companyId: null, signedInAt: 0 };

  const deletion = handleDeleteAccount({ firestore, caller, now: 5 * MINUTE_MS + 1 });

  expect(await getRefusalReason(deletion)).toBe('recent-sign-in-required');
});
