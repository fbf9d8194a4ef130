import { test, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { findExecutable } from '../../dev/src/processes/prerequisites';

/** Returns the path of a new portrait MP4 file. It is VP9, because not every Chromium build decodes H.264. */
export function createClip(durationSec: number) {
  const outputPath = test.info().outputPath(`clip-${durationSec}s.mp4`);
  const input = ['-f', 'lavfi', '-i', `testsrc2=duration=${durationSec}:size=180x320:rate=5`];
  const encoding = ['-c:v', 'libvpx-vp9', '-deadline', 'realtime', '-cpu-used', '8', '-b:v', '200k'];
  execFileSync(findExecutable(['ffmpeg'], 'ffmpeg'), ['-loglevel', 'error', '-y', ...input, ...encoding, outputPath]);
  return outputPath;
}

export async function chooseClip(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(filePath);
}

export async function startUpload(page: Page, durationSec: number) {
  await chooseClip(page, createClip(durationSec));
  await page.getByRole('button', { name: 'Use this video' }).click();
}

export function getStatusTag(page: Page, label: 'Processing' | 'Uploading' | 'Failed' | 'Ready') {
  return page.getByText(label, { exact: true });
}
