import {
  buildApplication,
  buildSlot,
  createCandidate,
  createFeedback,
  createInterview,
  writeRecord,
  writeRecords,
} from '@rolelight/dev/src/fixtures';
import { randomInt, randomUUID } from 'node:crypto';
import { buildIntroVideoDocument } from './clientDocuments';
import { createRoom } from './scenarios';

const generateLetters = () =>
  String.fromCharCode(...Array.from({ length: 8 }, () => 'a'.charCodeAt(0) + randomInt(26)));

async function writePrivateRecords(uid, { id: applicationId, companyId, jobId }) {
  await writeRecord(`profiles/${uid}/accessGrants`, { id: companyId, applicationId });
  await writeRecord(`profiles/${uid}/deletionProbes`, { id: randomUUID() });
  await writeRecord(`profiles/${uid}/drafts`, { id: 'basics', valuesJson: '{}' });
  await writeRecord(`profiles/${uid}/jobMarks`, { id: jobId, kind: 'saved' });
  await writeRecord(`profiles/${uid}/notes`, { id: applicationId, text: 'Ask about on-call.' });
  await writeRecord(`profiles/${uid}/settings`, { id: 'notifications', slotUpdates: false });
  await writeRecord('introVideos', { id: randomUUID(), ...buildIntroVideoDocument(uid, Date.now()) });
}

/** Creates a candidate with a document in every collection. No other account contains its `identifiers`. */
export async function createPopulatedAccount(applicationCount = 2) {
  const [firstName, lastName] = [`Maya${generateLetters()}`, `Okafor${generateLetters()}`];
  const subscriberNumber = String(randomInt(100_000_000, 1_000_000_000));
  const candidate = await createCandidate({
    profile: {
      fullName: `${firstName} ${lastName}`,
      phone: `+447${subscriberNumber}`,
      email: `${firstName}@example.org`,
    },
    salary: { expectedSalary: 85000, salaryCurrency: 'EUR' },
  });
  const { uid, email } = candidate;

  const applications = Array.from({ length: applicationCount }, () => buildApplication({ profileId: uid }));
  await writeRecords('applications', applications);
  await writeRecords(
    'slots',
    applications.map(({ id }) => buildSlot({ applicationId: id })),
  );
  await writePrivateRecords(uid, applications[0]);

  const liveInterview = await createInterview(applications[0], { status: 'live' });
  await createRoom(liveInterview);
  const completedInterview = await createInterview(applications[1], { status: 'completed' });
  const feedback = await createFeedback(completedInterview, {
    overallRating: 4,
    comments: `${firstName} was clear. Contact: ${email.toUpperCase()}, ${firstName}@example.org, 07${subscriberNumber}.`,
    scores: [{ criterion: 'SQL', category: 'technical', score: 4, note: `Ms ${lastName} knows joins.` }],
  });
  await createFeedback(liveInterview, { comments: `${firstName} ${lastName}`, publishedAt: null });

  const identifiers = [uid, email, firstName, lastName, subscriberNumber];
  return { ...candidate, identifiers, liveInterview, completedInterview, feedback };
}
