import { createCandidate } from '@rolelight/dev/src/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, TextInput } from 'react-native';
import { renderApp } from './support/renderApp';
import { fillFields, pressButton } from './support/userActions';

async function submitCredentials({ email, password }, buttonName) {
  await fillFields({ 'E-mail': email, Password: password });
  await pressButton(buttonName);
}

async function listResetRecipients() {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/demo-rolelight/oobCodes`,
  );
  return (await response.json()).oobCodes.map((code) => code.email);
}

describe('signing in', () => {
  it('ignores the case of the e-mail and the spaces around it', async () => {
    const candidate = await createCandidate();
    await renderApp();

    await submitCredentials({ ...candidate, email: ` ${candidate.email.toUpperCase()} ` }, 'Sign in');

    expect(await screen.findByRole('heading', { name: 'Matched jobs' })).toBeOnTheScreen();
  });

  it('keeps the session across a restart', async () => {
    const app = await renderApp();
    await submitCredentials(await createCandidate(), 'Sign in');
    await screen.findByRole('heading', { name: 'Matched jobs' });

    await app.restart();

    expect(await screen.findByRole('heading', { name: 'Matched jobs' })).toBeOnTheScreen();
  });

  it.each([
    ['a wrong password', { password: 'wrong-password' }],
    ['an unknown account', { email: 'unknown-account@example.com' }],
  ])('shows the same error for %s', async (_description, overrides) => {
    await renderApp();

    await submitCredentials({ ...(await createCandidate()), ...overrides }, 'Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong e-mail or password');
  });

  it('keeps the form when the server is unreachable', async () => {
    const app = await renderApp();
    await app.goOffline();

    await submitCredentials({ email: 'maya@example.com', password: 'typed-password' }, 'Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent("Can't connect, try again");
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('typed-password');
  });

  it('announces a field error', async () => {
    await renderApp();

    await submitCredentials({ email: 'maya@example.com', password: '' }, 'Sign in');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter your password'),
    );
  });

  it('focuses the first invalid field', async () => {
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
    await renderApp();

    await submitCredentials({ email: 'maya', password: '' }, 'Sign in');

    await waitFor(() => expect(focusInput.mock.contexts.at(-1)?.props['aria-label']).toBe('E-mail'));
  });

  it('reveals the password on request', async () => {
    await renderApp();

    await pressButton('Show characters');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('creating an account', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Create account');
    await screen.findByRole('heading', { name: 'Create your account' });
  });

  it('opens the wizard', async () => {
    await submitCredentials({ email: `${randomUUID()}@example.com`, password: '12345678' }, 'Create account');

    expect(await screen.findByText(/Step 1 of 6/)).toBeOnTheScreen();
  });

  it('refuses a password of 7 characters', async () => {
    await submitCredentials({ email: `${randomUUID()}@example.com`, password: '1234567' }, 'Create account');

    expect(await screen.findByRole('alert', { name: 'Use at least 8 characters' })).toBeOnTheScreen();
  });

  it('says when the e-mail already has an account', async () => {
    await submitCredentials(await createCandidate(), 'Create account');

    expect(await screen.findByRole('alert')).toHaveTextContent('This e-mail already has an account. Sign in instead.');
  });
});

describe('resetting the password', () => {
  async function requestPasswordReset(email) {
    await renderApp();
    await fillFields({ 'E-mail': email });
    await pressButton('Forgot password');
    await pressButton('Send reset link');
    await screen.findByRole('heading', { name: 'Check your inbox' });
  }

  it('sends a link to the e-mail typed on the sign-in screen', async () => {
    const { email } = await createCandidate();

    await requestPasswordReset(email);

    expect(await listResetRecipients()).toContain(email);
  });

  it('does not reveal that an account is unknown', async () => {
    await requestPasswordReset('unknown-account@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'If unknown-account@example.com has an account, a reset link is on its way.',
    );
  });
});
