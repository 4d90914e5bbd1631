import { SelectField } from '@/shared/components/fields/SelectField';
import { Stepper } from '@/shared/components/fields/Stepper';
import { WeekdayPicker } from '@/shared/components/fields/WeekdayPicker';
import type { FrequencyType } from '@domain/records/constants';
import type { FieldErrors } from '@domain/records/validation';
import {
  changeFrequencyType,
  getMaxCount,
  getPeriodUnit,
  isQuota,
  type Frequency,
} from '@domain/routines/frequency';

const FREQUENCY_OPTIONS: { value: FrequencyType; label: string }[] = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekly_n', label: 'A number of times a week' },
  { value: 'weekdays', label: 'On chosen weekdays' },
  { value: 'monthly_n', label: 'A number of times a month' },
];

type FrequencyFieldsProps = {
  value: Frequency;
  errors: FieldErrors;
  onChange: (patch: Partial<Frequency>) => void;
};

export function FrequencyFields({ value, errors, onChange }: FrequencyFieldsProps) {
  return (
    <>
      <SelectField
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={value.freq_type}
        onChange={(type) => onChange(changeFrequencyType(value, type))}
      />
      {isQuota(value) && (
        <Stepper
          label={`Times a ${getPeriodUnit(value)}`}
          hint="On whichever days suit you."
          max={getMaxCount(value.freq_type)}
          value={value.freq_count}
          error={errors.freq_count}
          onChange={(count) => onChange({ freq_count: count })}
        />
      )}
      {value.freq_type === 'weekdays' && (
        <WeekdayPicker
          label="Days"
          value={value.weekdays}
          error={errors.weekdays}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      )}
    </>
  );
}
