export * from './connectionQuality';
export * from './connectionState';
export * from './roomAccess';
export * from './signallingRecords';
