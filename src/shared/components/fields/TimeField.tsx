import Clock from '@lucide/icons/icons/clock';
import { useState } from 'react';

import type { LocalTime } from '@domain/dates/localTime';

import { getClearHandler, type ClearableProps } from './clearable';
import type { FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { formatTime } from '../../format';
import { TimeSheet, type TimeSheetProps } from '../pickers/TimeSheet';

type TimeFieldProps = FieldProps &
  ClearableProps<LocalTime> &
  Pick<TimeSheetProps, 'value' | 'shortcuts'> & { placeholder?: string };

export function TimeField(props: TimeFieldProps) {
  const { label, error, hint, style, value, onChange, shortcuts, placeholder = 'No time' } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerButton
      label={label}
      error={error}
      hint={hint}
      style={style}
      icon={Clock}
      text={value ? formatTime(value) : null}
      placeholder={placeholder}
      onPress={() => setIsOpen(true)}
      onClear={getClearHandler(props)}
    >
      {isOpen && (
        <TimeSheet
          title={label}
          value={value}
          shortcuts={shortcuts}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerButton>
  );
}
