// The package's entry for scripts that hold their own Firestore handle. index.ts is the deployed entry.
export { closeExpiredInterviews } from './interviews/closeExpiredInterviews';
export { endInterview } from './interviews/endInterview';
export { rebuildJobIndex } from './jobs/rebuildJobIndex';
export { syncIndexEntries } from './jobs/syncIndexEntries';
export { handleAcceptSlot } from './slots/acceptSlot';
export { admitParticipant } from './rooms/admitParticipant';
