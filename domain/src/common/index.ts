export * from './arrays';
export * from './durations';
export * from './joinWindow';
export * from './names';
