import { SECOND_MS } from '../common';

const CONNECT_TIMEOUT_MS = 30 * SECOND_MS;
export const RECONNECT_TIMEOUT_MS = 60 * SECOND_MS;
/** Longer than the reconnect timeout, so that a device without a network ends its own call before it gives up a peer. */
export const LOST_PEER_TIMEOUT_MS = RECONNECT_TIMEOUT_MS + 10 * SECOND_MS;

/** `unresponsive` is a participant who is recorded as present but sends nothing, for example after a crash. */
export type PeerStatus = 'unresponsive' | 'connecting' | 'connected' | 'reconnecting';

/** `replaced`: the same user joined from another device. `closed`: the interview or its join window ended. */
export type DisconnectReason = 'timeout' | 'replaced' | 'closed';

export type ConnectionState =
  | { status: 'idle' | 'waiting' | 'connected' }
  | { status: 'connecting' | 'reconnecting'; deadline: number }
  | { status: 'disconnected'; reason: DisconnectReason };

interface TransportChange {
  type: 'transport-changed';
  isSignallingConnected: boolean;
  peerStatuses: readonly PeerStatus[];
}

export type ConnectionEvent =
  | { type: 'join' | 'leave' | 'resume' | 'tick' }
  | { type: 'access-ended'; reason: Exclude<DisconnectReason, 'timeout'> }
  | TransportChange;

export function isInCall({ status }: ConnectionState): boolean {
  return status !== 'idle' && status !== 'disconnected';
}

function startAttempt(status: 'connecting' | 'reconnecting', now: number): ConnectionState {
  return { status, deadline: now + (status === 'connecting' ? CONNECT_TIMEOUT_MS : RECONNECT_TIMEOUT_MS) };
}

function applyTransportChange(state: ConnectionState, change: TransportChange, now: number): ConnectionState {
  if (change.peerStatuses.includes('connected')) return { status: 'connected' };
  const isInterrupted = !change.isSignallingConnected || change.peerStatuses.includes('reconnecting');
  if (!isInterrupted && !change.peerStatuses.includes('connecting')) return { status: 'waiting' };
  // A running attempt keeps its deadline; otherwise a flapping network would never time out.
  if ('deadline' in state) return state;
  return startAttempt(isInterrupted ? 'reconnecting' : 'connecting', now);
}

export function reduceConnectionState(state: ConnectionState, event: ConnectionEvent, now: number): ConnectionState {
  switch (event.type) {
    case 'join':
      return startAttempt('connecting', now);
    case 'leave':
      return { status: 'idle' };
    case 'resume':
      // A backgrounded app cannot retry, so the time in the background does not count.
      return 'deadline' in state ? startAttempt(state.status, now) : state;
    case 'tick':
      return 'deadline' in state && now >= state.deadline ? { status: 'disconnected', reason: 'timeout' } : state;
    case 'access-ended':
      return isInCall(state) ? { status: 'disconnected', reason: event.reason } : state;
    case 'transport-changed':
      return isInCall(state) ? applyTransportChange(state, event, now) : state;
  }
}
