export * from './arrays';
export * from './durations';
export * from './firestoreLimits';
export * from './foldText';
export * from './joinWindow';
export * from './memoize';
export * from './names';
