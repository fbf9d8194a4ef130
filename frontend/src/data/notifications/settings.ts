import { notificationSettingsSchema, type NotificationSettings } from '@rolelight/domain';
import { useAccount } from '../../contexts/AccountContext';
import { defineDocumentResource } from '../core/resource';
import { useResource } from '../core/useResource';

export const DEFAULT_NOTIFICATION_SETTINGS = notificationSettingsSchema.parse({});

const getSettingsPath = (uid: string): string => `profiles/${uid}/settings/notifications`;

export const notificationSettingsResource = defineDocumentResource({
  key: 'notificationSettings',
  schema: notificationSettingsSchema,
  getPath: getSettingsPath,
});

/** Undefined until the settings have loaded. */
export function useNotificationSettings(): NotificationSettings | undefined {
  const { data: settings } = useResource(notificationSettingsResource);
  return settings === null ? DEFAULT_NOTIFICATION_SETTINGS : settings;
}

export function useSaveNotificationSetting(): (name: keyof NotificationSettings, isEnabled: boolean) => Promise<void> {
  const { uid, queue } = useAccount();
  return (name, isEnabled) =>
    queue.enqueue({
      refusalNotice: { title: "Your notification setting wasn't saved", reason: 'Change it again in Settings.' },
      writes: [{ type: 'merge', path: getSettingsPath(uid), fields: { [name]: isEnabled } }],
    });
}
