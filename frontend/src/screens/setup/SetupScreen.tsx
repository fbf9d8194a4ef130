export function SetupScreen(): null {
  return null;
}
