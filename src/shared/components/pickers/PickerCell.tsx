import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { GoldFill } from '../GoldFill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_TEXT_SCALE = 1.4;

type PickerCellProps = {
  text: string;
  /** The accessible name, where `text` is abbreviated. */
  label?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Outlines today, this month or this year. */
  isCurrent?: boolean;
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
  style,
  ...props
}: PickerCellProps) {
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
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  current: { borderWidth: 1, borderColor: colors.accent },
}));
