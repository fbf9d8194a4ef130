import { CallSession } from './CallSession';

const CANDIDATE = { id: 'maya', sessionId: 'maya-session', isPresent: true };
const INTERVIEWER = { id: 'priya', sessionId: 'priya-session', isPresent: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts the candidate's session with one interviewer, whose peer is still connecting. */
function startSession() {
  const reports = [];
  const peer = {
    status: 'connecting',
    setOutgoingMedia: jest.fn(),
    getConnectionStats: async () => ({}),
    close: jest.fn(),
  };
  const createPeer = jest.fn(() => peer);
  const subscribeToParticipants = jest.fn(() => jest.fn());
  const session = new CallSession({
    platform: { createPeer },
    channel: {
      subscribeToParticipants,
      updatePresence: jest.fn(),
      createPeerChannel: jest.fn(),
      reportLostPeers: (lostSessionIds) => reports.push(lostSessionIds),
    },
    token: { uid: CANDIDATE.id, sessionId: CANDIDATE.sessionId },
    getLocalMedia: () => ({ stream: {} }),
    onChange: jest.fn(),
    onQualitySample: jest.fn(),
  });
  const [{ onParticipants: setParticipants }] = subscribeToParticipants.mock.lastCall;
  setParticipants([CANDIDATE, INTERVIEWER]);
  const [{ onChange: onPeerChange }] = createPeer.mock.lastCall;

  function setPeerStatus(status) {
    peer.status = status;
    onPeerChange();
  }
  return { session, reports, setParticipants, setPeerStatus };
}

function startSessionWithDroppedPeer(elapsedMs) {
  const call = startSession();
  call.setPeerStatus('connected');
  call.setPeerStatus('reconnecting');
  jest.advanceTimersByTime(elapsedMs);
  return call;
}

describe('the lost peer report', () => {
  it('lists a peer 70 seconds after it dropped', () => {
    const { reports } = startSessionWithDroppedPeer(70_000);

    expect(reports).toEqual([['priya-session']]);
  });

  it('lists a peer that never connected', () => {
    const { reports } = startSession();

    jest.advanceTimersByTime(70_000);

    expect(reports).toEqual([['priya-session']]);
  });

  it('is not written for an unresponsive peer inside the reconnect window', () => {
    const { reports, setPeerStatus } = startSession();

    setPeerStatus('unresponsive');
    jest.advanceTimersByTime(60_000);

    expect(reports).toEqual([]);
  });

  it('is not written for a peer that reconnected after 60 seconds', () => {
    const { reports, setPeerStatus } = startSessionWithDroppedPeer(60_000);

    setPeerStatus('connected');
    jest.advanceTimersByTime(70_000);

    expect(reports).toEqual([]);
  });

  it('is not written after the session closed', () => {
    const { reports, session } = startSessionWithDroppedPeer(60_000);

    session.close();
    jest.advanceTimersByTime(70_000);

    expect(reports).toEqual([]);
  });

  it('is emptied when the lost peer connects again', () => {
    const { reports, setPeerStatus } = startSessionWithDroppedPeer(70_000);

    setPeerStatus('connected');

    expect(reports).toEqual([['priya-session'], []]);
  });

  it('is emptied when the lost peer rejoins with a new session', () => {
    const { reports, setParticipants } = startSessionWithDroppedPeer(70_000);

    setParticipants([CANDIDATE, { ...INTERVIEWER, sessionId: 'next-session' }]);

    expect(reports).toEqual([['priya-session'], []]);
  });
});
