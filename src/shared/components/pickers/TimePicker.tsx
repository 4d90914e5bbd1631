import Clock from '@lucide/icons/icons/clock';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { resolveInstant } from '@domain/dates/instant';
import { buildTime, type LocalTime } from '@domain/dates/localTime';

import { formatTime } from '../../format';
import { Button } from '../Button';

/** A date with no daylight saving transition, on which every time of day exists. */
const REFERENCE_DATE = '2024-01-10';

export type TimePickerProps = { value: LocalTime; onChange: (time: LocalTime) => void };

/** The system's picker: an inline wheel on iOS, and the clock dialog on Android. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const { colors, scheme } = useTheme();
  const pickerProps = {
    mode: 'time',
    value: new Date(resolveInstant(REFERENCE_DATE, value)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(buildTime(date.getHours(), date.getMinutes())),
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
