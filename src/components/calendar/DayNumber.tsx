import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { GoldFill } from '@/shared/components/GoldFill';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';

import { DAY_NUMBER_SIZES } from './gridMetrics';
import { BreakMark } from '../breaks/BreakMark';

const TRACK_WIDTH = 1;
const RING_WIDTH = 1.25;
const RING_OPACITY = 0.9;

/** The space between a ring and the selection inside it. */
const RING_GAP = 2;

const NUMBER_TONES = {
  selected: 'onGold',
  today: 'accent',
  outside: 'muted',
  plain: 'text',
} as const;
const NUMBER_TEXT_VARIANTS = { regular: 'numeral', small: 'label' } as const;

export type DayNumberVariant = keyof typeof NUMBER_TONES;

type DayNumberProps = {
  day: number;
  variant: DayNumberVariant;
  size: keyof typeof DAY_NUMBER_SIZES;
  ringProgress: number | null;
  isBreak: boolean;
};

/** A month has up to 42 rings, so the track is this view's border and only the arc is SVG. */
export function DayNumber({ day, variant, size, ringProgress, isBreak }: DayNumberProps) {
  const { colors, opacity } = useTheme();
  const styles = useStyles();
  const hasRing = ringProgress !== null;
  const diameter = DAY_NUMBER_SIZES[size];
  const circumference = Math.PI * (diameter - RING_WIDTH);
  return (
    <View
      style={[
        styles.circle,
        styles[size],
        hasRing && styles.track,
        variant === 'today' && styles.today,
      ]}
    >
      {isBreak && <BreakMark />}
      {hasRing && ringProgress > 0 && (
        <Svg width={diameter} height={diameter} style={styles.arc}>
          <Circle
            cx={diameter / 2}
            cy={diameter / 2}
            r={(diameter - RING_WIDTH) / 2}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={variant === 'outside' ? opacity.disabled : RING_OPACITY}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[circumference * ringProgress, circumference * (1 - ringProgress)]}
            strokeDashoffset={circumference / 4}
          />
        </Svg>
      )}
      {variant === 'selected' && (
        <View style={[styles.selection, hasRing && styles.insideRing]}>
          <GoldFill />
        </View>
      )}
      <Text
        variant={NUMBER_TEXT_VARIANTS[size]}
        tone={NUMBER_TONES[variant]}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {day}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: TRACK_WIDTH,
    borderColor: 'transparent',
  },
  regular: { width: DAY_NUMBER_SIZES.regular, height: DAY_NUMBER_SIZES.regular },
  small: { width: DAY_NUMBER_SIZES.small, height: DAY_NUMBER_SIZES.small },
  track: { borderColor: colors.track },
  today: { backgroundColor: colors.accentTint },
  arc: { position: 'absolute', top: -TRACK_WIDTH, left: -TRACK_WIDTH },
  selection: {
    position: 'absolute',
    inset: -TRACK_WIDTH,
    borderRadius: radius.pill,
    boxShadow: shadows.glow,
  },
  insideRing: { inset: RING_GAP },
}));
