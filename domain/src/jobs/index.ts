export * from './matchScore';
