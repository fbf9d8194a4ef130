import { createDemoCandidate } from '../../dev/src/seed';
import { captureScreen } from '../support/captureScreen';
import { runEmployerServer } from '../support/employerServer';
import { expect, test } from '../support/test';

runEmployerServer();

test('dev panel', async ({ app, page }) => {
  await app.signIn(await createDemoCandidate(), '/', { devPanel: 'visible' });
  await expect(page.getByTestId('job-card').first()).toBeVisible();
  await captureScreen(page, 'handle');

  await page.getByRole('button', { name: 'Open dev panel' }).click();
  await expect(page.getByRole('button', { name: 'Propose times' })).toBeVisible();
  await captureScreen(page, 'sheet');
});
