import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic(): void {
  // On Android, `selectionAsync` drives the vibrator even when the user has turned touch feedback off.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync();
  feedback.catch(console.warn);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(console.warn);
}
