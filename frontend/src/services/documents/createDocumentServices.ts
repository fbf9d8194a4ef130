import { MINUTE_MS, RESUME_PAGE_MARGIN_PT } from '@rolelight/domain';
import type { ImportFile } from '@rolelight/domain';
import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { SharingOptions } from 'expo-sharing';
import type { CoreServices } from '../core/types';
import type { DocumentServices } from './types';

// expo-document-picker and expo-print choose the first two cache directories themselves.
const DIRECTORY_NAMES = { picked: 'DocumentPicker', printed: 'Print', shared: 'SharedDocuments' };

// On Android the receiving app can still be reading the file after the share sheet has closed.
const SHARED_FILE_LIFETIME_MS = MINUTE_MS;

const PAPER_SIZES_PT = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

function toImportFile({ name, uri }: DocumentPickerAsset): ImportFile {
  const file = new File(uri);
  return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function printPdf(html: string): Promise<File> {
  const usesLetterPaper = LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode ?? '');
  const margin = RESUME_PAGE_MARGIN_PT;
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_SIZES_PT[usesLetterPaper ? 'letter' : 'a4'],
    // Only iOS reads this option. Android takes the margins from the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  return new File(uri);
}

export function createDocumentServices({
  crashReporter,
  generateId,
}: Pick<CoreServices, 'crashReporter' | 'generateId'>): DocumentServices {
  function deleteCacheDirectory(...pathSegments: string[]): void {
    try {
      const directory = new Directory(Paths.cache, ...pathSegments);
      if (directory.exists) directory.delete();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  async function shareFile(
    fileName: string,
    options: SharingOptions,
    writeFile: (file: File) => Promise<void> | void,
  ): Promise<void> {
    const pathSegments = [DIRECTORY_NAMES.shared, generateId()];
    try {
      const directory = new Directory(Paths.cache, ...pathSegments);
      directory.create({ intermediates: true });
      const file = new File(directory, fileName);
      await writeFile(file);
      await shareAsync(file.uri, options);
    } finally {
      setTimeout(() => deleteCacheDirectory(...pathSegments), SHARED_FILE_LIFETIME_MS);
    }
  }

  return {
    documents: {
      async pickFiles(readFiles) {
        try {
          // No `type` filter: Android's file providers report CSV and JSON under many MIME types.
          const { assets } = await getDocumentAsync({ multiple: true });
          return assets && (await readFiles(assets.map(toImportFile)));
        } finally {
          deleteCacheDirectory(DIRECTORY_NAMES.picked);
        }
      },
      sharePdf: (fileName, html) =>
        shareFile(fileName, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }, async (file) =>
          (await printPdf(html)).move(file),
        ),
      shareJson: (fileName, json) =>
        shareFile(fileName, { mimeType: 'application/json', UTI: 'public.json' }, (file) => file.write(json)),
      deleteTemporaryFiles: async () => Object.values(DIRECTORY_NAMES).forEach((name) => deleteCacheDirectory(name)),
    },
  };
}
