export function InterviewDetailScreen(): null {
  return null;
}
