export function InterviewsScreen(): null {
  return null;
}
