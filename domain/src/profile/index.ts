export * from './basics';
export * from './calendarDates';
export * from './completeness';
export * from './experienceMonths';
export * from './matchCandidate';
export * from './skills';
