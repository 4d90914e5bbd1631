import type { LucideIconData } from '@lucide/icons';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

type SegmentedSettingProps<Value> = {
  label: string;
  icon: LucideIconData;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedSetting<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: SegmentedSettingProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.setting}>
      <View style={styles.heading}>
        <Icon icon={icon} />
        <Text variant="rowTitle" style={styles.label}>
          {label}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                tone={isSelected ? 'accent' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  setting: { gap: spacing.ms, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  label: { flex: 1 },
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    boxShadow: `inset 0 0 0 1px ${colors.divider}`,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
