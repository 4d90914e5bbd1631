import Bell from '@lucide/icons/icons/bell';
import { useState } from 'react';

import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import type { FieldProps } from '@/shared/components/fields/FieldFrame';
import { PickerButton } from '@/shared/components/fields/PickerButton';
import { NumberSheet } from '@/shared/components/pickers/NumberSheet';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@domain/dates/localTime';
import { MAX_REMINDER_MINUTES } from '@domain/records/constants';

import { describeReminder } from './eventLabels';

const TIMED_PRESETS = [null, 0, 5, 15, 30, MINUTES_PER_HOUR, MINUTES_PER_DAY];
const ALL_DAY_PRESETS = [null, 0, MINUTES_PER_DAY, 2 * MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];
const DEFAULT_CUSTOM_MINUTES = 10;

const UNITS = [
  { label: 'Minutes', value: 1 },
  { label: 'Hours', value: MINUTES_PER_HOUR },
  { label: 'Days', value: MINUTES_PER_DAY },
];

type ReminderFieldProps = Partial<FieldProps> & {
  /** Minutes before the start. */
  value: number | null;
  onChange: (value: number | null) => void;
  isAllDay?: boolean;
};

export function ReminderField({
  label = 'Reminder',
  value,
  onChange,
  isAllDay = false,
  ...field
}: ReminderFieldProps) {
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const presets = isAllDay ? ALL_DAY_PRESETS : TIMED_PRESETS;

  return (
    <PickerButton
      {...field}
      label={label}
      icon={Bell}
      text={value === null ? null : describeReminder(value, isAllDay)}
      placeholder="No reminder"
      onPress={() => setOpenSheet('presets')}
    >
      {openSheet === 'presets' && (
        <MenuSheet
          title={label}
          items={[
            ...presets.map((minutes) => ({
              label: minutes === null ? 'No reminder' : describeReminder(minutes, isAllDay),
              isSelected: minutes === value,
              onPress: () => onChange(minutes),
            })),
            {
              label: 'Custom…',
              isSelected: !presets.includes(value),
              onPress: () => setOpenSheet('custom'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'custom' && (
        <CustomReminderSheet
          minutes={value || DEFAULT_CUSTOM_MINUTES}
          onSelect={onChange}
          onClose={closeSheet}
        />
      )}
    </PickerButton>
  );
}

type CustomReminderSheetProps = {
  minutes: number;
  onSelect: (minutes: number) => void;
  onClose: () => void;
};

function CustomReminderSheet({ minutes, onSelect, onClose }: CustomReminderSheetProps) {
  const initialUnit = UNITS.findLast((unit) => minutes % unit.value === 0)?.value ?? 1;
  const [unit, setUnit] = useState(initialUnit);
  return (
    <NumberSheet
      title="Custom reminder"
      label="How long before"
      initialValue={minutes / initialUnit}
      min={0}
      max={MAX_REMINDER_MINUTES / unit}
      onSelect={(count) => onSelect(count * unit)}
      onClose={onClose}
    >
      <ChoiceField label="Counted in" options={UNITS} value={unit} onChange={setUnit} />
    </NumberSheet>
  );
}
