export function CreateAccountScreen(): null {
  return null;
}
