export function createTestNotificationServices() {
  return {};
}
