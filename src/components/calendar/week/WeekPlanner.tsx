import { use, useState } from 'react';
import { View } from 'react-native';

import { selectTrayItems } from '@/db/selectors/calendarPlanning';
import { useMoveItem } from '@/hooks/calendar/useMoveItem';
import { useSessionActions } from '@/hooks/calendar/useSessionActions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { useReportViewChange } from '@/shared/doubleTap/DoubleTapGuard';
import { formatDateRange } from '@/shared/format';
import { WeekStartContext } from '@/shared/WeekStartContext';
import type { PendingMove } from '@domain/calendar/placement';
import { getWeekRange, listDates, type LocalDate } from '@domain/dates/localDate';

import { AddToDaySheet, type AddStep } from '../AddToDaySheet';
import { SwipePager } from '../SwipePager';
import { Tray } from './Tray';
import { TrayDayPicker } from './TrayDayPicker';
import { WeekDayRow } from './WeekDayRow';

type WeekPlannerProps = {
  selectedDate: LocalDate;
  onOpenDay: (date: LocalDate) => void;
  onTurn: (step: number) => void;
};

/** The seven days of a week, above the tray of what is still to be placed on them. */
export function WeekPlanner({ selectedDate, onOpenDay, onTurn }: WeekPlannerProps) {
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const selectedWeek = getWeekRange(selectedDate, weekStart);
  const moveItem = useMoveItem();
  const reportViewChange = useReportViewChange();
  const { suggestDays } = useSessionActions();
  const trayItems = useAppSelector((state) => selectTrayItems(state, selectedDate, today));
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  // Not in a day's row, which unmounts when midnight turns the week.
  const [addSheet, setAddSheet] = useState<{ date: LocalDate; step: AddStep } | null>(null);
  const selectedItem = trayItems.find(({ key }) => key === selectedKey);
  const pendingMove = selectedItem ? { item: selectedItem, sourceDate: null } : null;

  function placeItem(move: PendingMove, date: LocalDate) {
    const hasMoreSessions = move.item.kind === 'quota' && move.item.count > 1;
    if (!hasMoreSessions) setSelectedKey(null);
    reportViewChange();
    moveItem(move, date);
  }

  function openAddMenu(date: LocalDate) {
    setAddSheet({ date, step: 'menu' });
  }

  function handleSuggest() {
    setSelectedKey(null);
    suggestDays(selectedDate);
  }

  function renderWeek(start: LocalDate) {
    const week = getWeekRange(start, weekStart);
    return (
      <View role="group" aria-label={`Week of ${formatDateRange(week.start, week.end, today)}`}>
        {listDates(week).map((date) => (
          <WeekDayRow
            key={date}
            date={date}
            hasDivider={date !== week.start}
            pendingMove={pendingMove}
            onPlace={placeItem}
            onAdd={openAddMenu}
            onOpenDay={onOpenDay}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <Card variant="flush">
        <SwipePager
          view="week"
          selectedDate={selectedDate}
          renderPage={renderWeek}
          onTurn={onTurn}
        />
      </Card>
      {selectedWeek.end >= today && (
        <Tray
          items={trayItems}
          selectedKey={selectedItem?.key ?? null}
          dayPicker={
            pendingMove && (
              <TrayDayPicker
                dates={listDates(selectedWeek)}
                move={pendingMove}
                onPlace={placeItem}
              />
            )
          }
          onSelect={setSelectedKey}
          onSuggest={handleSuggest}
        />
      )}
      {addSheet && (
        <AddToDaySheet
          {...addSheet}
          onStepChange={(step) => setAddSheet(step && { ...addSheet, step })}
        />
      )}
    </>
  );
}
