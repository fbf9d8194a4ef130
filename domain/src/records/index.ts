export * from './application';
export * from './feedback';
export * from './interview';
export * from './introVideo';
export * from './job';
export * from './privateRecords';
export * from './profile';
export * from './timestamp';
