import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { AuthLink } from '../../components/auth/AuthLink';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { Banner } from '../../components/ui/Banner';
import { useServices } from '../../contexts/ServicesContext';
import { useAuthActions } from '../../data/session/auth';
import type { StackScreenProps } from '../../navigation/types';

export function CreateAccountScreen({ navigation }: StackScreenProps<'CreateAccount'>): ReactElement {
  const { createAccount } = useAuthActions();
  const { appInfo, crashReporter } = useServices();

  function openPrivacyPolicy(): void {
    Linking.openURL(appInfo.privacyPolicyUrl).catch(crashReporter.reportError);
  }

  return (
    <AuthLayout tagline={'Your next role\nstarts here.'} title="Create your account" onBack={navigation.goBack}>
      <CredentialsForm purpose="createAccount" onSubmit={createAccount} />
      <AuthLink prompt="Already have an account?" label="Sign in" onPress={() => navigation.popTo('SignIn')} />
      <Banner
        tone="accent"
        icon="lock-closed-outline"
        title="Your search stays private"
        message="A company sees your profile only after you tap Interested on one of its jobs."
        action={{ label: 'Privacy policy', onPress: openPrivacyPolicy }}
      />
    </AuthLayout>
  );
}
