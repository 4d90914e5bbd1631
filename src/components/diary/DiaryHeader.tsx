import CalendarArrowUp from '@lucide/icons/icons/calendar-arrow-up';
import CalendarSearch from '@lucide/icons/icons/calendar-search';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';
import { useState } from 'react';

import { selectDiaryEntry } from '@/db/selectors/diary';
import { useDiaryActions } from '@/hooks/diary/useDiaryActions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { DateSheet } from '@/shared/components/pickers/DateSheet';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { TitleBar } from '@/shared/components/TitleBar';
import { formatFullDate, formatWeekdayName } from '@/shared/format';
import { addDays, getWeekday, type LocalDate } from '@domain/dates/localDate';

type DiaryHeaderProps = { date: LocalDate };

export function DiaryHeader({ date }: DiaryHeaderProps) {
  const today = useToday();
  const hasEntry = useAppSelector((state) => selectDiaryEntry(state, date) !== undefined);
  const { moveToDate, deleteEntry } = useDiaryActions(date);
  const [openSheet, setOpenSheet] = useState<'menu' | 'open' | 'move' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const dateSheetProps = {
    value: date,
    shortcuts: [
      { label: 'Yesterday', value: addDays(today, -1) },
      { label: 'Today', value: today },
    ],
    onClose: closeSheet,
  };
  const openItem: MenuItem = {
    label: 'Open another day',
    icon: CalendarSearch,
    onPress: () => setOpenSheet('open'),
  };
  const entryItems: MenuItem[] = [
    { label: 'Move to another day', icon: CalendarArrowUp, onPress: () => setOpenSheet('move') },
    { label: 'Delete entry', icon: Trash, isDestructive: true, onPress: deleteEntry },
  ];

  return (
    <>
      <TitleBar
        title={formatFullDate(date)}
        subtitle={`Diary · ${date === today ? 'Today' : formatWeekdayName(getWeekday(date))}`}
        trailing={
          <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet('menu')} />
        }
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title="Diary"
          items={hasEntry ? [openItem, ...entryItems] : [openItem]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'open' && (
        <DateSheet
          title="Open another day"
          onSelect={(value) => router.setParams({ date: value })}
          {...dateSheetProps}
        />
      )}
      {openSheet === 'move' && (
        <DateSheet title="Move to another day" onSelect={moveToDate} {...dateSheetProps} />
      )}
    </>
  );
}
