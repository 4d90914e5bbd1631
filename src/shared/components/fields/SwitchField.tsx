import { useId } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldProps } from './FieldFrame';
import { SwitchIndicator } from './SwitchIndicator';

type SwitchFieldProps = FieldProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the control. */
export function SwitchField({
  label,
  hint,
  error,
  style,
  value,
  onChange,
  disabled,
}: SwitchFieldProps) {
  const styles = useStyles();
  const messageId = useId();
  const message = error ?? hint;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-describedby={message && messageId}
      accessibilityHint={message}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <Text variant="rowTitle">{label}</Text>
        {message !== undefined && (
          <Text id={messageId} variant="detail" tone={error ? 'danger' : 'secondary'}>
            {message}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <SwitchIndicator isOn={value} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    borderRadius: radius.small,
    outlineOffset: -2,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
}));
