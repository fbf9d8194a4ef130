import { WebRtcPeer } from './WebRtcPeer';

const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPeer({ isOfferer }) {
  const listeners = {};
  const sentMessages = [];
  const connection = {
    connectionState: 'new',
    localDescription: { sdp: 'v=0' },
    addEventListener: (type, listener) => (listeners[type] = listener),
    addTrack: jest.fn(),
    addTransceiver: jest.fn(),
    addIceCandidate: jest.fn(async () => {}),
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
    restartIce: jest.fn(),
    close: jest.fn(),
  };
  const channel = {
    send: ({ type, revision }) => sentMessages.push(`${type} ${revision}`),
    subscribe(listener) {
      listeners.signal = listener;
      return () => {};
    },
  };
  const localStream = { getTracks: () => [{ kind: 'audio' }] };
  return {
    peer: new WebRtcPeer(connection, { isOfferer, channel, localStream, onChange: jest.fn(), onError: jest.fn() }),
    connection,
    sentMessages,
    async receive(type, revision, iceCandidates = []) {
      listeners.signal({ type, revision, sdp: 'v=0', iceCandidates });
      await jest.advanceTimersByTimeAsync(100);
    },
    async setConnectionState(connectionState) {
      connection.connectionState = connectionState;
      listeners.connectionstatechange();
      await jest.advanceTimersByTimeAsync(100);
    },
  };
}

async function createDroppedPeer({ isOfferer }) {
  const call = createPeer({ isOfferer });
  await call.receive(isOfferer ? 'answer' : 'offer', 1);
  await call.setConnectionState('connected');
  await call.setConnectionState('disconnected');
  return call;
}

describe('WebRtcPeer', () => {
  it('sends no further ICE restart while one is unanswered', async () => {
    const { sentMessages } = await createDroppedPeer({ isOfferer: true });

    await jest.advanceTimersByTimeAsync(30_000);

    expect(sentMessages).toEqual(['offer 1', 'offer 2']);
  });

  it('repeats an answered ICE restart that did not connect', async () => {
    const { sentMessages, receive } = await createDroppedPeer({ isOfferer: true });

    await receive('answer', 2);
    await jest.advanceTimersByTimeAsync(2000);

    expect(sentMessages).toEqual(['offer 1', 'offer 2', 'offer 3']);
  });

  it('never offers as the answerer', async () => {
    const { sentMessages } = await createDroppedPeer({ isOfferer: false });

    await jest.advanceTimersByTimeAsync(30_000);

    expect(sentMessages).toEqual(['answer 1']);
  });

  it('ignores a late update of the previous answer', async () => {
    const { connection, receive } = await createDroppedPeer({ isOfferer: true });

    await receive('answer', 1, [CANDIDATE]);

    expect(connection.addIceCandidate).not.toHaveBeenCalled();
  });

  it('adds each ICE candidate of a growing signal once', async () => {
    const { connection, receive } = createPeer({ isOfferer: false });

    await receive('offer', 1, [CANDIDATE]);
    await receive('offer', 1, [CANDIDATE, { ...CANDIDATE, candidate: 'candidate:2' }]);

    expect(connection.addIceCandidate.mock.calls.map(([{ candidate }]) => candidate)).toEqual([
      'candidate:1',
      'candidate:2',
    ]);
  });

  it('marks a participant who never signals as unresponsive', async () => {
    const { peer } = createPeer({ isOfferer: true });

    await jest.advanceTimersByTimeAsync(10_000);

    expect(peer.status).toBe('unresponsive');
  });

  it('sends nothing after close', async () => {
    const { peer, sentMessages } = createPeer({ isOfferer: true });

    peer.close();
    await jest.runAllTimersAsync();

    expect(sentMessages).toEqual([]);
  });
});
