export * from './interviewOutcome';
export * from './slotAcceptance';
