import { z } from 'zod';
import { timestampSchema } from '../records';

export const MAX_INTERVIEWER_COUNT = 3;
export const MAX_ICE_CANDIDATE_COUNT = 100;

/** The fields of a participant record that the participant writes. */
const presenceSchema = z.object({
  isPresent: z.boolean(),
  /** True once the participant has had a connected peer in any session. Never reset. */
  hasConnected: z.boolean(),
  isMicOn: z.boolean(),
  isCameraOn: z.boolean(),
  /** Asks the other participants to send no video to this one. */
  isAudioOnly: z.boolean(),
});
export type Presence = z.infer<typeof presenceSchema>;

/** `rooms/{roomName}/participants/{uid}`, created by `createRoomAccess`. */
export const roomParticipantSchema = presenceSchema.extend({
  id: z.string(),
  role: z.enum(['candidate', 'interviewer']),
  displayName: z.string(),
  /** Changes on every admission, which invalidates the signals of earlier joins. */
  sessionId: z.string(),
  admittedAt: timestampSchema,
  /** The end of the join window. */
  expiresAt: timestampSchema,
});
export type RoomParticipant = z.infer<typeof roomParticipantSchema>;

const iceCandidateSchema = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullable(),
  sdpMLineIndex: z.int().nullable(),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

/** One side's half of an offer/answer exchange. An answer repeats the `revision` of its offer. */
const negotiationSchema = z.object({
  revision: z.int().positive(),
  type: z.enum(['offer', 'answer']),
  sdp: z.string(),
  iceCandidates: z.array(iceCandidateSchema).max(MAX_ICE_CANDIDATE_COUNT),
});
export type Negotiation = z.infer<typeof negotiationSchema>;

/**
 * `rooms/{roomName}/participants/{senderUid}/signals/{recipientUid}`.
 * The sender overwrites it, so an outage leaves no backlog of obsolete offers.
 */
export const signalSchema = negotiationSchema.extend({
  senderSessionId: z.string(),
  recipientSessionId: z.string(),
});
export type Signal = z.infer<typeof signalSchema>;

/**
 * `rooms/{roomName}/participants/{uid}/reports/lostPeers`: the sessions that this participant can no longer reach.
 * It is separate from the participant record, whose fields the employer console parses.
 */
export const lostPeerReportSchema = z.object({
  /** The reporter's session. A later admission invalidates the report. */
  sessionId: z.string(),
  lostSessionIds: z.array(z.string()),
});
export type LostPeerReport = z.infer<typeof lostPeerReportSchema>;

export function getParticipantsPath(roomName: string): string {
  return `rooms/${roomName}/participants`;
}

export function getSignalPath(roomName: string, senderUid: string, recipientUid: string): string {
  return `${getParticipantsPath(roomName)}/${senderUid}/signals/${recipientUid}`;
}

export function getLostPeerReportPath(roomName: string, reporterUid: string): string {
  return `${getParticipantsPath(roomName)}/${reporterUid}/reports/lostPeers`;
}

type Admission = Pick<RoomParticipant, 'id' | 'admittedAt'>;

/** Only the later arrival of a pair sends offers, so offers never collide. */
export function isOfferer(local: Admission, remote: Admission): boolean {
  return local.admittedAt === remote.admittedAt ? local.id > remote.id : local.admittedAt > remote.admittedAt;
}

/** A side has joined once one of its participants recorded a connected peer; admission alone does not count. */
export function haveBothRolesConnected(
  participants: readonly Pick<RoomParticipant, 'role' | 'hasConnected'>[],
): boolean {
  const connectedRoles = participants.filter(({ hasConnected }) => hasConnected).map(({ role }) => role);
  return connectedRoles.includes('candidate') && connectedRoles.includes('interviewer');
}
