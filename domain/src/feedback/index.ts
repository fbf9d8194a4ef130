export * from './feedbackSummary';
