import { interviewSchema, isInterviewPending, type Interview } from '@rolelight/domain';
import { haveBothSidesJoined } from '../rooms/participants';
import type { CallableContext } from '../common/callable';
import { parseDocument } from '../common/records';
import { createRefusal } from '../common/refusal';
import { endInterview } from './endInterview';

async function readOwnInterview({ firestore, caller }: CallableContext, interviewId: string): Promise<Interview> {
  const interview = parseDocument(await firestore.collection('interviews').doc(interviewId).get(), interviewSchema);
  if (interview && (interview.profileId === caller.uid || interview.companyId === caller.companyId)) return interview;
  throw createRefusal('not-found', 'interview-not-found', `caller has no interview ${interviewId}`);
}

export async function handleCompleteInterview(
  context: CallableContext,
  { interviewId }: { interviewId: string },
): Promise<null> {
  const { firestore, now } = context;
  const { roomName } = await readOwnInterview(context, interviewId);
  const isAttended = await haveBothSidesJoined(firestore, roomName);
  // The status is read again because a concurrent call may have ended the interview and deleted its room.
  if (!isAttended && isInterviewPending(await readOwnInterview(context, interviewId))) {
    const message = `interview ${interviewId} has not been joined by both sides`;
    throw createRefusal('failed-precondition', 'interview-not-joined', message);
  }

  const status = await endInterview(firestore, interviewId, 'completed', now);
  if (status !== 'completed') {
    throw createRefusal('failed-precondition', 'interview-ended', `interview ${interviewId} has status ${status}`);
  }
  return null;
}
