export { getStatusAfterInterview, type InterviewOutcome } from './interviewOutcome';
export { getSlotRefusalReason, type SlotRefusalReason } from './slotAcceptance';
