import { expect, test, type Locator, type Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/src/processes/directories';
import { listControlViolations } from './listControlViolations';
import { getVisibleText } from './controls';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

// The last variant is the default, so that the test continues in it.
const VARIANTS = [
  { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { viewport: DEFAULT_VIEWPORT, colorScheme: 'dark' },
  { viewport: DEFAULT_VIEWPORT, colorScheme: 'light' },
] as const;

// Lists and charts measure themselves and render again, and nothing signals the end of that.
const LAYOUT_DELAY_MS = 400;

async function writeContactSheet(page: Page, images: Buffer[], outputPath: string) {
  const sheet = await page
    .context()
    .browser()
    ?.newPage({ viewport: { width: 1500, height: 876 } });
  if (!sheet) throw new Error('page has no browser');
  const imageTags = images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  const style = 'display: flex; align-items: start; gap: 16px; margin: 16px; background: gray';
  await sheet.setContent(`<body style="${style}">${imageTags.join('')}</body>`);
  await sheet.screenshot({ path: outputPath });
  await sheet.close();
}

/**
 * Captures the page's current state in light and dark at both sizes. Writes them side by side to
 * `screenshots/<spec name>/<stateName>.png`, and singly to `variants/` beside it.
 * Fails the test for an inaccessible control.
 */
export async function captureScreen(page: Page, stateName: string) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', path.basename(test.info().file, '.spec.ts'));
  const images: Buffer[] = [];
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const fileName = `${stateName}-${viewport.width}-${colorScheme}.png`;
    images.unshift(await page.screenshot({ path: path.join(outputDirectory, 'variants', fileName) }));
    expect.soft(await listControlViolations(page), `controls in ${fileName}`).toEqual([]);
  }
  await writeContactSheet(page, images, path.join(outputDirectory, `${stateName}.png`));
}

export async function captureWhenVisible(page: Page, text: string | RegExp, stateName: string) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, stateName);
}

/** Scrolls `locator` into view first, which also waits for it. */
export async function captureInView(locator: Locator, stateName: string) {
  // What is in view in the smallest variant is in view in the others too.
  await locator.page().setViewportSize(SMALL_VIEWPORT);
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(locator.page(), stateName);
}
