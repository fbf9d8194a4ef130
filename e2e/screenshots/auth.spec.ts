import type { Page } from '@playwright/test';
import { createCandidate } from '../../dev/src/fixtures';
import { captureScreen } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

const LONG_EMAIL = 'maximiliana.featherstonehaugh-cholmondeley@recruitment.example.com';

async function submitCredentials(page: Page, email: string, buttonName: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('typed-password');
  await pressButton(page, buttonName);
}

test.beforeEach(async ({ app, page }) => {
  await app.open('/');
  await expect(page.getByText('Welcome back')).toBeVisible();
});

test('sign in', async ({ app, page }) => {
  await captureScreen(page, 'sign-in');

  await pressButton(page, 'Sign in');
  await expect(page.getByText('Enter your password')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');

  await app.goOffline();
  await submitCredentials(page, LONG_EMAIL, 'Sign in');
  await expect(page.getByText("Can't connect, try again")).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('sign in while the request is pending', async ({ app, page }) => {
  await app.stallTraffic();
  await submitCredentials(page, 'maya@example.com', 'Sign in');
  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await captureScreen(page, 'sign-in-loading');
});

test('create account', async ({ page }) => {
  await pressButton(page, 'Create account');
  await expect(page.getByText('Create your account')).toBeVisible();
  await captureScreen(page, 'create-account');

  await submitCredentials(page, (await createCandidate()).email, 'Create account');
  await expect(page.getByText('This e-mail already has an account')).toBeVisible();
  await captureScreen(page, 'create-account-refused');
});

test('reset password', async ({ page }) => {
  await pressButton(page, 'Forgot password');
  await expect(page.getByText('Reset your password')).toBeVisible();
  await captureScreen(page, 'reset-password');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(LONG_EMAIL);
  await pressButton(page, 'Send reset link');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'reset-password-sent');
});
