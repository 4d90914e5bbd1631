import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { BackButton } from './BackButton';
import { Text } from './Text';
import { useContentWidth } from '../useContentWidth';

/** A centered title has only the room between two buttons. */
const MAX_CENTERED_FONT_SCALE = 1.15;

/** The mean width of a character in the `title` variant. */
const CHARACTER_WIDTH = 12;

/** True if `title` needs more than two lines between the buttons. It then takes three small ones. */
function useIsLongTitle(title: ReactNode): boolean {
  const lineWidth = useContentWidth() - 2 * (sizes.touchTarget + spacing.sm);
  return typeof title === 'string' && title.length * CHARACTER_WIDTH > 2 * lineWidth;
}

type TitleBarProps = {
  title: ReactNode;
  subtitle?: string;
  /** For vision colors. */
  subtitleColor?: string;
  /** `large` heads a tab. `centered` heads a pushed screen and has a Back button. */
  variant?: 'large' | 'centered';
  /** Where Back leads when there is no history. */
  fallbackHref?: Href;
  /** Replaces the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TitleBar({
  title,
  subtitle,
  subtitleColor,
  variant = 'centered',
  fallbackHref,
  leading,
  trailing,
}: TitleBarProps) {
  const isLarge = variant === 'large';
  const isLong = useIsLongTitle(title);
  const centeredVariant = isLong ? 'numeral' : 'title';
  const maxFontScale = isLarge ? MAX_BAR_FONT_SCALE : MAX_CENTERED_FONT_SCALE;
  // Large text also needs the room that centering leaves empty opposite the Back button.
  const isCentered = !useIsLargeText() && !isLarge;
  const align = isCentered ? 'center' : undefined;
  return (
    <View style={styles.bar}>
      {!isLarge && (leading ?? <BackButton fallbackHref={fallbackHref} />)}
      <View style={styles.text}>
        <Text
          variant={isLarge ? 'display' : centeredVariant}
          align={align}
          headingLevel={1}
          numberOfLines={isLong ? 3 : 2}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant={isLarge ? 'subtitle' : 'detail'}
            tone={isLarge ? 'accent' : 'secondary'}
            color={subtitleColor}
            align={align}
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {isCentered || trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.ms,
  },
  text: { flex: 1 },
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
