import type { Page } from '@playwright/test';
import type { Interview } from '@rolelight/domain';

export function getRoomPath({ id }: Pick<Interview, 'id'>) {
  return `/interviews/${id}/room`;
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}
