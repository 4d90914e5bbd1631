import Check from '@lucide/icons/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import { Ring } from './Ring';
import { SpringView } from './SpringView';
import { Touchable } from './Touchable';

const ROUND_SIZE = 28;
const SQUARE_SIZE = 24;
const CHECK_SIZE = 16;

type CheckboxProps = {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  shape?: 'round' | 'square';
  /** The color of the outline and of the fill. */
  color?: string;
  /** 0–1. A round checkbox draws a value above zero as an arc while it is unchecked. */
  progress?: number;
  disabled?: boolean;
};

export function Checkbox({
  label,
  isChecked,
  onChange,
  shape = 'square',
  color,
  progress = 0,
  disabled,
}: CheckboxProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  // Animation nodes are created only after a press, which keeps long lists cheap to mount.
  const [wasPressed, setWasPressed] = useState(false);
  const CheckedBox = wasPressed ? SpringView : View;
  const fillColor = color ?? colors.accent;
  const borderColor = color ?? (shape === 'round' ? colors.accent : colors.muted);

  const uncheckedBox =
    progress > 0 ? (
      <Ring progress={progress} size={ROUND_SIZE} color={fillColor} />
    ) : (
      <View style={[styles[shape], styles.unchecked, { borderColor }]} />
    );

  function handlePress() {
    setWasPressed(true);
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      haptic="impact"
      onPress={handlePress}
      style={styles.target}
    >
      {isChecked ? (
        <CheckedBox
          style={[
            styles[shape],
            styles.checked,
            { backgroundColor: fillColor, boxShadow: `0 0 8px ${applyOpacity(fillColor, 0.4)}` },
          ]}
        >
          <Icon icon={Check} tone="onFill" size={CHECK_SIZE} strokeWidth={3} />
        </CheckedBox>
      ) : (
        uncheckedBox
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, sizes }) => ({
  // The negative margin lays the control out at its visible width.
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: (ROUND_SIZE - sizes.touchTarget) / 2,
    borderRadius: radius.field,
  },
  round: { width: ROUND_SIZE, height: ROUND_SIZE, borderRadius: radius.pill },
  square: { width: SQUARE_SIZE, height: SQUARE_SIZE, borderRadius: radius.small },
  checked: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  unchecked: { borderWidth: 1.5, pointerEvents: 'none' },
}));
