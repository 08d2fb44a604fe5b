import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(console.warn);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(console.warn);
}
