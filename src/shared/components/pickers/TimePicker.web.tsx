import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { buildTime, isValidTime, MINUTES_PER_HOUR, toMinuteOfDay } from '@domain/dates/localTime';

import { PickerCell } from './PickerCell';
import { PickerGrid } from './PickerGrid';
import type { TimePickerProps } from './TimePicker';
import { formatHour } from '../../format';
import { Divider } from '../Divider';

const COLUMN_COUNT = 6;
/** Six labels such as "10 AM" do not fit a window narrower than `MIN_FULL_WIDTH`. */
const NARROW_COLUMN_COUNT = 4;
const MIN_FULL_WIDTH = 360;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

/** Grids for the common times, and the browser's time input for any other minute. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const { colors, scheme, typography } = useTheme();
  const { width } = useWindowDimensions();
  const selectedHour = Math.floor(toMinuteOfDay(value) / MINUTES_PER_HOUR);
  const selectedMinute = toMinuteOfDay(value) % MINUTES_PER_HOUR;
  return (
    <>
      <input
        type="time"
        aria-label="Exact time"
        required
        value={value}
        onChange={({ target }) => isValidTime(target.value) && onChange(target.value)}
        style={{
          alignSelf: 'center',
          border: 'none',
          background: 'none',
          color: colors.text,
          colorScheme: scheme,
          outlineColor: colors.accent,
          fontFamily: typography.display.fontFamily,
          fontSize: typography.display.fontSize,
        }}
      />
      <PickerGrid
        label="Hour"
        columnCount={width < MIN_FULL_WIDTH ? NARROW_COLUMN_COUNT : COLUMN_COUNT}
        cells={HOURS.map((hour) => (
          <PickerCell
            key={hour}
            text={formatHour(buildTime(hour, 0))}
            isSelected={hour === selectedHour}
            onPress={() => onChange(buildTime(hour, selectedMinute))}
          />
        ))}
      />
      <Divider />
      <PickerGrid
        label="Minute"
        columnCount={COLUMN_COUNT}
        cells={MINUTES.map((minute) => (
          <PickerCell
            key={minute}
            text={`:${String(minute).padStart(2, '0')}`}
            isSelected={minute === selectedMinute}
            onPress={() => onChange(buildTime(selectedHour, minute))}
          />
        ))}
      />
    </>
  );
}
