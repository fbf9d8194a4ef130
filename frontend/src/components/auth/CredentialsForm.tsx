import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { createAccountSchema, EMAIL_INPUT_PROPS, PASSWORD_MIN_LENGTH, signInSchema } from './authForms';
import { useAuthSubmit } from './useAuthSubmit';

const OPTIONS_BY_PURPOSE = {
  signIn: { schema: signInSchema, submitLabel: 'Sign in', passwordProps: { autoComplete: 'current-password' } },
  createAccount: {
    schema: createAccountSchema,
    submitLabel: 'Create account',
    passwordProps: { autoComplete: 'new-password', hint: `At least ${PASSWORD_MIN_LENGTH} characters` },
  },
} as const;

interface CredentialsFormProps {
  purpose: keyof typeof OPTIONS_BY_PURPOSE;
  onSubmit: (email: string, password: string) => Promise<void>;
  onForgotPassword?: (email: string) => void;
}

export function CredentialsForm({ purpose, onSubmit, onForgotPassword }: CredentialsFormProps): ReactElement {
  const { schema, submitLabel, passwordProps } = OPTIONS_BY_PURPOSE[purpose];
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting, failureMessage } = useAuthSubmit(form, ({ email, password }) =>
    onSubmit(email, password),
  );
  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="E-mail"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...passwordProps}
        control={form.control}
        name="password"
        label="Password"
        labelAction={
          onForgotPassword && { label: 'Forgot password', onPress: () => onForgotPassword(form.getValues('email')) }
        }
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} style={{ marginTop: spacing.sm }} />
    </>
  );
}
