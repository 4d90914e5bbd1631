import { useToday } from '@/shared/clock';
import { DateField } from '@/shared/components/fields/DateField';
import { addMonths, type LocalDate } from '@domain/dates/localDate';
import type { Routine } from '@domain/records/types';
import type { FieldErrors } from '@domain/records/validation';

type RoutineDates = Pick<Routine, 'start_date' | 'end_date'>;

type RoutineDateFieldsProps = {
  value: RoutineDates;
  errors: FieldErrors;
  /** The goal's deadline, offered as an end date. */
  deadline?: LocalDate;
  onChange: (patch: Partial<RoutineDates>) => void;
};

export function RoutineDateFields({ value, errors, deadline, onChange }: RoutineDateFieldsProps) {
  const today = useToday();
  const endShortcuts = [
    { label: 'Today', value: today },
    { label: 'In a month', value: addMonths(today, 1) },
    ...(deadline ? [{ label: 'Goal’s deadline', value: deadline }] : []),
  ];

  return (
    <>
      <DateField
        label="Start date"
        value={value.start_date}
        error={errors.start_date}
        onChange={(date) => onChange({ start_date: date })}
      />
      <DateField
        label="End date"
        placeholder="No end"
        isClearable
        shortcuts={endShortcuts}
        value={value.end_date}
        error={errors.end_date}
        onChange={(date) => onChange({ end_date: date })}
      />
    </>
  );
}
