import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

const STRIPE_OPACITY = 0.24;

type BreakPatternProps = { id: string; pitch?: number; opacity?: number };

/** Defines the diagonal stripes of a break for `fill="url(#id)"` within an `Svg`. */
export function BreakPattern({ id, pitch = 8, opacity = STRIPE_OPACITY }: BreakPatternProps) {
  const { colors } = useTheme();
  const half = pitch / 2;
  return (
    <Defs>
      <Pattern id={id} width={pitch} height={pitch} patternUnits="userSpaceOnUse">
        <Path
          d={`M0 0H${half}L0 ${half}ZM${pitch} 0V${half}L${half} ${pitch}H0Z`}
          fill={colors.muted}
          fillOpacity={opacity}
        />
      </Pattern>
    </Defs>
  );
}

type BreakMarkProps = { style?: StyleProp<ViewStyle> };

/** Stripes that fill the parent, behind its later children. The parent's label names the break. */
export function BreakMark({ style }: BreakMarkProps) {
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.mark, style]}>
      <Svg width="100%" height="100%">
        <BreakPattern id={patternId} />
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { overflow: 'hidden', borderRadius: radius.pill, pointerEvents: 'none' },
});
