import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { useIsOffline } from '../core/useConnection';
import { subscribeToBackgroundCheckStart } from '../notifications/backgroundCheckEvents';

/** Tells TanStack Query about connectivity and foregrounding; by itself it listens only to browser events. */
export function useQueryLifecycle(): void {
  const { cache, connection } = useAccount();
  const isOffline = useIsOffline();

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active' && isOffline) void connection.restart();
    });
    return () => subscription.remove();
  }, [connection, isOffline]);

  // A background check wakes the suspended app, whose listeners would reconnect and read the whole account again.
  useEffect(
    () =>
      subscribeToBackgroundCheckStart(() => {
        if (!focusManager.isFocused()) cache.pauseListeners();
      }),
    [cache],
  );
}
