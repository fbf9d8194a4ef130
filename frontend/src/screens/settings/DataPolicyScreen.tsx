export function DataPolicyScreen(): null {
  return null;
}
