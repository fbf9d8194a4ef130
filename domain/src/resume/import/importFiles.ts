import { unzipSync } from 'fflate';
import type { UnzipFileInfo } from 'fflate';
import { ACCEPTED_FILES_MESSAGE, buildSkipNotice, ImportError } from './importedProfile';
import type { ImportedProfile, ImportNotice } from './importedProfile';
import { readJsonResume } from './jsonResume';
import { isLinkedInProfileFile, readLinkedInCsv } from './linkedInCsv';
import type { SourceProfile } from './sourceProfile';
import { validateProfile } from './validateProfile';

export const IMPORT_SIZE_LIMITS_MB = { archive: 100, text: 5 } as const;

const BYTES_PER_MB = 1024 * 1024;

export interface ImportFile {
  name: string;
  sizeBytes: number;
  /** Not called for a file that is refused by its name or size. */
  readBytes(): Promise<Uint8Array>;
}

function getBaseName(path: string): string {
  return path.replace(/^.*[/\\]/, '');
}

function readWithinLimit(file: ImportFile, limitMb: number): Promise<Uint8Array> {
  if (file.sizeBytes > limitMb * BYTES_PER_MB) throw new ImportError(`It is over the limit of ${limitMb} MB.`);
  return file.readBytes();
}

/** Inflates only the profile's files. The rest of the export, such as messages and contacts, is never read. */
function unpackProfileFiles(archiveBytes: Uint8Array): ImportFile[] {
  let unpackedByteCount = 0;
  function isProfileEntry({ name, originalSize }: UnzipFileInfo): boolean {
    if (!isLinkedInProfileFile(getBaseName(name))) return false;
    unpackedByteCount += originalSize;
    if (unpackedByteCount <= IMPORT_SIZE_LIMITS_MB.text * BYTES_PER_MB) return true;
    throw new ImportError(`Its profile files are over the limit of ${IMPORT_SIZE_LIMITS_MB.text} MB.`);
  }

  try {
    return Object.entries(unzipSync(archiveBytes, { filter: isProfileEntry })).map(([path, bytes]) => ({
      name: getBaseName(path),
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    }));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('It is damaged or has a password. Download it again.');
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('It isn\'t saved as UTF-8. Use the original file, or save it again as UTF-8 ("CSV UTF-8").');
  }
}

async function readTextFile(file: ImportFile): Promise<SourceProfile> {
  if (!/\.(json|csv|tsv|txt)$/i.test(file.name)) {
    throw new ImportError(`Rolelight can't read this kind of file. ${ACCEPTED_FILES_MESSAGE}`);
  }
  const text = decodeText(await readWithinLimit(file, IMPORT_SIZE_LIMITS_MB.text));
  if (text.trim() === '') throw new ImportError('It is empty.');
  return /\.json(\.txt)?$/i.test(file.name) ? readJsonResume(text) : readLinkedInCsv(file.name, text);
}

async function readArchive(file: ImportFile, notices: ImportNotice[]): Promise<SourceProfile[]> {
  const files = unpackProfileFiles(await readWithinLimit(file, IMPORT_SIZE_LIMITS_MB.archive));
  if (files.length > 0) return readFiles(files, notices);
  throw new ImportError(`It has no Profile, Positions, Education or Skills file. ${ACCEPTED_FILES_MESSAGE}`);
}

/** Reads one file at a time, which bounds memory use. An unreadable file is added to `notices`. */
async function readFiles(files: ImportFile[], notices: ImportNotice[]): Promise<SourceProfile[]> {
  const sources: SourceProfile[] = [];
  for (const file of files) {
    try {
      sources.push(...(/\.zip$/i.test(file.name) ? await readArchive(file, notices) : [await readTextFile(file)]));
    } catch (error) {
      notices.push(buildSkipNotice(file.name, error));
    }
  }
  return sources;
}

/** Rejects with an ImportError when none of `files` can be read. */
export async function parseImportFiles(files: ImportFile[]): Promise<ImportedProfile> {
  const notices: ImportNotice[] = [];
  const sources = await readFiles(files, notices);
  const [firstNotice] = notices;
  if (sources.length === 0 && firstNotice) throw new ImportError(`${firstNotice.subject}: ${firstNotice.reason}`);
  return validateProfile([{ notices }, ...sources]);
}
