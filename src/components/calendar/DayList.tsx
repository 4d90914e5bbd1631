import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Feather from '@lucide/icons/icons/feather';
import ListTodo from '@lucide/icons/icons/list-todo';
import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';
import { useState } from 'react';

import { useDayItems } from '@/hooks/calendar/useDayItems';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { Section } from '@/shared/components/Section';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { formatLongDate } from '@/shared/format';
import { useLingeringRows } from '@/shared/lingeringRows';
import { useTheme } from '@/theme/ThemeProvider';
import type { LocalDate } from '@domain/dates/localDate';

import { CalendarItemRow } from './CalendarItemRow';
import { QuickAddSheet } from '../todos/quickAdd/QuickAddSheet';

type DayListProps = { date: LocalDate };

/** The selected day's events, deadlines, to-dos and diary entry. The legend never filters it. */
export function DayList({ date }: DayListProps) {
  const { colors } = useTheme();
  const today = useToday();
  const items = useLingeringRows(useDayItems(date), date);
  const [openSheet, setOpenSheet] = useState<'menu' | 'todo' | null>(null);
  const openMenu = () => setOpenSheet('menu');
  const closeSheet = () => setOpenSheet(null);
  const title = formatLongDate(date, today);

  return (
    <Section
      title={title}
      action={{ label: 'Add', 'aria-label': 'Add to this day', icon: Plus, onPress: openMenu }}
    >
      {items.length === 0 ? (
        <EmptyPrompt
          icon={CalendarPlus}
          title="A clear day"
          message="Add an event, a to-do or a diary entry."
          onPress={openMenu}
        />
      ) : (
        <Card variant="list" role="group" aria-label={title}>
          {items.map((item) => (
            <CalendarItemRow key={item.key} item={item} contextDate={date} />
          ))}
        </Card>
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title={title}
          items={[
            {
              label: 'Event',
              icon: CalendarPlus,
              iconColor: colors.event,
              onPress: () => router.push(`/events/new?date=${date}`),
            },
            { label: 'To-do', icon: ListTodo, onPress: () => setOpenSheet('todo') },
            {
              label: 'Diary entry',
              icon: Feather,
              iconColor: colors.diary,
              onPress: () => router.push(`/diary/${date}`),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'todo' && (
        <QuickAddSheet defaults={{ date, goalId: null }} onClose={closeSheet} />
      )}
    </Section>
  );
}
