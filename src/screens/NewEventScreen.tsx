import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EventEditor } from '@/components/events/EventEditor';
import { selectEventTarget, selectLatestReminder } from '@/db/selectors/events';
import { useDateParam } from '@/hooks/calendar/useDateParam';
import { parseNewEventParams } from '@/hooks/events/newEventParams';
import { useEventForm } from '@/hooks/events/useEventForm';
import { useAppStore } from '@/hooks/store';
import { getNow, useToday } from '@/shared/clock';
import { toLocalTime } from '@domain/dates/instant';
import { createEventFields, getEventFields } from '@domain/events/eventFields';

/** With `copyOf`, the form starts as a copy of that event's occurrence on `date`. */
export function NewEventScreen() {
  const store = useAppStore();
  const today = useToday();
  const date = useDateParam() ?? today;
  const { copyOf, ...params } = useLocalSearchParams<{ copyOf?: string; title?: string }>();
  const [initialValues] = useState(() => {
    const original = copyOf && selectEventTarget(store.getState(), copyOf, date);
    if (original) return getEventFields(original.draft);
    const fields = parseNewEventParams(params);
    return {
      ...createEventFields(date, today, toLocalTime(getNow())),
      ...fields,
      remind_min: fields.all_day ? null : selectLatestReminder(store.getState()),
    };
  });
  const form = useEventForm(initialValues);
  // A title parameter is unsaved text from quick add.
  const isDirty = form.isDirty || Boolean(params.title);

  return (
    <EventEditor title={copyOf ? 'Duplicate event' : 'New event'} form={{ ...form, isDirty }} />
  );
}
