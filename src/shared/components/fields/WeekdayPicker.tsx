import { use } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { weekColumnStyles } from '@/theme/weekColumns';
import { listWeekdays, type Weekday } from '@domain/dates/localDate';

import { formatWeekdayName } from '../../format';
import { WeekStartContext } from '../../WeekStartContext';
import { GoldFill } from '../GoldFill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

const CIRCLE_SIZE = 40;

type WeekdayPickerProps = FieldProps & {
  value: readonly Weekday[] | null | undefined;
  /** Receives the weekdays in ascending order. */
  onChange: (value: Weekday[]) => void;
};

export function WeekdayPicker({ value, onChange, ...field }: WeekdayPickerProps) {
  const styles = useStyles();
  const weekStart = use(WeekStartContext);
  const selected = value ?? [];

  function toggleWeekday(weekday: Weekday) {
    const others = selected.filter((other) => other !== weekday);
    onChange(
      selected.includes(weekday)
        ? others
        : [...others, weekday].sort((left, right) => left - right),
    );
  }

  return (
    <FieldFrame {...field}>
      <View role="group" aria-label={field.label} style={[weekColumnStyles.row, styles.row]}>
        {listWeekdays(weekStart).map((weekday) => {
          const isSelected = selected.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekdayName(weekday)}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.circle, !isSelected && styles.unselected]}>
                {isSelected && <GoldFill />}
                <Text
                  variant="rowTitle"
                  tone={isSelected ? 'onGold' : 'secondary'}
                  maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                >
                  {formatWeekdayName(weekday, 'narrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  row: { flexDirection: 'row' },
  target: {
    flex: 1,
    maxWidth: sizes.button,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  unselected: { borderWidth: 1, borderColor: colors.controlBorder },
}));
