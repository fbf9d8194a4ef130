import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SyncBanners } from '../components/sync/SyncBanners';
import { ScreenBannerContext } from '../components/ui/ScreenBannerContext';
import { AccountContext } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { SessionContext } from '../contexts/SessionContext';
import { createSession } from '../data/session/session';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { AccountGate } from './AccountGate';
import { AuthNavigator } from './AuthNavigator';

const SYNC_BANNERS = <SyncBanners />;

/** Chooses between the sign-in flow and the signed-in account. */
export function SessionGate(): ReactElement {
  const services = useServices();
  const session = useMemo(() => createSession(services), [services]);
  useEffect(() => session.start(), [session]);
  const { isRestoring, account } = useStore(session.store);

  if (isRestoring) return <LaunchScreen />;
  if (!account) return <AuthNavigator />;
  return (
    <SessionContext key={account.uid} value={session}>
      <AccountContext value={account}>
        <QueryClientProvider client={account.cache.queryClient}>
          <ScreenBannerContext value={SYNC_BANNERS}>
            <AccountGate />
          </ScreenBannerContext>
        </QueryClientProvider>
      </AccountContext>
    </SessionContext>
  );
}
