import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import type { CalendarView } from '@domain/calendar/pages';

const VIEW_OPTIONS: readonly { value: CalendarView; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'full', label: 'Full' },
];

type ViewSwitchProps = { view: CalendarView; onChange: (view: CalendarView) => void };

export function ViewSwitch({ view, onChange }: ViewSwitchProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Calendar size" style={styles.group}>
      {VIEW_OPTIONS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === view}
          haptic="selection"
          onPress={() => onChange(value)}
          style={styles.option}
        >
          <Text
            variant="label"
            tone={value === view ? 'accent' : 'muted'}
            style={[styles.label, value === view && styles.selected]}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  group: { flexGrow: 1, flexDirection: 'row' },
  option: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  label: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.accentTint },
}));
