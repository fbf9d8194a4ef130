export function ProfileImportScreen(): null {
  return null;
}
