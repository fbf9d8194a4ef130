export function ApplicationsScreen(): null {
  return null;
}
