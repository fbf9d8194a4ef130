export { criterionSchema, getCriterionKey, groupByCategory, type CategoryGroup, type Criterion } from './criteria';
export {
  summarizeFeedback,
  type CriterionSample,
  type CriterionSummary,
  type FeedbackSummary,
} from './feedbackSummary';
