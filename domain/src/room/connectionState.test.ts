import { reduceConnectionState, type ConnectionEvent, type ConnectionState, type PeerStatus } from './connectionState';

const NOW = 1_000_000;
const RECONNECTING: ConnectionState = { status: 'reconnecting', deadline: 1_010_000 };

function buildChange(peerStatuses: PeerStatus[], isSignallingConnected = true): ConnectionEvent {
  return { type: 'transport-changed', peerStatuses, isSignallingConnected };
}

describe('reduceConnectionState', () => {
  it.each<[string, ConnectionState, ConnectionEvent, ConnectionState]>([
    ['allows a join 30 seconds', { status: 'idle' }, { type: 'join' }, { status: 'connecting', deadline: 1_030_000 }],
    ['waits in an empty room', { status: 'connecting', deadline: 1_030_000 }, buildChange([]), { status: 'waiting' }],
    [
      'keeps waiting beside an unresponsive peer',
      { status: 'waiting' },
      buildChange(['unresponsive']),
      { status: 'waiting' },
    ],
    [
      'allows an arriving peer 30 seconds',
      { status: 'waiting' },
      buildChange(['connecting']),
      { status: 'connecting', deadline: 1_030_000 },
    ],
    [
      'reconnects for 60 seconds when the only peer drops',
      { status: 'connected' },
      buildChange(['reconnecting']),
      { status: 'reconnecting', deadline: 1_060_000 },
    ],
    [
      'reconnects when signalling drops in an empty room',
      { status: 'waiting' },
      buildChange([], false),
      { status: 'reconnecting', deadline: 1_060_000 },
    ],
    [
      'stays connected when one of two peers drops',
      { status: 'connected' },
      buildChange(['connected', 'reconnecting']),
      { status: 'connected' },
    ],
    [
      'stays connected when only signalling drops',
      { status: 'connected' },
      buildChange(['connected'], false),
      { status: 'connected' },
    ],
    ['waits after the last peer leaves', { status: 'connected' }, buildChange([]), { status: 'waiting' }],
    ['recovers when a peer returns', RECONNECTING, buildChange(['connected']), { status: 'connected' }],
    ['keeps the deadline while signalling flaps', RECONNECTING, buildChange(['reconnecting'], false), RECONNECTING],
    [
      'keeps reconnecting 1 ms before the deadline',
      { status: 'reconnecting', deadline: 1_000_001 },
      { type: 'tick' },
      { status: 'reconnecting', deadline: 1_000_001 },
    ],
    [
      'times out at the reconnect deadline',
      { status: 'reconnecting', deadline: NOW },
      { type: 'tick' },
      { status: 'disconnected', reason: 'timeout' },
    ],
    [
      'times out at the connect deadline',
      { status: 'connecting', deadline: NOW },
      { type: 'tick' },
      { status: 'disconnected', reason: 'timeout' },
    ],
    [
      'renews the deadline on return from the background',
      RECONNECTING,
      { type: 'resume' },
      { status: 'reconnecting', deadline: 1_060_000 },
    ],
    [
      'ignores a peer that connects after the timeout',
      { status: 'disconnected', reason: 'timeout' },
      buildChange(['connected']),
      { status: 'disconnected', reason: 'timeout' },
    ],
    [
      'reports why access ended',
      { status: 'connected' },
      { type: 'access-ended', reason: 'replaced' },
      { status: 'disconnected', reason: 'replaced' },
    ],
    [
      'ignores the end of access after leaving',
      { status: 'idle' },
      { type: 'access-ended', reason: 'closed' },
      { status: 'idle' },
    ],
    ['leaves while reconnecting', RECONNECTING, { type: 'leave' }, { status: 'idle' }],
  ])('%s', (_name, state, event, expectedState) => {
    expect(reduceConnectionState(state, event, NOW)).toEqual(expectedState);
  });
});
