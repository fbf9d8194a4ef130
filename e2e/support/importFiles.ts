import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');

interface PickedFile {
  name: string;
  buffer: Buffer;
}

export function readFixture(relativePath: string): PickedFile {
  return { name: path.basename(relativePath), buffer: readFileSync(path.join(FIXTURES_DIRECTORY, relativePath)) };
}

export function buildLinkedInArchive(): PickedFile {
  const fileNames = readdirSync(path.join(FIXTURES_DIRECTORY, 'linkedin'));
  const entries = Object.fromEntries(fileNames.map((name) => [name, readFixture(`linkedin/${name}`).buffer]));
  return { name: 'Basic_LinkedInDataExport.zip', buffer: Buffer.from(zipSync({ Export: entries })) };
}

export async function chooseImportFiles(page: Page, ...files: PickedFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
}
