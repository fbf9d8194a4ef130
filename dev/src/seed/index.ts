export * from './createDemoCandidate';
