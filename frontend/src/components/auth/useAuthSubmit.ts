import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { getAuthFailure, type AuthFailure } from '../../data/session/auth';
import { playErrorHaptic } from '../ui/haptics';

export const AUTH_FAILURE_MESSAGES: Record<AuthFailure, string> = {
  'invalid-credentials': 'Wrong e-mail or password',
  'invalid-email': "That e-mail address isn't valid. Check it for typos.",
  'email-in-use': 'This e-mail already has an account. Sign in instead.',
  'weak-password': 'Choose a longer password with letters, numbers and a symbol.',
  'too-many-attempts': 'Too many attempts. Wait a few minutes and try again.',
  'account-disabled': 'This account has been disabled.',
  unreachable: "Can't connect, try again",
  unknown: 'Something went wrong, try again',
};

interface AuthSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  failureMessage: string | null;
}

/** Validates `form` and passes its values to `sendRequest`. A failure leaves the typed values in place. */
export function useAuthSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendRequest: (values: Values) => Promise<void>,
): AuthSubmission {
  const { crashReporter } = useServices();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { isSubmitting } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    try {
      await sendRequest(values);
    } catch (error) {
      const failure = getAuthFailure(error);
      if (failure === 'unknown') crashReporter.reportError(error);
      playErrorHaptic();
      setFailureMessage(AUTH_FAILURE_MESSAGES[failure]);
    }
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setFailureMessage(null);
    void form.handleSubmit(submitValues, playErrorHaptic)();
  }

  return { submitForm, isSubmitting, failureMessage };
}
