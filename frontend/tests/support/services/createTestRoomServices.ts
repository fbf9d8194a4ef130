export function createTestRoomServices() {
  return {};
}
