export * from './jobIndex';
export * from './matchScore';
