import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.ms);
}

/** The height at the bottom of the window that the tab bar or the system's home bar covers. */
export function useBottomInset(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const insets = useSafeAreaInsets();
  return isInTab ? tabBarOffset + sizes.tabBar : insets.bottom;
}
