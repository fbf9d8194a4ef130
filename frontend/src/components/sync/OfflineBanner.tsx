import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOffline, useLastSyncTime } from '../../data/core/useConnection';
import { usePendingEditCount } from '../../data/queue/useEditQueue';
import { formatDate, formatTime } from '../../formatting/dates';
import { formatCount } from '../../formatting/text';
import { Banner } from '../ui/Banner';

function formatSyncTime(syncTime: number, now: number): string {
  const date = formatDate(syncTime, now);
  return date === formatDate(now, now) ? formatTime(syncTime) : `${date}, ${formatTime(syncTime)}`;
}

export function OfflineBanner(): ReactElement | null {
  const { getCurrentTime } = useServices();
  const isOffline = useIsOffline();
  const lastSyncTime = useLastSyncTime();
  const pendingEditCount = usePendingEditCount();
  if (!isOffline) return null;

  const parts = ['Offline'];
  if (lastSyncTime !== null) parts.push(`Updated ${formatSyncTime(lastSyncTime, getCurrentTime())}`);
  if (pendingEditCount > 0) parts.push(`${formatCount(pendingEditCount, 'change')} waiting`);
  return <Banner variant="strip" tone="warning" icon="cloud-offline-outline" message={parts.join(' · ')} />;
}
