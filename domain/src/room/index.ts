export { isConnectionWeak, QUALITY_SAMPLE_COUNT, type ConnectionStats } from './connectionQuality';
export {
  isInCall,
  LOST_PEER_TIMEOUT_MS,
  RECONNECT_TIMEOUT_MS,
  reduceConnectionState,
  type ConnectionEvent,
  type ConnectionState,
  type DisconnectReason,
  type PeerStatus,
} from './connectionState';
export { createRoomAccessContract, type IceConfiguration, type RoomAccess, type RoomToken } from './roomAccess';
export {
  getLostPeerReportPath,
  getParticipantsPath,
  getSignalPath,
  haveBothRolesConnected,
  isOfferer,
  MAX_ICE_CANDIDATE_COUNT,
  lostPeerReportSchema,
  MAX_INTERVIEWER_COUNT,
  roomParticipantSchema,
  signalSchema,
  type IceCandidate,
  type LostPeerReport,
  type Negotiation,
  type Presence,
  type RoomParticipant,
  type Signal,
} from './signallingRecords';
