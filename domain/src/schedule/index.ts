export * from './applicationGroups';
export * from './applicationProgress';
export * from './interviewSchedule';
export * from './slotProposals';
export * from './timeline';
