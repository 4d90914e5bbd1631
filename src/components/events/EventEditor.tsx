import type { ReactNode } from 'react';

import { ReminderDeliveryNotice } from '@/components/reminders/ReminderDeliveryNotice';
import type { RecordForm } from '@/hooks/useRecordForm';
import { EditorScreen } from '@/shared/components/EditorScreen';
import { TextField } from '@/shared/components/fields/TextField';
import { TitleField } from '@/shared/components/fields/TitleField';
import { formatTime } from '@/shared/format';
import { listNextDates } from '@domain/events/editEvent';
import type { EventFields } from '@domain/events/eventFields';
import { canRepeat, getOccurrenceKey, type EventTarget } from '@domain/events/target';
import { ALL_DAY_START } from '@domain/events/timing';
import { MAX_LOCATION_LENGTH } from '@domain/records/constants';
import { MAX_TEXT_LENGTH } from '@domain/text/text';

import { EventTimingFields } from './EventTimingFields';
import { OverlapNotice } from './OverlapNotice';
import { ReminderField } from './ReminderField';
import { RepeatField } from '../recurrence/RepeatField';

type EventEditorProps = {
  title: string;
  form: RecordForm<EventFields>;
  /** The occurrence being edited. A new event has none. */
  target?: EventTarget;
  /** A button at the end of the title bar. */
  trailing?: ReactNode;
  /** Actions below the fields. */
  children?: ReactNode;
};

export function EventEditor({ title, form, target, trailing, children }: EventEditorProps) {
  const { values } = form;
  return (
    <EditorScreen
      title={title}
      form={form}
      saveLabel="Save event"
      trailing={trailing}
      fallbackHref={`/calendar?date=${values.date}`}
    >
      <TitleField
        placeholder="What’s happening?"
        autoFocus={target === undefined}
        {...form.getFieldProps('title')}
      />
      <EventTimingFields form={form} target={target} />
      {!values.all_day && (
        <OverlapNotice event={values} ownKey={target && getOccurrenceKey(target)} />
      )}
      {(!target || canRepeat(target)) && (
        <RepeatField
          startDate={values.date}
          listNextDates={
            target?.series
              ? (rrule, date, limit) => listNextDates(target, rrule, date, limit)
              : undefined
          }
          {...form.getFieldProps('rrule')}
        />
      )}
      <ReminderField
        isAllDay={values.all_day}
        hint={values.all_day ? `Counted back from ${formatTime(ALL_DAY_START)}.` : undefined}
        {...form.getFieldProps('remind_min')}
      />
      {values.remind_min !== null && <ReminderDeliveryNotice />}
      <TextField
        label="Place"
        maxLength={MAX_LOCATION_LENGTH}
        {...form.getFieldProps('location')}
      />
      <TextField
        label="Note"
        multiline
        maxLength={MAX_TEXT_LENGTH}
        {...form.getFieldProps('note')}
      />
      {children}
    </EditorScreen>
  );
}
