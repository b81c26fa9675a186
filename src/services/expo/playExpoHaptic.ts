import * as Haptics from 'expo-haptics';

import type { HapticFeedback } from '../deviceServices';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playExpoHaptic(feedback: HapticFeedback): void {
  const playback =
    feedback === 'selection'
      ? Haptics.selectionAsync()
      : Haptics.notificationAsync(NOTIFICATION_TYPES[feedback]);
  // A device without a vibration motor rejects; the screen gives the same feedback visually.
  playback.catch(() => undefined);
}
