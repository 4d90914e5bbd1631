import Moon from '@lucide/icons/icons/moon';
import { StyleSheet, View } from 'react-native';

import type { RecordForm } from '@/hooks/useRecordForm';
import { DateField } from '@/shared/components/fields/DateField';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { TimeField } from '@/shared/components/fields/TimeField';
import { Notice } from '@/shared/components/Notice';
import { formatDuration, formatTime } from '@/shared/format';
import { useColumnStyle } from '@/shared/useColumnStyle';
import { spacing } from '@/theme/tokens';
import { addDays, type LocalDate } from '@domain/dates/localDate';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalTime,
} from '@domain/dates/localTime';
import { moveEventFields, type EventFields } from '@domain/events/eventFields';
import { endsAtMidnight } from '@domain/events/occurrences';
import { endsPastMidnight, setEndTime, setStartTime } from '@domain/events/overnight';
import type { EventTarget } from '@domain/events/target';
import { formatCount } from '@domain/text/text';

import { SplitOffer } from './SplitOffer';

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

type EventTimingFieldsProps = { form: RecordForm<EventFields>; target?: EventTarget };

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
        <TimeFields form={form} />
      )}
    </>
  );
}

function TimeFields({ form }: Pick<EventTimingFieldsProps, 'form'>) {
  const columnStyle = useColumnStyle(MIN_TIME_FIELD_WIDTH);
  const { values } = form;
  return (
    <>
      <View style={styles.times}>
        <TimeField
          label="Start"
          {...form.getFieldProps('start_time')}
          onChange={(time: LocalTime) => form.setFields(setStartTime(values, time))}
          style={columnStyle}
        />
        <TimeField
          label="End"
          shortcuts={values.start_time ? listEndTimeShortcuts(values.start_time) : undefined}
          value={values.continuation_end_time ?? values.end_time}
          onChange={(time: LocalTime) => form.setFields(setEndTime(values, time))}
          style={columnStyle}
        />
      </View>
      {endsPastMidnight(values) && <SplitOffer draft={values} onAccept={form.setFields} />}
      {values.continuation_end_time !== null && !endsAtMidnight(values) && (
        <Notice
          icon={Moon}
          message={`Split at midnight. The rest, until ${formatTime(values.continuation_end_time)}, is on the next day.`}
          action={{
            label: 'Leave it out',
            onPress: () => form.setFields({ continuation_end_time: null }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { marginVertical: -spacing.xs },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
});
