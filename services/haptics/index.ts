import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** A device without a motor rejects, which changes nothing about the dose. */
export const successHaptic = (): void => {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
};
