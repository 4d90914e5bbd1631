import type { LucideIconData } from '@lucide/icons';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import LibraryBig from '@lucide/icons/icons/library-big';
import Mountain from '@lucide/icons/icons/mountain';
import Settings from '@lucide/icons/icons/settings';
import Sun from '@lucide/icons/icons/sun';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTabBarOffset } from '@/shared/useBottomInset';
import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText, useTheme } from '@/theme/ThemeProvider';
import { sizes } from '@/theme/tokens';
import { MAX_ICON_LABEL_FONT_SCALE } from '@/theme/typography';

// VoiceOver has no tab trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Tab = { routeName: string; label: string; icon: LucideIconData };

const TABS: Tab[] = [
  { routeName: 'index', label: 'Today', icon: Sun },
  { routeName: 'plan', label: 'Plan', icon: Mountain },
  { routeName: 'calendar', label: 'Calendar', icon: CalendarDays },
  { routeName: 'info', label: 'Info', icon: LibraryBig },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const offset = useTabBarOffset();
  const selectedName = state.routes[state.index]?.name;

  return (
    <>
      <LinearGradient
        colors={[applyOpacity(colors.page, 0), colors.page]}
        locations={[0, 0.6]}
        style={[styles.backdrop, { height: offset + sizes.tabBar }]}
      />
      <View role="navigation" style={[styles.container, { bottom: offset }]}>
        <View role="tablist" style={[styles.bar, isLargeText && styles.wideBar]}>
          {TABS.map((tab) => (
            <TabButton
              key={tab.routeName}
              {...tab}
              isSelected={tab.routeName === selectedName}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </>
  );
}

type TabButtonProps = Tab & Pick<BottomTabBarProps, 'navigation'> & { isSelected: boolean };

function TabButton({ routeName, label, icon, isSelected, navigation }: TabButtonProps) {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'muted';

  function openTab() {
    const route = navigation.getState().routes.find(({ name }) => name === routeName);
    const event = navigation.emit({
      type: 'tabPress',
      target: route?.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(routeName, route?.params);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      haptic="selection"
      onPress={openTab}
      style={styles.tab}
    >
      <Icon icon={icon} tone={tone} size={sizes.iconLarge} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_ICON_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  container: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  wideBar: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.xs },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.tabBar,
  },
}));
