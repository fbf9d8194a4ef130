export function createTestCalendarServices() {
  return {};
}
