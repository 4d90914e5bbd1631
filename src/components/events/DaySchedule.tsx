import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';

import { DeadlineRow } from '@/components/calendar/DeadlineRow';
import { selectDayOccurrences } from '@/db/selectors/events';
import { selectActiveGoals } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { useCurrentTime, useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import type { LocalDate } from '@domain/dates/localDate';
import { getCountdowns } from '@domain/events/timing';

import { EventRow } from './EventRow';
import { NoEventsPrompt } from './NoEventsPrompt';

type DayScheduleProps = { date: LocalDate };

/** A day's events and goal deadlines. Today's next event carries a countdown. */
export function DaySchedule({ date }: DayScheduleProps) {
  const today = useToday();
  const now = useCurrentTime();
  const occurrences = useAppSelector((state) => selectDayOccurrences(state, date));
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
          {occurrences.map((occurrence) => (
            <EventRow
              key={occurrence.key}
              occurrence={occurrence}
              contextDate={date}
              minutesUntilStart={countdowns?.get(occurrence.key)}
            />
          ))}
          {dueGoals.map((goal) => (
            <DeadlineRow key={goal.id} goal={goal} />
          ))}
        </Card>
      )}
    </Section>
  );
}
