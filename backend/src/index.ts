export { deleteAccount } from './accounts/functions';
export { reconcileApplication, scoreApplication } from './applications/functions';
export { getServerTime } from './clock/functions';
export {
  cancelInterview,
  closeExpiredInterviewsOnSchedule as closeExpiredInterviews,
  completeInterview,
} from './interviews/functions';
export { indexCompany, indexJob } from './jobs/functions';
export {
  deleteAbandonedUploadsOnSchedule as deleteAbandonedUploads,
  deleteLateUploads,
  deleteUnpublishedFileOnDeletion as deleteUnpublishedFile,
  signMediaUrl,
} from './media/functions';
export { createRoomAccess } from './rooms/functions';
export { acceptSlot, declineSlot } from './slots/functions';
