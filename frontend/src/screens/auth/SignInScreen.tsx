import type { ReactElement } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { AuthLink } from '../../components/auth/AuthLink';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { useAuthActions } from '../../data/session/auth';
import type { StackScreenProps } from '../../navigation/types';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { signIn } = useAuthActions();
  return (
    <AuthLayout tagline={'Get matched.\nInterview. Improve.'} title="Welcome back">
      <CredentialsForm
        purpose="signIn"
        onSubmit={signIn}
        onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
      />
      <AuthLink prompt="New here?" label="Create account" onPress={() => navigation.navigate('CreateAccount')} />
    </AuthLayout>
  );
}
