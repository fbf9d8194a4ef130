export function ApplicationDetailScreen(): null {
  return null;
}
