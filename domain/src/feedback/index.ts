export * from './criteria';
export * from './feedbackSummary';
