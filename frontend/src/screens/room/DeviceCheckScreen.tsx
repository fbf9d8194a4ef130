export function DeviceCheckScreen(): null {
  return null;
}
