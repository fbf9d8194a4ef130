import { createCandidate, createCompanyUser, createJoinableInterview, updateRecord } from '@rolelight/dev/src/fixtures';
import { getLostPeerReportPath, getParticipantsPath, MINUTE_MS } from '@rolelight/domain';
import { admitParticipant } from '../../src/rooms/admitParticipant';
import { getAdminFirestore } from '../../src/common/firebase';
import { connectClient, getRefusalReason } from '../support/callables';
import { readDocument } from '../support/documents';

async function scheduleInterview({ applicationStatus = 'interview_scheduled', ...interviewFields } = {}) {
  const { candidate, interview } = await createJoinableInterview(interviewFields, { status: applicationStatus });
  const participantsPath = getParticipantsPath(interview.roomName);
  const admit = (uid, companyId, now = Date.now()) =>
    admitParticipant(getAdminFirestore(), { interviewId: interview.id, uid, companyId, displayName: uid }, now);
  return {
    candidate,
    interview,
    participantsPath,
    requestAccess: async (user) =>
      (await connectClient(user)).callFunction('createRoomAccess', { interviewId: interview.id }),
    admitCandidate: (now?) => admit(candidate.uid, null, now),
    admitInterviewer: (uid) => admit(uid, interview.companyId),
  };
}

async function scheduleFullInterview() {
  const scenario = await scheduleInterview();
  for (const uid of ['first', 'second', 'third']) await scenario.admitInterviewer(uid);
  return scenario;
}

/** Admits the candidate to a full room and stores their report that the third interviewer is lost. */
async function scheduleInterviewWithLostInterviewer() {
  const scenario = await scheduleFullInterview();
  const { candidate, interview, participantsPath, admitCandidate } = scenario;
  const { sessionId } = await admitCandidate();
  const lostInterviewer = await readDocument(`${participantsPath}/third`);
  await getAdminFirestore()
    .doc(getLostPeerReportPath(interview.roomName, candidate.uid))
    .set({ sessionId, lostSessionIds: [lostInterviewer.sessionId] });
  return { ...scenario, lostInterviewer };
}

describe('createRoomAccess', () => {
  it('admits the candidate with the session of the returned token', async () => {
    const { candidate, participantsPath, requestAccess } = await scheduleInterview();

    const { token } = await requestAccess(candidate);

    expect(await readDocument(`${participantsPath}/${candidate.uid}`)).toMatchObject({
      role: 'candidate',
      sessionId: token.sessionId,
      hasConnected: false,
    });
  });

  it("admits the company's user as an interviewer under their account name", async () => {
    const { interview, participantsPath, requestAccess } = await scheduleInterview();
    const companyUser = await createCompanyUser(interview.companyId, 'Priya Raman');

    await requestAccess(companyUser);

    expect(await readDocument(`${participantsPath}/${companyUser.uid}`)).toMatchObject({
      role: 'interviewer',
      displayName: 'Priya Raman',
    });
  });

  it('returns TURN credentials that expire 30 minutes after the interview ends', async () => {
    const startSeconds = Math.floor(Date.now() / 1000);
    const { candidate, requestAccess } = await scheduleInterview({ startAt: startSeconds * 1000 });

    const { token } = await requestAccess(candidate);

    const [expirySeconds] = token.iceConfiguration.iceServers[0].username.split(':');
    expect((expirySeconds - startSeconds) / 60).toBe(75);
  });

  it.each([
    ['another candidate', () => createCandidate(), 'interview-not-found'],
    ["another company's user", () => createCompanyUser('other-company'), 'interview-not-found'],
    ['a signed-out caller', () => undefined, 'unauthenticated'],
  ])('refuses %s', async (_name, createUser, expectedReason) => {
    const { requestAccess } = await scheduleInterview();

    expect(await getRefusalReason(requestAccess(await createUser()))).toBe(expectedReason);
  });
});

describe('admitParticipant', () => {
  it.each([
    ['1 ms before the window opens', -10 * MINUTE_MS - 1, 'join-window-not-open'],
    ['as the window opens', -10 * MINUTE_MS, null],
    ['as the window closes', 75 * MINUTE_MS, null],
    ['1 ms after the window closes', 75 * MINUTE_MS + 1, 'join-window-closed'],
  ])('decides a join %s', async (_name, offsetMs, expectedReason) => {
    const { interview, admitCandidate } = await scheduleInterview();

    expect(await getRefusalReason(admitCandidate(interview.startAt + offsetMs))).toBe(expectedReason);
  });

  it.each([
    { status: 'completed' },
    { status: 'cancelled' },
    { status: 'no_show' },
    { applicationStatus: 'shortlisted' },
  ])('refuses an interview with %j', async (fields) => {
    const { admitCandidate } = await scheduleInterview(fields);

    expect(await getRefusalReason(admitCandidate())).toBe('interview-ended');
  });

  it('refuses an interview whose slot is not accepted', async () => {
    const { interview, admitCandidate } = await scheduleInterview();
    await updateRecord('slots', interview.slotId, { status: 'declined' });

    expect(await getRefusalReason(admitCandidate())).toBe('interview-ended');
  });

  it('marks the interview live at the time of the first admission', async () => {
    const { interview, admitCandidate } = await scheduleInterview();

    await admitCandidate(interview.startAt);
    await admitCandidate(interview.startAt + MINUTE_MS);

    const { status, startedAt } = await readDocument(`interviews/${interview.id}`);
    expect([status, startedAt.toMillis()]).toEqual(['live', interview.startAt]);
  });

  it('issues a new session on a rejoin', async () => {
    const { admitCandidate } = await scheduleInterview();

    const firstAdmission = await admitCandidate();

    expect((await admitCandidate()).sessionId).not.toBe(firstAdmission.sessionId);
  });

  it('keeps hasConnected on a rejoin', async () => {
    const { candidate, participantsPath, admitCandidate } = await scheduleInterview();
    await admitCandidate();
    await updateRecord(participantsPath, candidate.uid, { hasConnected: true });

    await admitCandidate();

    expect((await readDocument(`${participantsPath}/${candidate.uid}`)).hasConnected).toBe(true);
  });

  it('admits only one of two concurrent interviewers when two are present', async () => {
    const { admitInterviewer } = await scheduleInterview();
    await admitInterviewer('first');
    await admitInterviewer('second');

    const reasons = await Promise.all(['third', 'fourth'].map((uid) => getRefusalReason(admitInterviewer(uid))));

    expect(reasons.filter(Boolean)).toEqual(['room-full']);
  });

  describe('with three interviewers present', () => {
    it('refuses a fourth', async () => {
      const { admitInterviewer } = await scheduleFullInterview();

      expect(await getRefusalReason(admitInterviewer('fourth'))).toBe('room-full');
    });

    it('admits the candidate', async () => {
      const { admitCandidate } = await scheduleFullInterview();

      expect(await getRefusalReason(admitCandidate())).toBeNull();
    });

    it('lets one of them rejoin', async () => {
      const { admitInterviewer } = await scheduleFullInterview();

      expect(await getRefusalReason(admitInterviewer('third'))).toBeNull();
    });

    it('admits a fourth after one has left', async () => {
      const { participantsPath, admitInterviewer } = await scheduleFullInterview();
      await updateRecord(participantsPath, 'third', { isPresent: false });

      expect(await getRefusalReason(admitInterviewer('fourth'))).toBeNull();
    });
  });

  describe('with one of three interviewers reported as lost', () => {
    it('admits a replacement', async () => {
      const { admitInterviewer } = await scheduleInterviewWithLostInterviewer();

      expect(await getRefusalReason(admitInterviewer('fourth'))).toBeNull();
    });

    it("leaves the lost interviewer's record unchanged", async () => {
      const { participantsPath, lostInterviewer, admitInterviewer } = await scheduleInterviewWithLostInterviewer();

      await admitInterviewer('fourth');

      expect(await readDocument(`${participantsPath}/third`)).toEqual(lostInterviewer);
    });

    it.each([
      ['a second replacement', 'fifth'],
      ["the lost interviewer's rejoin", 'third'],
    ])('refuses %s after the replacement joined', async (_name, uid) => {
      const { admitInterviewer } = await scheduleInterviewWithLostInterviewer();
      await admitInterviewer('fourth');

      expect(await getRefusalReason(admitInterviewer(uid))).toBe('room-full');
    });

    it('counts the lost interviewer again after their rejoin', async () => {
      const { admitInterviewer } = await scheduleInterviewWithLostInterviewer();
      await admitInterviewer('third');

      expect(await getRefusalReason(admitInterviewer('fourth'))).toBe('room-full');
    });

    it("ignores the report of the candidate's earlier session", async () => {
      const { admitCandidate, admitInterviewer } = await scheduleInterviewWithLostInterviewer();
      await admitCandidate();

      expect(await getRefusalReason(admitInterviewer('fourth'))).toBe('room-full');
    });
  });
});
