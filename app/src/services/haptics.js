import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device that cannot vibrate is no reason to fail what the buzz confirms.
const buzz = (type) => () => void notificationAsync(type).catch(() => {});

export const haptics = {
  success: buzz(NotificationFeedbackType.Success),
  warning: buzz(NotificationFeedbackType.Warning),
};
