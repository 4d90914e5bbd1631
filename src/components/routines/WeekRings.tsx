import Check from '@lucide/icons/icons/check';
import { StyleSheet, View } from 'react-native';

import { BreakMark } from '@/components/breaks/BreakMark';
import { useSetCheck } from '@/hooks/routines/useSetCheck';
import { useToday } from '@/shared/clock';
import { Icon } from '@/shared/components/Icon';
import { Ring } from '@/shared/components/Ring';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatLongDate, formatWeekdayName } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { getDayOfMonth, getWeekday } from '@domain/dates/localDate';
import type { Routine } from '@domain/records/types';
import type { RoutineDay } from '@domain/routines/routineDays';

import { DAY_MARKS } from './WeekDots';

const RING_SIZE = 32;
const CHECK_SIZE = 16;

type WeekRingsProps = { routine: Routine; days: readonly RoutineDay[]; color: string };

/** One checkbox for each day of a routine's week. */
export function WeekRings({ routine, days, color }: WeekRingsProps) {
  const styles = useStyles();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const setCheck = useSetCheck();
  const ringStyles = {
    checked: { borderColor: color, backgroundColor: color },
    open: { borderColor: color },
    off: styles.off,
    break: styles.borderless,
  };

  return (
    <View style={styles.week}>
      {days.map(({ date, status, canCheck, amountShare }) => (
        <Touchable
          key={getWeekday(date)}
          role="checkbox"
          aria-label={`${routine.title}, ${formatLongDate(date, today)}${status === 'break' ? ', on a break' : ''}`}
          aria-checked={status === 'checked'}
          disabled={!canCheck}
          haptic="impact"
          onPress={() => setCheck(routine.id, date, status !== 'checked')}
          style={styles.day}
        >
          <Text
            variant="caption"
            tone={date === today ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {date === today && !isLargeText
              ? 'Today'
              : formatWeekdayName(getWeekday(date), 'short')}
          </Text>
          <View
            style={[
              styles.ring,
              ringStyles[DAY_MARKS[status]],
              amountShare > 0 && styles.borderless,
            ]}
          >
            {status === 'break' && <BreakMark />}
            {status !== 'checked' && amountShare > 0 && (
              <View style={StyleSheet.absoluteFill}>
                <Ring size={RING_SIZE} strokeWidth={2} progress={amountShare} color={color} />
              </View>
            )}
            {status === 'checked' ? (
              <Icon icon={Check} tone="onFill" size={CHECK_SIZE} strokeWidth={3} />
            ) : (
              <Text
                variant="detail"
                tone={DAY_MARKS[status] === 'off' ? 'muted' : 'text'}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              >
                {getDayOfMonth(date)}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  week: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.ms,
  },
  day: {
    flex: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.field,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  borderless: { borderWidth: 0 },
  off: { borderStyle: 'dashed', borderColor: colors.controlBorder },
}));
