export function FeedbackSummaryScreen(): null {
  return null;
}
