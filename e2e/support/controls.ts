import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Screens below the top one stay in the document, so their text is filtered out. */
export function getVisibleText(page: Page, text: string | RegExp, options: { exact?: boolean } = {}) {
  return page.getByText(text, options).filter({ visible: true }).last();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
