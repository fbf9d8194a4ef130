export function AllJobsScreen(): null {
  return null;
}
