import { createRoomAccessContract } from '@rolelight/domain';
import { defineCallable, type CallableContext } from '../common/callable';
import { getAdminAuth } from '../common/firebase';
import { admitParticipant } from './admitParticipant';
import { createIceConfiguration } from './iceConfiguration';
import { parseTurnSettings, TURN_SECRET_NAME } from './turnSettings';

async function getDisplayName({ firestore, caller }: CallableContext): Promise<string> {
  if (caller.companyId) return (await getAdminAuth().getUser(caller.uid)).displayName || 'Interviewer';
  const fullName: unknown = (await firestore.collection('profiles').doc(caller.uid).get()).get('fullName');
  return typeof fullName === 'string' && fullName ? fullName : 'Candidate';
}

export const createRoomAccess = defineCallable(
  createRoomAccessContract,
  async (context, { interviewId }) => {
    // Parsed first, so that a misconfigured deployment does not mark the interview live.
    const turnSettings = parseTurnSettings(process.env);
    const { uid, companyId } = context.caller;
    const request = { interviewId, uid, companyId, displayName: await getDisplayName(context) };
    const { roomName, sessionId, expiresAt } = await admitParticipant(context.firestore, request, context.now);
    const iceConfiguration = createIceConfiguration(turnSettings, sessionId, expiresAt);
    return { roomName, token: { uid, sessionId, iceConfiguration } };
  },
  { secrets: [TURN_SECRET_NAME] },
);
