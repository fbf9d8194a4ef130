import { updateRecord, writeRecord } from '@rolelight/dev/src/fixtures';
import { getLostPeerReportPath, getParticipantsPath, getSignalPath, HOUR_MS } from '@rolelight/domain';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { deleteRoom } from '../../src/rooms/deleteRoom';
import { getAdminFirestore } from '../../src/common/firebase';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';
import { createRoom } from '../support/scenarios';

const OFFER = {
  senderSessionId: 'candidate',
  recipientSessionId: 'interviewer',
  revision: 1,
  type: 'offer',
  sdp: 'v=0',
  iceCandidates: [],
};

const LOST_PEER_REPORT = { sessionId: 'candidate', lostSessionIds: ['interviewer'] };

const connectAs = setUpRulesEnvironment();
let roomName;
let participantsPath;
let candidateUid;

beforeEach(async () => {
  roomName = randomUUID();
  participantsPath = getParticipantsPath(roomName);
  candidateUid = randomUUID();
  await createRoom({ roomName, profileId: candidateUid });
});

const updatePresence = (client, fields) => updateDoc(doc(client, participantsPath, candidateUid), fields);
const sendSignal = (client, fields = {}) =>
  setDoc(doc(client, getSignalPath(roomName, candidateUid, 'interviewer')), { ...OFFER, ...fields });
const reportLostPeers = (client, fields = {}) =>
  setDoc(doc(client, getLostPeerReportPath(roomName, candidateUid)), { ...LOST_PEER_REPORT, ...fields });

/** Tries everything that the candidate does in a call, and returns the names of the allowed operations. */
async function listAllowedOperations(client) {
  const operations = {
    'list participants': () => getDocs(collection(client, participantsPath)),
    'update presence': () => updatePresence(client, { isMicOn: false }),
    'send signal': () => sendSignal(client),
    'read signal': () => getDoc(doc(client, getSignalPath(roomName, 'interviewer', candidateUid))),
    'report lost peers': () => reportLostPeers(client),
  };
  const decisions = await Promise.all(Object.values(operations).map((operation) => getDecision(operation())));
  return Object.keys(operations).filter((_name, index) => decisions[index] === 'allowed');
}

describe('room access', () => {
  it('lets an admitted participant use their own documents', async () => {
    expect(await listAllowedOperations(connectAs(candidateUid))).toEqual([
      'list participants',
      'update presence',
      'send signal',
      'read signal',
      'report lost peers',
    ]);
  });

  it("lets a third participant see who is present, but not use another's documents", async () => {
    await writeRecord(participantsPath, { id: 'third', expiresAt: Date.now() + HOUR_MS });

    expect(await listAllowedOperations(connectAs('third'))).toEqual(['list participants']);
  });

  it.each([
    ['another candidate', 'other-candidate', {}],
    ['a company user who was not admitted', 'recruiter', { companyId: 'company' }],
    ['a signed-out user', null, {}],
  ])('denies everything to %s', async (_name, uid, claims) => {
    expect(await listAllowedOperations(connectAs(uid, claims))).toEqual([]);
  });

  it('denies everything after the join window', async () => {
    await updateRecord(participantsPath, candidateUid, { expiresAt: Date.now() - 1 });

    expect(await listAllowedOperations(connectAs(candidateUid))).toEqual([]);
  });

  it('denies everything after the room is deleted', async () => {
    await deleteRoom(getAdminFirestore(), roomName);

    expect(await listAllowedOperations(connectAs(candidateUid))).toEqual([]);
  });

  it('denies the writes of a deleted account', async () => {
    await writeRecord('accountDeletions', { id: candidateUid });

    expect(await listAllowedOperations(connectAs(candidateUid))).toEqual(['list participants', 'read signal']);
  });
});

describe('participant records', () => {
  it('denies admitting oneself', async () => {
    const reference = doc(connectAs('outsider'), participantsPath, 'outsider');

    expect(await getDecision(setDoc(reference, { role: 'interviewer', expiresAt: new Date('2100') }))).toBe('denied');
  });

  it("denies deleting one's own record", async () => {
    expect(await getDecision(deleteDoc(doc(connectAs(candidateUid), participantsPath, candidateUid)))).toBe('denied');
  });

  it.each([
    [{ isPresent: false, sessionId: 'candidate' }, 'allowed'],
    [{ isPresent: false, sessionId: 'earlier-session' }, 'denied'],
    [{ role: 'interviewer' }, 'denied'],
    [{ displayName: 'Priya Raman' }, 'denied'],
    [{ expiresAt: new Date('2100') }, 'denied'],
    [{ hasConnected: false }, 'denied'],
    [{ isMicOn: 'yes' }, 'denied'],
    [{ note: 'unknown field' }, 'denied'],
  ])('update %j is %s', async (fields, expectedDecision) => {
    expect(await getDecision(updatePresence(connectAs(candidateUid), fields))).toBe(expectedDecision);
  });

  it('denies returning without a new admission', async () => {
    await updateRecord(participantsPath, candidateUid, { isPresent: false });

    expect(await getDecision(updatePresence(connectAs(candidateUid), { isPresent: true }))).toBe('denied');
  });
});

describe('signals', () => {
  it.each([
    ["the sender's earlier session", { senderSessionId: 'earlier-session' }],
    ["the recipient's earlier session", { recipientSessionId: 'earlier-session' }],
    ['revision 0', { revision: 0 }],
    ['an unknown type', { type: 'rollback' }],
    ['an sdp of 50,001 characters', { sdp: 'a'.repeat(50_001) }],
    ['101 ICE candidates', { iceCandidates: Array(101).fill({}) }],
    ['an unknown field', { note: '' }],
  ])('denies a signal with %s', async (_name, fields) => {
    expect(await getDecision(sendSignal(connectAs(candidateUid), fields))).toBe('denied');
  });
});

describe('lost peer reports', () => {
  it('allows replacing a report with an empty one', async () => {
    const client = connectAs(candidateUid);
    await reportLostPeers(client);

    expect(await getDecision(reportLostPeers(client, { lostSessionIds: [] }))).toBe('allowed');
  });

  it.each([
    ["the reporter's earlier session", { sessionId: 'earlier-session' }],
    ['lostSessionIds that is not a list', { lostSessionIds: 'interviewer' }],
    ['101 lost sessions', { lostSessionIds: Array(101).fill('interviewer') }],
    ['an unknown field', { note: '' }],
  ])('denies a report with %s', async (_name, fields) => {
    expect(await getDecision(reportLostPeers(connectAs(candidateUid), fields))).toBe('denied');
  });

  it("denies reading another participant's report", async () => {
    const reference = doc(connectAs('interviewer'), getLostPeerReportPath(roomName, candidateUid));

    expect(await getDecision(getDoc(reference))).toBe('denied');
  });
});
