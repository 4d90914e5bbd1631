import Calendar from '@lucide/icons/icons/calendar';
import Clock from '@lucide/icons/icons/clock';
import MapPin from '@lucide/icons/icons/map-pin';
import Repeat from '@lucide/icons/icons/repeat';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import Target from '@lucide/icons/icons/target';
import { StyleSheet } from 'react-native';

import { selectActiveGoals } from '@/db/selectors/goals';
import type { EventQuickAddState } from '@/hooks/events/useEventQuickAdd';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { DateSheet } from '@/shared/components/pickers/DateSheet';
import { TimeSheet } from '@/shared/components/pickers/TimeSheet';
import { Text } from '@/shared/components/Text';
import { formatDateRange, formatRelativeDay, formatShortDate } from '@/shared/format';
import { setGoal, type EventFields } from '@domain/events/eventFields';
import { setStartTime } from '@domain/events/overnight';
import { describeRule } from '@domain/recurrence/describe';

import { getRemovableChipProps, useChipSheet } from '../../todos/quickAdd/chipBehavior';
import { GoalPickerSheet } from '../../todos/sheets/GoalPickerSheet';
import { describeEventTimes } from '../eventLabels';

type EventQuickAddChipsProps = {
  quickAdd: EventQuickAddState;
  focusInput: () => void;
  onOpenEditor: () => void;
};

export function EventQuickAddChips({
  quickAdd,
  focusInput,
  onOpenEditor,
}: EventQuickAddChipsProps) {
  const { draft, defaults, spans, hasTypedTime, changeDefaults } = quickAdd;
  const today = useToday();
  const goals = useAppSelector(selectActiveGoals);
  const { sheet, setSheet, closeSheet } = useChipSheet<'date' | 'time' | 'goal'>(focusInput);
  const goal = goals.find(({ id }) => id === draft.goal_id);
  const times = describeEventTimes(draft);
  const dates = draft.end_date
    ? formatDateRange(draft.date, draft.end_date, today)
    : formatRelativeDay(draft.date, today);

  function dismissPhrases() {
    quickAdd.dismissPhrases();
    focusInput();
  }

  function resetDefaults(changes: Partial<EventFields>) {
    changeDefaults(changes);
    focusInput();
  }

  const dateChipProps =
    spans.length > 0
      ? getRemovableChipProps('date', hasTypedTime ? `${dates}, ${times}` : dates, dismissPhrases)
      : { label: dates, 'aria-label': `Date: ${dates}`, onPress: () => setSheet('date') };
  const timeChipProps = draft.all_day
    ? { label: times, 'aria-label': `Time: ${times}`, onPress: () => setSheet('time') }
    : getRemovableChipProps('time', times, () => resetDefaults({ all_day: true }));

  return (
    <>
      {draft.rrule !== null && (
        <Text variant="detail" tone="accent">
          {describeRule(draft.rrule, draft.date, (date) => formatShortDate(date, today))}
        </Text>
      )}
      <ChipRow layout="wrap">
        <Chip isSelected icon={draft.rrule ? Repeat : Calendar} {...dateChipProps} />
        {!hasTypedTime && <Chip icon={Clock} {...timeChipProps} />}
        {draft.location !== null && (
          <Chip
            icon={MapPin}
            style={styles.namedChip}
            {...getRemovableChipProps('place', draft.location, () =>
              resetDefaults({ location: null }),
            )}
          />
        )}
        {goals.length > 0 && (
          <Chip
            icon={Target}
            label={goal?.title ?? 'Goal'}
            aria-label={`Goal: ${goal?.title ?? 'None'}`}
            isSelected={goal !== undefined}
            style={styles.namedChip}
            onPress={() => setSheet('goal')}
          />
        )}
        <Chip
          icon={SlidersHorizontal}
          label="More"
          aria-label="More details"
          onPress={onOpenEditor}
        />
      </ChipRow>
      {sheet === 'date' && (
        <DateSheet
          title="Date"
          value={defaults.date}
          onSelect={(date) => changeDefaults({ date })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'time' && (
        <TimeSheet
          title="Start"
          value={defaults.start_time}
          onSelect={(time) => changeDefaults({ ...setStartTime(defaults, time), all_day: false })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'goal' && (
        <GoalPickerSheet
          title="Goal"
          goals={goals}
          nullLabel="No goal"
          value={defaults.goal_id}
          onSelect={(goal_id) => changeDefaults(setGoal(defaults, goal_id))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

// A long place or goal title leaves room for another chip on its line.
const styles = StyleSheet.create({ namedChip: { maxWidth: '48%' } });
