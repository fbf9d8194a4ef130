export function FeedbackDetailScreen(): null {
  return null;
}
