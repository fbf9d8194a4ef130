import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useNotificationPermission } from '../../data/notifications/permission';
import { Banner } from '../ui/Banner';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off on this phone"
      message="You won't get interview reminders or hear when a company replies."
      action={
        permission === 'blocked'
          ? { label: 'Open settings', onPress: openSystemSettings }
          : { label: 'Turn on notifications', onPress: requestPermission }
      }
    />
  );
}
