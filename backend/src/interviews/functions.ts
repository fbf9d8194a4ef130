import { completeInterviewContract } from '@rolelight/domain';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { defineCallable } from '../common/callable';
import { getAdminFirestore } from '../common/firebase';
import { cancelSlotInterviews } from './cancelSlotInterviews';
import { closeExpiredInterviews } from './closeExpiredInterviews';
import { handleCompleteInterview } from './completeInterview';

export const completeInterview = defineCallable(completeInterviewContract, handleCompleteInterview);

export const cancelInterview = onDocumentUpdated(
  { document: 'slots/{slotId}', retry: true },
  async ({ data, params }) => {
    if (data?.before.get('status') !== 'accepted') return;
    await cancelSlotInterviews(getAdminFirestore(), params.slotId, Date.now());
  },
);

export const closeExpiredInterviewsOnSchedule = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 240 },
  async () => {
    await closeExpiredInterviews(getAdminFirestore(), Date.now());
  },
);
