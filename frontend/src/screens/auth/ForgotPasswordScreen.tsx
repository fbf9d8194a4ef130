import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EMAIL_INPUT_PROPS, passwordResetSchema } from '../../components/auth/authForms';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { AuthLink } from '../../components/auth/AuthLink';
import { useAuthSubmit } from '../../components/auth/useAuthSubmit';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { Text } from '../../components/ui/Text';
import { useAuthActions } from '../../data/session/auth';
import type { StackScreenProps } from '../../navigation/types';

const TAGLINE = "Let's get you\nback in.";

export function ForgotPasswordScreen({ navigation, route }: StackScreenProps<'ForgotPassword'>): ReactElement {
  const { sendPasswordReset } = useAuthActions();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    mode: 'onTouched',
    defaultValues: { email: route.params?.email ?? '' },
  });
  const { submitForm, isSubmitting, failureMessage } = useAuthSubmit(form, async ({ email }) => {
    await sendPasswordReset(email);
    setRecipientEmail(email);
  });

  if (recipientEmail) {
    return (
      <AuthLayout tagline={TAGLINE} title="Check your inbox" onBack={navigation.goBack}>
        <Banner
          tone="success"
          icon="mail-outline"
          message={`If ${recipientEmail} has an account, a reset link is on its way.`}
          isAnnounced
        />
        <Text color="textMuted">It can take a few minutes, and may land in your spam folder.</Text>
        <Button label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
        <AuthLink prompt="Nothing arrived?" label="Try again" onPress={() => setRecipientEmail(null)} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout tagline={TAGLINE} title="Reset your password" onBack={navigation.goBack}>
      <Text color="textMuted">
        Enter the e-mail you signed up with, and we will send a link to choose a new password.
      </Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="E-mail"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <Button label="Send reset link" isLoading={isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}
