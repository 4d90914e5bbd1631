import type { RecordForm } from '@/hooks/useRecordForm';
import { EditorScreen } from '@/shared/components/EditorScreen';
import { TextField } from '@/shared/components/fields/TextField';
import { TitleField } from '@/shared/components/fields/TitleField';
import { listNextDates } from '@domain/events/editEvent';
import type { EventFields } from '@domain/events/eventFields';
import { canRepeat, getOccurrenceKey, type EventTarget } from '@domain/events/target';
import { MAX_LOCATION_LENGTH } from '@domain/records/constants';
import { MAX_TEXT_LENGTH } from '@domain/text/text';

import { GoalAndColorFields, ReminderFields } from './EventFormFields';
import { EventTimingFields } from './EventTimingFields';
import { OverlapNotice } from './OverlapNotice';
import { TitleSuggestions } from './TitleSuggestions';
import { RepeatField } from '../recurrence/RepeatField';

type EventEditorProps = {
  title: string;
  form: RecordForm<EventFields>;
  /** The occurrence being edited. A new event has none. */
  target?: EventTarget;
};

export function EventEditor({ title, form, target }: EventEditorProps) {
  const { values } = form;
  return (
    <EditorScreen
      title={title}
      form={form}
      saveLabel="Save event"
      fallbackHref={`/calendar?date=${values.date}`}
    >
      <TitleField
        placeholder="What’s happening?"
        autoFocus={target === undefined}
        {...form.getFieldProps('title')}
      />
      {!target && <TitleSuggestions draft={values} onSelect={form.setFields} />}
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
      <ReminderFields form={form} />
      <TextField
        label="Place"
        maxLength={MAX_LOCATION_LENGTH}
        {...form.getFieldProps('location')}
      />
      <GoalAndColorFields form={form} />
      <TextField
        label="Note"
        multiline
        maxLength={MAX_TEXT_LENGTH}
        {...form.getFieldProps('note')}
      />
    </EditorScreen>
  );
}
