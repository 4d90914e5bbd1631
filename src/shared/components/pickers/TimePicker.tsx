import Clock from '@lucide/icons/icons/clock';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { buildTime, type LocalTime } from '@domain/dates/localTime';

import { formatTime } from '../../format';
import { Button } from '../Button';

/** The picker works in UTC, because Hermes and the system can disagree on a past local offset. */
const REFERENCE_DATE = '2024-01-10';

export type TimePickerProps = { value: LocalTime; onChange: (time: LocalTime) => void };

/** The system's picker: an inline wheel on iOS, and the clock dialog on Android. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const { colors, scheme } = useTheme();
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`${REFERENCE_DATE}T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(buildTime(date.getUTCHours(), date.getUTCMinutes())),
  } as const;

  if (Platform.OS === 'android') {
    const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
    return (
      <Button
        variant="secondary"
        icon={Clock}
        label={formatTime(value)}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant={scheme}
      textColor={colors.text}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
