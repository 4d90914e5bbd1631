import Calendar from '@lucide/icons/icons/calendar';
import Flag from '@lucide/icons/icons/flag';
import Repeat from '@lucide/icons/icons/repeat';
import Target from '@lucide/icons/icons/target';
import X from '@lucide/icons/icons/x';
import { useEffect, useState } from 'react';

import { selectActiveGoals } from '@/db/selectors/goals';
import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import type { QuickAddState } from '@/hooks/todos/useQuickAdd';
import { useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { runAfterDismissal } from '@/shared/components/overlay/Overlay';
import { formatRelativeDay, formatShortDate, formatTime } from '@/shared/format';
import { useTheme } from '@/theme/ThemeProvider';
import type { LocalDate } from '@domain/dates/localDate';
import { PRIORITY_LABELS, summarizeRepeat } from '@domain/todos/labels';
import type { TodoSchedule } from '@domain/todos/schedule';

import { PRIORITY_TONES } from '../priorityTones';
import { DueDateSheet } from '../sheets/DueDateSheet';
import { GoalPickerSheet } from '../sheets/GoalPickerSheet';
import { PrioritySheet } from '../sheets/PrioritySheet';
import type { TodoField } from '../sheets/TodoFieldSheet';

/** Leaves room for the priority chip beside a long goal title. */
const GOAL_CHIP_STYLE = { maxWidth: 160 };

type QuickAddChipsProps = { quickAdd: QuickAddState; focusInput: () => void };

/** "Tomorrow, 15:00", "Every Monday, 8 Feb" or "3 dates" */
function describeSchedules(schedules: readonly TodoSchedule[], today: LocalDate): string {
  const [schedule] = schedules;
  if (!schedule?.due_date || schedules.length > 1) return `${schedules.length} dates`;
  const time = schedule.due_time && formatTime(schedule.due_time);
  const repeat = summarizeRepeat(schedule);
  const formatDate = repeat ? formatShortDate : formatRelativeDay;
  return [repeat, formatDate(schedule.due_date, today), time].filter(Boolean).join(', ');
}

export function QuickAddChips({ quickAdd, focusInput }: QuickAddChipsProps) {
  const { options, schedules, changeOptions, dismissDates } = quickAdd;
  const { colors } = useTheme();
  const today = useToday();
  const goals = useAppSelector(selectActiveGoals);
  const goal = useAppSelector((state) => selectRow(state, 'goals', options.goalId));
  const [sheet, setSheet] = useState<TodoField | null>(null);
  const dateLabel = options.date ? formatRelativeDay(options.date, today) : 'No date';
  const hasPriority = options.priority !== 'none';

  const closeSheet = () => setSheet(null);

  // A sheet takes the keyboard away, so typing resumes once it has closed.
  useEffect(() => {
    if (sheet) return () => runAfterDismissal(focusInput);
  }, [focusInput, sheet]);

  function handleDismiss() {
    dismissDates();
    focusInput();
  }

  return (
    <>
      <ChipRow>
        {schedules.length > 0 ? (
          <Chip
            isSelected
            icon={schedules[0]?.rrule ? Repeat : Calendar}
            trailingIcon={X}
            label={describeSchedules(schedules, today)}
            aria-label={`Remove date: ${describeSchedules(schedules, today)}`}
            onPress={handleDismiss}
          />
        ) : (
          <Chip
            isSelected={options.date !== null}
            icon={Calendar}
            label={dateLabel}
            aria-label={`Due date: ${dateLabel}`}
            onPress={() => setSheet('date')}
          />
        )}
        <Chip
          isSelected={goal !== undefined}
          icon={Target}
          label={goal?.title ?? 'Goal'}
          aria-label={`Goal: ${goal?.title ?? 'None'}`}
          onPress={() => setSheet('goal')}
          style={GOAL_CHIP_STYLE}
        />
        <Chip
          isSelected={hasPriority}
          icon={Flag}
          label={hasPriority ? PRIORITY_LABELS[options.priority] : undefined}
          color={hasPriority ? colors[PRIORITY_TONES[options.priority]] : undefined}
          aria-label={`Priority: ${PRIORITY_LABELS[options.priority]}`}
          onPress={() => setSheet('priority')}
        />
      </ChipRow>
      {sheet === 'date' && (
        <DueDateSheet
          title="Due date"
          value={options.date}
          onSelect={(date) => changeOptions({ date })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'goal' && (
        <GoalPickerSheet
          title="Goal"
          goals={goals}
          nullLabel="No goal"
          value={options.goalId}
          onSelect={(goalId) => changeOptions({ goalId })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'priority' && (
        <PrioritySheet
          value={options.priority}
          onSelect={(priority) => changeOptions({ priority })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
