import type { ImportFile } from '@rolelight/domain';

export function createTestDocumentServices() {
  let pickedFiles: ImportFile[] | null = null;
  return {
    documents: {
      pickFiles: async <Result>(readFiles: (files: ImportFile[]) => Promise<Result>) =>
        pickedFiles && readFiles(pickedFiles),
      sharePdf: jest.fn(async (_fileName: string, _html: string) => {}),
      shareJson: jest.fn(async (_fileName: string, _json: string) => {}),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    /** Until this is called, the picker is cancelled. */
    setPickedFile(name: string, content: string) {
      const bytes = new TextEncoder().encode(content);
      pickedFiles = [{ name, sizeBytes: bytes.length, readBytes: async () => bytes }];
    },
  };
}
