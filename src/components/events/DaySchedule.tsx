import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';

import { selectDayOccurrences } from '@/db/selectors/events';
import { useAppSelector } from '@/hooks/store';
import { useCurrentTime, useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { Section } from '@/shared/components/Section';
import type { LocalDate } from '@domain/dates/localDate';
import { getCountdowns } from '@domain/events/timing';

import { EventRow } from './EventRow';

type DayScheduleProps = { date: LocalDate };

/** The Schedule section of a day. Today's next event carries a countdown. */
export function DaySchedule({ date }: DayScheduleProps) {
  const today = useToday();
  const now = useCurrentTime();
  const occurrences = useAppSelector((state) => selectDayOccurrences(state, date));
  const countdowns = date === today ? getCountdowns(occurrences, now) : undefined;
  const addEvent = () => router.push(`/events/new?date=${date}`);

  return (
    <Section
      title="Schedule"
      action={{ label: 'Add', 'aria-label': 'Add event', icon: Plus, onPress: addEvent }}
    >
      {occurrences.length === 0 ? (
        <EmptyPrompt
          icon={CalendarPlus}
          tone="event"
          title="Plan an event"
          message="Nothing is scheduled yet."
          onPress={addEvent}
        />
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
        </Card>
      )}
    </Section>
  );
}
