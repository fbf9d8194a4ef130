export { groupApplications, type ApplicationGroup, type ApplicationGroups } from './applicationGroups';
export {
  compareStartTimes,
  getLatestInterviewEntry,
  joinApplicationRecords,
  listFeedbackEntries,
  listInterviewEntries,
  type ApplicationProgress,
  type ApplicationRecords,
  type FeedbackEntry,
  type InterviewEntry,
} from './applicationProgress';
export {
  buildInterviewSchedule,
  getNextScheduleChangeTime,
  isInterviewUpcoming,
  type InterviewSchedule,
} from './interviewSchedule';
export {
  listAcceptableSlots,
  listSlotCancellations,
  listSlotProposals,
  needsAnswer,
  type SlotCancellation,
  type SlotOption,
  type SlotProposal,
} from './slotProposals';
export { buildTimeline, type TimelineEvent, type TimelineEventKind } from './timeline';
