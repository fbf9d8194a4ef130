import type { ImportFile } from '@rolelight/domain';
import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { DocumentServices } from '@rolelight/frontend/src/services/documents/types';
import { getDocumentAsync } from 'expo-document-picker';

function toImportFile(file: File): ImportFile {
  return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

async function downloadFile(fileName: string, content: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. A page cannot write a PDF, so the resume downloads as its HTML. */
export function createPreviewDocumentServices(_coreServices: CoreServices): DocumentServices {
  return {
    documents: {
      async pickFiles(readFiles) {
        const { assets } = await getDocumentAsync({ multiple: true, base64: false });
        return assets && readFiles(assets.flatMap((asset) => asset.file ?? []).map(toImportFile));
      },
      sharePdf: (fileName, html) => downloadFile(fileName.replace(/\.pdf$/, '.html'), html, 'text/html'),
      shareJson: (fileName, json) => downloadFile(fileName, json, 'application/json'),
      deleteTemporaryFiles: () => Promise.resolve(),
    },
  };
}
