import ChevronRight from '@lucide/icons/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { Star } from '@/shared/art/sky/Constellations';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { applyOpacity, darkColors, darkVisionColors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';

import { placeLabel, type SkySize } from './placeLabel';

type StarLabelProps = { star: Star; stars: readonly Star[]; skySize: SkySize; onPress: () => void };

export function StarLabel({ star, stars, skySize, onPress }: StarLabelProps) {
  const color = darkVisionColors[star.color];
  const otherStars = stars.filter(({ goal }) => goal.id !== star.goal.id);
  return (
    <View style={[styles.frame, placeLabel(star, otherStars, skySize)]}>
      <Touchable aria-label={`Star: ${star.goal.title}`} onPress={onPress} style={styles.control}>
        <View style={[styles.plate, { borderColor: applyOpacity(color, 0.35) }]}>
          <Text
            variant="quote"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.text}
          >
            {star.goal.title}
          </Text>
          <Icon icon={ChevronRight} size={sizes.iconSmall} color={color} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  control: { maxWidth: '100%', height: sizes.touchTarget, justifyContent: 'center' },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    backgroundColor: applyOpacity(darkColors.page, 0.66),
  },
  text: { flexShrink: 1, paddingHorizontal: spacing.xxs, fontSize: 14, lineHeight: 18 },
});
