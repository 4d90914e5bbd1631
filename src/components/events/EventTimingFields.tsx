import { StyleSheet, View } from 'react-native';

import type { RecordForm } from '@/hooks/useRecordForm';
import { DateField } from '@/shared/components/fields/DateField';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { TimeField } from '@/shared/components/fields/TimeField';
import { formatDuration } from '@/shared/format';
import { spacing } from '@/theme/tokens';
import { addDays, type LocalDate } from '@domain/dates/localDate';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalTime,
} from '@domain/dates/localTime';
import { moveEventFields } from '@domain/events/eventFields';
import { endsPastMidnight, setStartTime, type EventDraft } from '@domain/events/overnight';
import type { EventTarget } from '@domain/events/target';
import { formatCount } from '@domain/text/text';

import { ContinuationNotice, SplitOffer } from './OvernightNotices';

const SHORTCUT_MINUTE_COUNTS = [15, 30, 60, 120];
const SHORTCUT_DAY_COUNTS = [2, 3, 7];
const MIN_TIME_FIELD_WIDTH = 156;

function listEndTimeShortcuts(startTime: LocalTime) {
  const startMinute = toMinuteOfDay(startTime);
  return SHORTCUT_MINUTE_COUNTS.filter((count) => startMinute + count < MINUTES_PER_DAY).map(
    (count) => ({ label: formatDuration(count), value: fromMinuteOfDay(startMinute + count) }),
  );
}

function listLastDayShortcuts(date: LocalDate) {
  return SHORTCUT_DAY_COUNTS.map((count) => ({
    label: formatCount(count, 'day'),
    value: addDays(date, count - 1),
  }));
}

type EventTimingFieldsProps = { form: RecordForm<EventDraft>; target?: EventTarget };

export function EventTimingFields({ form, target }: EventTimingFieldsProps) {
  const { values } = form;
  return (
    <>
      <DateField
        label="Date"
        {...form.getFieldProps('date')}
        onChange={(date: LocalDate) => form.setFields(moveEventFields(values, date, target))}
      />
      <SwitchField label="All day" {...form.getFieldProps('all_day')} style={styles.switch} />
      {values.all_day ? (
        <DateField
          label="Last day"
          placeholder="The same day"
          isClearable
          minDate={values.date}
          shortcuts={listLastDayShortcuts(values.date)}
          {...form.getFieldProps('end_date')}
        />
      ) : (
        <TimeFields form={form} target={target} />
      )}
    </>
  );
}

function TimeFields({ form, target }: EventTimingFieldsProps) {
  const { values } = form;
  return (
    <>
      <View style={styles.times}>
        <TimeField
          label="Start"
          {...form.getFieldProps('start_time')}
          onChange={(time: LocalTime) => form.setFields(setStartTime(values, time))}
          style={styles.time}
        />
        <TimeField
          label="End"
          shortcuts={values.start_time ? listEndTimeShortcuts(values.start_time) : undefined}
          value={values.end_time}
          onChange={(end_time: LocalTime) =>
            form.setFields({ end_time, continuation_end_time: null })
          }
          style={styles.time}
        />
      </View>
      {endsPastMidnight(values) && (
        <SplitOffer draft={values} canRepeat={!target?.series} onAccept={form.setFields} />
      )}
      <ContinuationNotice
        draft={values}
        canRepeat={!target?.series}
        onRemove={() => form.setFields({ continuation_end_time: null })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switch: { marginVertical: -spacing.xs },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
  time: { flexGrow: 1, flexBasis: MIN_TIME_FIELD_WIDTH },
});
