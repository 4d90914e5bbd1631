import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';

import { GoldFill } from '../GoldFill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_TEXT_SCALE = 1.4;
const DOT_SIZE = 4;

export type PickerCellProps = {
  text: string;
  /** The accessible name, where `text` is abbreviated. */
  label?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Outlines today, this month or this year. */
  isCurrent?: boolean;
  /** One dot under the text for each. `label` must say what they stand for. */
  dotTones?: readonly Tone[];
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function PickerCell({
  text,
  label,
  role = 'radio',
  isSelected,
  isCurrent = false,
  dotTones = [],
  style,
  ...props
}: PickerCellProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      style={[styles.cell, isCurrent && !isSelected && styles.current, style]}
      {...props}
    >
      {isSelected && <GoldFill />}
      <Text
        variant="numeral"
        tone={isSelected ? 'onGold' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {text}
      </Text>
      {dotTones.length > 0 && (
        <View style={styles.dots}>
          {dotTones.map((tone, index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: colors[isSelected ? 'onGold' : tone] }]}
            />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  dots: {
    position: 'absolute',
    bottom: spacing.xs + spacing.xxs,
    flexDirection: 'row',
    gap: spacing.xxs,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  current: { borderWidth: 1, borderColor: colors.accent },
}));
