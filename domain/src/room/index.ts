export { isConnectionWeak, QUALITY_SAMPLE_COUNT, type ConnectionStats } from './connectionQuality';
export {
  isInCall,
  RECONNECT_TIMEOUT_MS,
  reduceConnectionState,
  type ConnectionEvent,
  type ConnectionState,
  type DisconnectReason,
  type PeerStatus,
} from './connectionState';
export { createRoomAccessContract, type IceConfiguration, type RoomAccess, type RoomToken } from './roomAccess';
export {
  getParticipantsPath,
  getSignalPath,
  haveBothRolesConnected,
  isOfferer,
  MAX_ICE_CANDIDATE_COUNT,
  MAX_INTERVIEWER_COUNT,
  roomParticipantSchema,
  signalSchema,
  type IceCandidate,
  type Negotiation,
  type Presence,
  type RoomParticipant,
  type Signal,
} from './signallingRecords';
