export {
  acceptSlotContract,
  completeInterviewContract,
  declineSlotContract,
  deleteAccountContract,
  documentIdSchema,
  getServerTimeContract,
  type CallableContract,
} from './contracts';
