import type { ImportFile } from '@rolelight/domain';

interface Documents {
  /**
   * Opens the system's file picker and resolves to the result of `readFiles`, or to null if the candidate cancels.
   * The files are readable only until `readFiles` settles.
   */
  pickFiles<Result>(readFiles: (files: ImportFile[]) => Promise<Result>): Promise<Result | null>;
  sharePdf(fileName: string, html: string): Promise<void>;
  shareJson(fileName: string, json: string): Promise<void>;
  /** Deletes every copy of a picked or shared file that the app still holds. Never rejects. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface DocumentServices {
  documents: Documents;
}
