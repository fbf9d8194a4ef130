export function createTestDocumentServices() {
  return {};
}
