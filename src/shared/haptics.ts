import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type HapticKind = keyof typeof HAPTIC_PLAYERS;

/** Browsers are skipped: their Vibration API is too coarse for tap feedback. */
export function playHaptic(kind: HapticKind): void {
  if (Platform.OS !== 'web') void HAPTIC_PLAYERS[kind]();
}
