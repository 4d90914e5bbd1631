import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Feather from '@lucide/icons/icons/feather';
import ListTodo from '@lucide/icons/icons/list-todo';
import { router } from 'expo-router';

import { useToday } from '@/shared/clock';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { formatLongDate } from '@/shared/format';
import { useTheme } from '@/theme/ThemeProvider';
import type { LocalDate } from '@domain/dates/localDate';

import { EventQuickAddSheet } from '../events/quickAdd/EventQuickAddSheet';
import { QuickAddSheet } from '../todos/quickAdd/QuickAddSheet';

export type AddStep = 'menu' | 'event' | 'todo';

type AddToDaySheetProps = {
  date: LocalDate;
  step: AddStep;
  /** Receives null when the sheet closes. */
  onStepChange: (step: AddStep | null) => void;
};

export function AddToDaySheet({ date, step, onStepChange }: AddToDaySheetProps) {
  const { colors } = useTheme();
  const today = useToday();
  const closeSheet = () => onStepChange(null);

  if (step === 'event') return <EventQuickAddSheet date={date} onClose={closeSheet} />;
  if (step === 'todo') {
    return <QuickAddSheet defaults={{ date, goalId: null }} onClose={closeSheet} />;
  }
  return (
    <MenuSheet
      title={formatLongDate(date, today)}
      items={[
        {
          label: 'Event',
          icon: CalendarPlus,
          iconColor: colors.event,
          onPress: () => onStepChange('event'),
        },
        { label: 'To-do', icon: ListTodo, onPress: () => onStepChange('todo') },
        {
          label: 'Diary entry',
          icon: Feather,
          iconColor: colors.diary,
          onPress: () => router.push(`/diary/${date}`),
        },
      ]}
      onClose={closeSheet}
    />
  );
}
