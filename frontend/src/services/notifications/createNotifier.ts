import { notificationTargetSchema, type NotificationTarget } from '@rolelight/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTIFICATION_CATEGORY_NAMES } from './categoryNames';
import type { LocalNotification, NotificationPermission, Notifier } from './types';

/** Android 13 shows its permission prompt only once a channel exists. Creating an existing channel has no effect. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(NOTIFICATION_CATEGORY_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

// Android 13 reports `denied` before the first prompt, so only `canAskAgain` separates the two refused states.
function parsePermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const target = notificationTargetSchema.safeParse(response.notification.request.content.data).data;
    if (target) listener(target);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  let channelCreation: Promise<void> | undefined;
  const ensureChannels = (): Promise<void> => (channelCreation ??= createChannels());

  async function submitRequest(
    { id, title, body, target }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await ensureChannels();
    const content = { title, body, data: target, sound: true };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
  }

  // Without a handler, a notification that arrives while the app is open is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureChannels();
      return parsePermission(await Notifications.requestPermissionsAsync());
    },
    present: (notification) => submitRequest(notification, { channelId: notification.category }),
    schedule: (notification, triggerAt) =>
      submitRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: notification.category,
      }),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    cancelScheduled: Notifications.cancelScheduledNotificationAsync,
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
