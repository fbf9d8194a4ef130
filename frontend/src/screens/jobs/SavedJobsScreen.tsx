export function SavedJobsScreen(): null {
  return null;
}
