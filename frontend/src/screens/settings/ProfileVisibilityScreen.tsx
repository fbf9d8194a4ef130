export function ProfileVisibilityScreen(): null {
  return null;
}
