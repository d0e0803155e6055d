import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// Unlike the calls that iOS uses, this obeys the phone's touch feedback setting. Before Android 11
// it rejects Confirm and Reject, which is no reason to fail the action.
const feel = (kind: AndroidHaptics) => void performAndroidHapticsAsync(kind).catch(() => undefined);

export const haptics = {
  tap: () => feel(AndroidHaptics.Clock_Tick),
  success: () => feel(AndroidHaptics.Confirm),
  error: () => feel(AndroidHaptics.Reject),
};
