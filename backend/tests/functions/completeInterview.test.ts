import { createCandidate, createCompanyUser, createSlot, setApplicationStatus } from '@rolelight/dev/src/fixtures';
import { connectClient, getRefusalReason } from '../support/callables';
import { readDocument, readStatus } from '../support/documents';
import { createInterviewWithRoom } from '../support/scenarios';

async function completeInterviewAs(user, { id }) {
  return (await connectClient(user)).callFunction('completeInterview', { interviewId: id });
}

it('completes an interview that both sides joined', async () => {
  const { candidate, interview, readStatuses } = await createInterviewWithRoom();

  await completeInterviewAs(candidate, interview);

  expect(await readStatuses()).toEqual({ interview: 'completed', application: 'interviewed' });
});

it('removes the room documents', async () => {
  const { candidate, interview, signalPath } = await createInterviewWithRoom();

  await completeInterviewAs(candidate, interview);

  expect(await readDocument(signalPath)).toBeUndefined();
});

it('accepts concurrent calls of both sides', async () => {
  const { candidate, interview } = await createInterviewWithRoom();
  const users = [candidate, await createCompanyUser(interview.companyId)];

  const refusalReasons = await Promise.all(users.map((user) => getRefusalReason(completeInterviewAs(user, interview))));

  expect(refusalReasons).toEqual([null, null]);
});

it('accepts a repeated call', async () => {
  const { candidate, interview } = await createInterviewWithRoom();
  await completeInterviewAs(candidate, interview);

  expect(await getRefusalReason(completeInterviewAs(candidate, interview))).toBeNull();
});

it('does not undo a rejection', async () => {
  const { candidate, interview, application } = await createInterviewWithRoom({ applicationStatus: 'rejected' });

  await completeInterviewAs(candidate, interview);

  expect(await readStatus('applications', application.id)).toBe('rejected');
});

it('allows a further round once the company shortlists again', async () => {
  const { candidate, interview, application, readStatuses } = await createInterviewWithRoom();
  await completeInterviewAs(candidate, interview);
  await setApplicationStatus(application.id, 'shortlisted');
  const slot = await createSlot(application);

  await (await connectClient(candidate)).callFunction('acceptSlot', { slotId: slot.id });

  expect(await readStatuses()).toEqual({ interview: 'completed', application: 'interview_scheduled' });
});

it.each([
  [{ connectedRoles: [] }, 'interview-not-joined'],
  [{ connectedRoles: ['candidate'] }, 'interview-not-joined'],
  [{ status: 'cancelled' }, 'interview-ended'],
  [{ status: 'no_show' }, 'interview-ended'],
])('refuses an interview with %j as %s', async (options, expected) => {
  const { candidate, interview } = await createInterviewWithRoom(options);

  expect(await getRefusalReason(completeInterviewAs(candidate, interview))).toBe(expected);
});

it.each([
  ['another candidate', () => createCandidate()],
  ['an unrelated company', () => createCompanyUser('unrelated')],
])('refuses %s', async (_, createUser) => {
  const { interview } = await createInterviewWithRoom();

  expect(await getRefusalReason(completeInterviewAs(await createUser(), interview))).toBe('interview-not-found');
});
