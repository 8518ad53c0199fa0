import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticType } from './appServices';

/** These effects exist on every supported Android version and need no VIBRATE permission. */
const ANDROID_EFFECTS: Record<HapticType, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Context_Click,
  warning: Haptics.AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticType, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playDeviceHaptic(type: HapticType): void {
  const effect =
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[type]) : IOS_EFFECTS[type]();
  // A failed haptic must not fail the action that it accompanies.
  effect.catch(() => undefined);
}
