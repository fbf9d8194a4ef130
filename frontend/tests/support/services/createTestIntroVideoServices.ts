export function createTestIntroVideoServices() {
  return {};
}
