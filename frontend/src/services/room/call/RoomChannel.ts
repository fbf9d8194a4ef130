import {
  getLostPeerReportPath,
  getParticipantsPath,
  getSignalPath,
  roomParticipantSchema,
  signalSchema,
  type LostPeerReport,
  type Presence,
  type RoomAccess,
  type RoomParticipant,
  type Signal,
} from '@rolelight/domain';
import {
  collection,
  doc,
  onSnapshot,
  setDoc,
  updateDoc,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { PeerChannel } from './types';

interface ParticipantListener {
  onParticipants(participants: RoomParticipant[]): void;
  onOffline(): void;
  onAccessDenied(): void;
}

/** The Firestore reads and writes of one admission. The protocol is described in docs/signalling.md. */
export class RoomChannel {
  constructor(
    private readonly firestore: Firestore,
    private readonly access: RoomAccess,
    private readonly onError: (error: unknown) => void,
  ) {}

  subscribeToParticipants(listener: ParticipantListener): () => void {
    return onSnapshot(
      collection(this.firestore, getParticipantsPath(this.access.roomName)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (metadata.fromCache) return listener.onOffline();
        const records = docs.map((entry) => this.parseRecord(roomParticipantSchema, { ...entry.data(), id: entry.id }));
        listener.onParticipants(records.filter((record) => record !== null));
      },
      (error) => {
        if (error.code === 'permission-denied') return listener.onAccessDenied();
        this.onError(error);
        listener.onOffline();
      },
    );
  }

  updatePresence(changes: Partial<Presence>): void {
    const { roomName, token } = this.access;
    const reference = doc(this.firestore, getParticipantsPath(roomName), token.uid);
    // With the sessionId included, the rules refuse this write if it arrives after a later admission.
    updateDoc(reference, { ...changes, sessionId: token.sessionId }).catch(this.reportUnexpectedError);
  }

  reportLostPeers(lostSessionIds: string[]): void {
    const { roomName, token } = this.access;
    const report: LostPeerReport = { sessionId: token.sessionId, lostSessionIds };
    setDoc(doc(this.firestore, getLostPeerReportPath(roomName, token.uid)), report).catch(this.reportUnexpectedError);
  }

  createPeerChannel(remote: RoomParticipant): PeerChannel {
    const { roomName, token } = this.access;
    const outgoingReference = doc(this.firestore, getSignalPath(roomName, token.uid, remote.id));
    const incomingReference = doc(this.firestore, getSignalPath(roomName, remote.id, token.uid));
    const isCurrentSignal = (signal: Signal): boolean =>
      signal.senderSessionId === remote.sessionId && signal.recipientSessionId === token.sessionId;

    return {
      send: (negotiation) => {
        const signal: Signal = {
          ...negotiation,
          senderSessionId: token.sessionId,
          recipientSessionId: remote.sessionId,
        };
        setDoc(outgoingReference, signal).catch(this.reportUnexpectedError);
      },
      subscribe: (listener) =>
        onSnapshot(
          incomingReference,
          (snapshot) => {
            const signal = snapshot.exists() ? this.parseRecord(signalSchema, snapshot.data()) : null;
            if (signal && isCurrentSignal(signal)) listener(signal);
          },
          this.reportUnexpectedError,
        ),
    };
  }

  private parseRecord<Output>(schema: z.ZodType<Output>, data: unknown): Output | null {
    const result = schema.safeParse(data);
    if (!result.success) this.onError(result.error);
    return result.data ?? null;
  }

  // A refusal is normal once either session has ended, and the participant listener reports that.
  private readonly reportUnexpectedError = (error: FirestoreError): void => {
    if (error.code !== 'permission-denied') this.onError(error);
  };
}
