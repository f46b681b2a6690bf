import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  // A device without a vibrator rejects the call, which must not affect the action that it accompanies.
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
