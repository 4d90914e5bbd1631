import Check from '@lucide/icons/icons/check';
import { useRef } from 'react';
import { View } from 'react-native';

import { useGoalColor } from '@/hooks/goals/useGoalColor';
import type { CheckedDates } from '@/hooks/today/useResumeForm';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { Touchable } from '@/shared/components/Touchable';
import { formatLongDate, formatWeekdayName } from '@/shared/format';
import { useColumnStyle } from '@/shared/useColumnStyle';
import { createStyles } from '@/theme/createStyles';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { weekColumnStyles } from '@/theme/weekColumns';
import { getDayOfMonth, getWeekday, type DateRange, type LocalDate } from '@domain/dates/localDate';
import { listCheckableDates } from '@domain/followThrough/resume';
import type { Routine } from '@domain/records/types';
import type { RoutineLog } from '@domain/routines/routineLog';

const MIN_TITLE_WIDTH = 140;

type AbsenceChecksSheetProps = {
  logs: readonly RoutineLog[];
  absence: DateRange;
  value: CheckedDates;
  onChange: (value: CheckedDates) => void;
  onClose: () => void;
};

/** Collects the days of `absence` on which each routine was done. It writes nothing itself. */
export function AbsenceChecksSheet({
  logs,
  absence,
  value,
  onChange,
  onClose,
}: AbsenceChecksSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet
      ref={sheetRef}
      title="Tick what you did"
      footer={<Button label="Done" onPress={() => sheetRef.current?.close()} />}
      onClose={onClose}
    >
      {logs.map((log) => (
        <RoutineDates
          key={log.routine.id}
          routine={log.routine}
          dates={listCheckableDates(log, absence)}
          value={value[log.routine.id] ?? []}
          onChange={(dates) => onChange({ ...value, [log.routine.id]: dates })}
        />
      ))}
    </Sheet>
  );
}

type RoutineDatesProps = {
  routine: Routine;
  dates: readonly LocalDate[];
  value: readonly LocalDate[];
  onChange: (dates: readonly LocalDate[]) => void;
};

function RoutineDates({ routine, dates, value, onChange }: RoutineDatesProps) {
  const styles = useStyles();
  const color = useGoalColor(routine.goal_id);
  const titleStyle = useColumnStyle(MIN_TITLE_WIDTH);
  const isAllChecked = dates.every((date) => value.includes(date));
  const toggleAllLabel = isAllChecked ? 'Clear' : 'Tick all';

  function renderDate(date: LocalDate) {
    const isChecked = value.includes(date);
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={`${routine.title}, ${formatLongDate(date)}`}
        aria-checked={isChecked}
        haptic="selection"
        onPress={() =>
          onChange(isChecked ? value.filter((other) => other !== date) : [...value, date])
        }
        style={styles.date}
      >
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {formatWeekdayName(getWeekday(date), 'short')}
        </Text>
        <View
          style={[styles.ring, { borderColor: color }, isChecked && { backgroundColor: color }]}
        >
          {isChecked ? (
            <Icon icon={Check} tone="onFill" strokeWidth={2.5} />
          ) : (
            <Text variant="numeral" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
              {getDayOfMonth(date)}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="rowTitle" headingLevel={3} style={titleStyle}>
          {routine.title}
        </Text>
        <TextButton
          label={toggleAllLabel}
          aria-label={`${toggleAllLabel}: ${routine.title}`}
          size="small"
          onPress={() => onChange(isAllChecked ? [] : dates)}
        />
      </View>
      <View style={[weekColumnStyles.row, styles.dates]}>{dates.map(renderDate)}</View>
    </View>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.ms },
  dates: { flexDirection: 'row', flexWrap: 'wrap' },
  date: {
    width: '14.28%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
  },
  ring: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
}));
