import { View } from 'react-native';

import { useToday } from '@/shared/clock';
import { DateField } from '@/shared/components/fields/DateField';
import { createStyles } from '@/theme/createStyles';
import { addMonths, type LocalDate } from '@domain/dates/localDate';
import type { Routine } from '@domain/records/types';
import type { FieldErrors } from '@domain/records/validation';

const MIN_FIELD_WIDTH = 165;

type RoutineDates = Pick<Routine, 'start_date' | 'end_date'>;

type RoutineDateFieldsProps = {
  value: RoutineDates;
  errors: FieldErrors;
  /** The goal's deadline, offered as an end date. */
  deadline?: LocalDate;
  onChange: (patch: Partial<RoutineDates>) => void;
};

export function RoutineDateFields({ value, errors, deadline, onChange }: RoutineDateFieldsProps) {
  const styles = useStyles();
  const today = useToday();
  const endShortcuts = [
    { label: 'Today', value: today },
    { label: 'In a month', value: addMonths(today, 1) },
    ...(deadline ? [{ label: 'Goal’s deadline', value: deadline }] : []),
  ];

  return (
    <View style={styles.row}>
      <DateField
        label="Start date"
        value={value.start_date}
        error={errors.start_date}
        onChange={(date) => onChange({ start_date: date })}
        style={styles.field}
      />
      <DateField
        label="End date"
        placeholder="No end"
        isClearable
        shortcuts={endShortcuts}
        value={value.end_date}
        error={errors.end_date}
        onChange={(date) => onChange({ end_date: date })}
        style={styles.field}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
}));
