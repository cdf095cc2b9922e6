import * as Haptics from "expo-haptics";

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impactLight: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  impactMedium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticName = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(name: HapticName): void {
  // A device without a vibration motor rejects the call.
  HAPTIC_EFFECTS[name]().catch(() => undefined);
}
