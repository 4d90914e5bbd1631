import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Unlike the functions above, these follow Android's touch feedback setting. */
const ANDROID_EFFECTS = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Long_Press,
};

export type HapticKind = keyof typeof IOS_PLAYERS;

export function playHaptic(kind: HapticKind): void {
  if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[kind]);
  if (Platform.OS === 'ios') void IOS_PLAYERS[kind]();
}
