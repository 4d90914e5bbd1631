import { View } from 'react-native';

import { GoldFill } from '@/shared/components/GoldFill';
import { Ring } from '@/shared/components/Ring';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';

import { DAY_NUMBER_SIZES, MAX_GRID_FONT_SCALE } from './gridMetrics';

const TONES = { selected: 'onGold', today: 'accent', outside: 'muted', plain: 'text' } as const;
const RING_WIDTH = 1.75;

export type DayNumberVariant = keyof typeof TONES;

type DayNumberProps = {
  day: number;
  variant: DayNumberVariant;
  size: keyof typeof DAY_NUMBER_SIZES;
  ringProgress: number | null;
};

export function DayNumber({ day, variant, size, ringProgress }: DayNumberProps) {
  const styles = useStyles();
  const hasRing = ringProgress !== null;
  return (
    <View style={[styles.circle, styles[size], variant === 'today' && styles.today]}>
      {hasRing && (
        <View style={[styles.layer, variant === 'outside' ? styles.faintRing : styles.ring]}>
          <Ring progress={ringProgress} size={DAY_NUMBER_SIZES[size]} strokeWidth={RING_WIDTH} />
        </View>
      )}
      {variant === 'selected' && (
        <View style={[styles.layer, styles.selection, hasRing && styles.insideRing]}>
          <GoldFill />
        </View>
      )}
      <Text
        variant={size === 'small' ? 'label' : 'numeral'}
        tone={TONES[variant]}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {day}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, opacity, radius, shadows }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  regular: { width: DAY_NUMBER_SIZES.regular, height: DAY_NUMBER_SIZES.regular },
  small: { width: DAY_NUMBER_SIZES.small, height: DAY_NUMBER_SIZES.small },
  today: { backgroundColor: colors.accentTint },
  layer: { position: 'absolute', inset: 0 },
  ring: { opacity: 0.8 },
  faintRing: { opacity: opacity.disabled },
  selection: { borderRadius: radius.pill, boxShadow: shadows.glow },
  insideRing: { inset: RING_WIDTH + 1.25 },
}));
