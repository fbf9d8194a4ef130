import type { ReactElement } from 'react';
import { IntroVideoProvider } from '../components/introVideo/IntroVideoProvider';
import { useHasDeletionStarted } from '../data/accountDeletion';
import { useProfile } from '../data/profile';
import { useQueryLifecycle } from '../data/session/useQueryLifecycle';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { ProfileUnavailableScreen } from '../screens/launch/ProfileUnavailableScreen';
import { FinishDeletionScreen } from '../screens/settings/FinishDeletionScreen';
import { AccountNavigator } from './AccountNavigator';

/** Chooses the signed-in flow. The wizard opens only on a known profile state, never on a failed read. */
export function AccountGate(): ReactElement {
  useQueryLifecycle();
  const hasDeletionStarted = useHasDeletionStarted();
  const { data: profile, isError, refetch } = useProfile();

  if (hasDeletionStarted) return <FinishDeletionScreen />;
  if (profile !== undefined) {
    return (
      <IntroVideoProvider>
        <AccountNavigator isSetupFinished={profile?.setupStep === null} />
      </IntroVideoProvider>
    );
  }
  return isError ? <ProfileUnavailableScreen onRetry={refetch} /> : <LaunchScreen message="Loading your profile…" />;
}
