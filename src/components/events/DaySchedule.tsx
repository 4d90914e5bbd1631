import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';

import { DeadlineRow } from '@/components/calendar/DeadlineRow';
import { selectDayDeviceOccurrences } from '@/db/selectors/calendar';
import { selectOccurrences } from '@/db/selectors/events';
import { selectActiveGoals } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { useCurrentTime, useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import type { LocalDate } from '@domain/dates/localDate';
import { compareOccurrences } from '@domain/events/occurrences';
import { getCountdowns } from '@domain/events/timing';

import { DeviceEventRow } from './DeviceEventRow';
import { EventRow } from './EventRow';
import { NoEventsPrompt } from './NoEventsPrompt';

type DayScheduleProps = { date: LocalDate };

/** A day's events and goal deadlines. Today's next event carries a countdown. */
export function DaySchedule({ date }: DayScheduleProps) {
  const today = useToday();
  const now = useCurrentTime();
  const ownOccurrences = useAppSelector((state) =>
    selectOccurrences(state, { start: date, end: date }),
  );
  const deviceOccurrences = useAppSelector((state) => selectDayDeviceOccurrences(state, date));
  const occurrences = [...ownOccurrences, ...deviceOccurrences].sort(compareOccurrences);
  const dueGoals = useAppSelector(selectActiveGoals).filter((goal) => goal.deadline === date);
  const countdowns = date === today ? getCountdowns(occurrences, now) : undefined;
  const addEvent = () => router.push(`/events/new?date=${date}`);

  return (
    <Section
      title="Schedule"
      action={{ label: 'Add', 'aria-label': 'Add event', icon: Plus, onPress: addEvent }}
    >
      {occurrences.length + dueGoals.length === 0 ? (
        <NoEventsPrompt date={date} onPress={addEvent} />
      ) : (
        <Card variant="list">
          {occurrences.map((occurrence) => {
            const { key } = occurrence;
            const rowProps = { contextDate: date, minutesUntilStart: countdowns?.get(key) };
            return 'calendarTitle' in occurrence ? (
              <DeviceEventRow key={key} occurrence={occurrence} {...rowProps} />
            ) : (
              <EventRow key={key} occurrence={occurrence} {...rowProps} />
            );
          })}
          {dueGoals.map((goal) => (
            <DeadlineRow key={goal.id} goal={goal} />
          ))}
        </Card>
      )}
    </Section>
  );
}
