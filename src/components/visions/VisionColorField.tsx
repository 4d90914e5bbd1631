import Check from '@lucide/icons/icons/check';
import { View } from 'react-native';

import { FieldFrame } from '@/shared/components/fields/FieldFrame';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { darkVisionColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { VISION_COLORS, type VisionColor } from '@domain/records/constants';

const COLOR_LABELS: Record<VisionColor, string> = {
  gold: 'Gold',
  violet: 'Violet',
  rose: 'Rose',
  teal: 'Teal',
  sky: 'Sky',
  ember: 'Ember',
};

type VisionColorFieldProps = { value: VisionColor; onChange: (value: VisionColor) => void };

export function VisionColorField({ value, onChange }: VisionColorFieldProps) {
  const { visionColors } = useTheme();
  const styles = useStyles();
  return (
    <FieldFrame label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.options}>
        {VISION_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_LABELS[color]}
            aria-checked={color === value}
            haptic="selection"
            onPress={() => onChange(color)}
            style={[styles.option, color === value && { borderColor: visionColors[color] }]}
          >
            <View style={[styles.swatch, { backgroundColor: darkVisionColors[color] }]}>
              {color === value && <Icon icon={Check} tone="onGold" strokeWidth={2.25} />}
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  options: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
