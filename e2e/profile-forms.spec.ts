import { createCandidate } from '../dev/src/fixtures';
import { pressButton } from './support/controls';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

test("shows the whole error of a role's end date after Save on a small phone", async ({ app, page }) => {
  const profile = { experience: [{ startDate: '2019-09-01', endDate: '2023-02-01' }] };
  await app.signIn(await createCandidate({ profile }), '/profile/edit/experience');
  await pressButton(page, /^Software Engineer/);
  await page.getByLabel('End year').fill('2018');
  await page.getByLabel('End year').evaluate((input) => input.scrollIntoView({ block: 'end' }));

  await pressButton(page, 'Save role');

  await expect(page.getByText('End date must be on or after the start date')).toBeInViewport({ ratio: 1 });
});
