import * as Haptics from 'expo-haptics';

export type HapticsCapability = {
  /** A light tick, for a toggled or selected control. */
  playSelection: () => void;
  playSuccess: () => void;
};

export const nativeHaptics: HapticsCapability = {
  playSelection: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
