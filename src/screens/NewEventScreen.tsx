import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EventEditor } from '@/components/events/EventEditor';
import { selectEventTarget } from '@/db/selectors/events';
import { selectRows } from '@/db/selectors/rows';
import { useDateParam } from '@/hooks/calendar/useDateParam';
import { useEventForm } from '@/hooks/events/useEventForm';
import { useAppStore } from '@/hooks/store';
import { getNow, useToday } from '@/shared/clock';
import { toLocalTime } from '@domain/dates/instant';
import { isValidTime } from '@domain/dates/localTime';
import { createEventFields, getEventFields, getLatestReminder } from '@domain/events/eventFields';

type NewEventParams = { copyOf?: string; start?: string; end?: string };

/**
 * With `copyOf`, the form starts as a copy of that event's occurrence on `date`. `start` and `end`
 * replace the default times.
 */
export function NewEventScreen() {
  const store = useAppStore();
  const today = useToday();
  const date = useDateParam() ?? today;
  const { copyOf, start = '', end = '' } = useLocalSearchParams<NewEventParams>();
  const [initialValues] = useState(() => {
    const original = copyOf && selectEventTarget(store.getState(), copyOf, date);
    if (original) return getEventFields(original.draft);
    return {
      ...createEventFields(date, today, toLocalTime(getNow())),
      ...(isValidTime(start) && isValidTime(end) && { start_time: start, end_time: end }),
      remind_min: getLatestReminder(selectRows(store.getState(), 'events')),
    };
  });
  const form = useEventForm(initialValues);

  return <EventEditor title={copyOf ? 'Duplicate event' : 'New event'} form={form} />;
}
