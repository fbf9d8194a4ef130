import type { ReactElement } from 'react';
import { useEditQueueState } from '../../data/queue/useEditQueue';
import { Banner } from '../ui/Banner';
import { OfflineBanner } from './OfflineBanner';
import { RefusalBanner } from './RefusalBanner';

/** Shown under the header of every signed-in screen. */
export function SyncBanners(): ReactElement {
  const hasUnstoredEdits = useEditQueueState(
    ({ isPersisted, pendingEdits }) => !isPersisted && pendingEdits.length > 0,
  );
  return (
    <>
      <OfflineBanner />
      {hasUnstoredEdits && (
        <Banner
          variant="strip"
          tone="danger"
          message="Your phone's storage is full. Keep Rolelight open until your changes are sent."
        />
      )}
      <RefusalBanner />
    </>
  );
}
