import { getJoinWindowState, interviewSchema } from '@rolelight/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { haveBothSidesJoined } from '../rooms/participants';
import { processConcurrently } from '../common/processConcurrently';
import { parseDocuments } from '../common/records';
import { endInterview } from './endInterview';

/** Ends each pending interview whose join window has closed, and returns their count. */
export async function closeExpiredInterviews(firestore: Firestore, now: number): Promise<number> {
  const startedInterviews = await firestore
    .collection('interviews')
    .where('status', 'in', ['scheduled', 'live'])
    .where('startAt', '<', Timestamp.fromMillis(now))
    .get();
  const expiredInterviews = parseDocuments(startedInterviews, interviewSchema).filter(
    (interview) => getJoinWindowState(interview, now) === 'closed',
  );
  await processConcurrently(expiredInterviews, async ({ id, roomName }) => {
    const outcome = (await haveBothSidesJoined(firestore, roomName)) ? 'completed' : 'no_show';
    await endInterview(firestore, id, outcome, now);
  });
  return expiredInterviews.length;
}
