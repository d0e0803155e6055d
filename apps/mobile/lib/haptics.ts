import * as Haptics from 'expo-haptics';

// A phone without a motor rejects the call, which is no reason to fail the action.
const feel = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  tap: () => feel(Haptics.selectionAsync()),
  success: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
