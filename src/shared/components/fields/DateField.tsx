import Calendar from '@lucide/icons/icons/calendar';
import { useState } from 'react';

import type { LocalDate } from '@domain/dates/localDate';

import { getClearHandler, type ClearableProps } from './clearable';
import type { FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { useToday } from '../../clock';
import { formatRelativeDay } from '../../format';
import { DateSheet, type DateSheetProps } from '../pickers/DateSheet';

type DateFieldProps = FieldProps &
  ClearableProps<LocalDate> &
  Pick<DateSheetProps, 'value' | 'shortcuts' | 'minDate' | 'maxDate' | 'DayCell'> & {
    placeholder?: string;
  };

export function DateField(props: DateFieldProps) {
  const {
    label,
    error,
    hint,
    style,
    value,
    onChange,
    shortcuts,
    minDate,
    maxDate,
    DayCell,
    placeholder = 'No date',
  } = props;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerButton
      label={label}
      error={error}
      hint={hint}
      style={style}
      icon={Calendar}
      text={value ? formatRelativeDay(value, today) : null}
      placeholder={placeholder}
      onPress={() => setIsOpen(true)}
      onClear={getClearHandler(props)}
    >
      {isOpen && (
        <DateSheet
          title={label}
          value={value}
          shortcuts={shortcuts}
          minDate={minDate}
          maxDate={maxDate}
          DayCell={DayCell}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerButton>
  );
}
