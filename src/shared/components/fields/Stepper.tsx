import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../format';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';
import { useChangeAnnouncement } from '../../announcements';

type StepperProps = FieldProps & {
  value: number | null | undefined;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  formatValue?: (value: number) => string;
};

export function Stepper({
  value,
  onChange,
  min = 1,
  max,
  formatValue = formatNumber,
  ...field
}: StepperProps) {
  const fieldStyles = useFieldStyles();
  const count = value ?? min;
  useChangeAnnouncement(formatValue(count));

  return (
    <FieldFrame {...field}>
      <View
        role="group"
        aria-label={field.label}
        style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalid]}
      >
        <IconButton
          icon={Minus}
          label="Decrease"
          variant="plain"
          tone="accent"
          haptic="selection"
          disabled={count <= min}
          onPress={() => onChange(Math.min(count - 1, max))}
        />
        <Text aria-live="polite" align="center" style={styles.value}>
          {formatValue(count)}
        </Text>
        <IconButton
          icon={Plus}
          label="Increase"
          variant="plain"
          tone="accent"
          haptic="selection"
          disabled={count >= max}
          onPress={() => onChange(Math.max(count + 1, min))}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
