import { useState, type ReactElement } from 'react';
import { SignOutSheet } from '../../components/sync/SignOutSheet';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { useIsOffline } from '../../data/core/useConnection';

/** Shown when the profile can be read neither from the server nor from the device. */
export function ProfileUnavailableScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const isOffline = useIsOffline();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <Screen title="Rolelight">
      <ErrorState
        kind={isOffline ? 'offline' : 'error'}
        title="Couldn't load your profile"
        onRetry={() => onRetry()}
        secondaryAction={{ label: 'Sign out', onPress: () => setIsSignOutVisible(true) }}
      />
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
