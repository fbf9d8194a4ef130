import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createDocumentServices } from '../src/services/documents/createDocumentServices';

// expo-file-system ships an in-memory mock, which jest-expo loads. These three modules ship none.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const { documents } = createDocumentServices({
  crashReporter: { reportError: jest.fn() },
  generateId: () => crypto.randomUUID(),
});

function createCacheFile(directoryName: string, content: string) {
  const file = new File(Paths.cache, directoryName, crypto.randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function pickNextFile(content: string) {
  const file = createCacheFile('DocumentPicker', content);
  const assets = [{ name: 'Skills.csv', uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

it('passes a picked file with its original name and size', async () => {
  pickNextFile('Name\nSQL');

  expect(await documents.pickFiles(async (files) => files)).toMatchObject([{ name: 'Skills.csv', sizeBytes: 8 }]);
});

it('deletes a picked file that could not be parsed', async () => {
  const file = pickNextFile('not a profile');

  await expect(documents.pickFiles(() => Promise.reject(new Error('unreadable')))).rejects.toThrow('unreadable');

  expect(file.exists).toBe(false);
});

it('shares the printed PDF under the given name', async () => {
  const { uri } = createCacheFile('Print', '%PDF-1.7');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

  await documents.sharePdf('李明 Resume.pdf', '<h1>李明</h1>');

  expect(getSharedFile().name).toBe('李明 Resume.pdf');
  expect(await getSharedFile().text()).toBe('%PDF-1.7');
});

it('deletes a shared file a minute after the share sheet closes', async () => {
  await documents.shareJson('data.json', '{}');
  expect(getSharedFile().exists).toBe(true);

  jest.advanceTimersByTime(60_000);

  expect(getSharedFile().exists).toBe(false);
});

it('deletes a shared file at once on request', async () => {
  await documents.shareJson('data.json', '{}');

  await documents.deleteTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});
