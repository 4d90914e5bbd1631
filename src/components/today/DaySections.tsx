import { DayDiary } from '@/components/diary/DayDiary';
import { DaySchedule } from '@/components/events/DaySchedule';
import { TodayPrompt } from '@/components/followThrough/TodayPrompt';
import { DayRoutines } from '@/components/routines/DayRoutines';
import { DayTodos } from '@/components/todos/DayTodos';
import { useLoadDeviceEvents } from '@/hooks/deviceCalendars/useLoadDeviceEvents';
import { useToday } from '@/shared/clock';
import { ScreenList } from '@/shared/components/ScreenList';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@domain/dates/localDate';

import { DayCelebration } from './DayCelebration';
import { DaySummary } from './DaySummary';
import { DayVisions } from './DayVisions';
import { WeekStrip } from './WeekStrip';

const SECTION_NAMES = ['overview', 'routines', 'schedule', 'todos', 'diary'] as const;

type DaySectionsProps = { date: LocalDate; onSelectDate: (date: LocalDate) => void };

/** A section mounts when it scrolls near the viewport. */
export function DaySections({ date, onSelectDate }: DaySectionsProps) {
  const isToday = date === useToday();
  useLoadDeviceEvents(date, addDays(date, DAYS_PER_WEEK));

  const sections = {
    overview: (
      <>
        <WeekStrip date={date} onSelect={onSelectDate} />
        <DaySummary date={date} />
        <DayVisions date={date} />
      </>
    ),
    routines: (
      <TodayPrompt isEnabled={isToday}>
        <DayRoutines date={date} />
        {isToday && <DayCelebration />}
      </TodayPrompt>
    ),
    schedule: <DaySchedule date={date} />,
    todos: <DayTodos date={date} />,
    diary: <DayDiary date={date} />,
  };

  return (
    <ScreenList
      data={SECTION_NAMES}
      renderItem={({ item }) => sections[item]}
      keyExtractor={(name) => name}
      // With a type of its own, a section is never recycled, so it keeps its state and its sheets.
      getItemType={(name) => name}
    />
  );
}
