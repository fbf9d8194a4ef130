import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

function playHaptic(feedbackType: NotificationFeedbackType): void {
  // Rejects on a device without a vibration motor. The screen shows the same outcome.
  notificationAsync(feedbackType).catch(() => undefined);
}

export function playSuccessHaptic(): void {
  playHaptic(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  playHaptic(NotificationFeedbackType.Error);
}
