export { groupItems, sortByText, splitIntoChunks } from './arrays';
export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
export { IN_FILTER_MAX_VALUE_COUNT } from './firestoreLimits';
export { foldText } from './foldText';
export { getEndTime, getJoinWindow, getJoinWindowState, type JoinWindowState, type TimeSpan } from './joinWindow';
export { memoizeFunction } from './memoize';
export { normalizeName } from './names';
