import { StyleSheet, View } from 'react-native';

import { AmountField, BLANK_AMOUNT } from '@/shared/components/fields/AmountField';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { TextField } from '@/shared/components/fields/TextField';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { formatAmount } from '@/shared/format';
import { useColumnStyle } from '@/shared/useColumnStyle';
import { spacing } from '@/theme/tokens';
import { isSameUnit } from '@domain/progress/amountProgress';
import { MAX_UNIT_LENGTH } from '@domain/records/constants';
import { positiveAmountField } from '@domain/records/fields';
import type { Goal, Routine } from '@domain/records/types';
import type { FieldErrors } from '@domain/records/validation';
import { getAmountStep } from '@domain/routines/dayAmounts';

const MIN_FIELD_WIDTH = 125;

type DailyAmount = Pick<Routine, 'daily_amount' | 'unit'>;

function describeStep({ daily_amount, unit }: DailyAmount): string {
  const { data: amount } = positiveAmountField.safeParse(daily_amount);
  return amount === undefined
    ? 'Such as 8 glasses, 5 km or 20 pages.'
    : `On Today, + adds ${formatAmount(getAmountStep(amount), unit)} towards ${formatAmount(amount, unit)}.`;
}

/** Null unless amounts in some unit add to `goal`. */
function describeGoalEffect(goal: Goal, unit: string | null): string | null {
  if (goal.target_amount === null || goal.measure !== 'total' || !goal.unit) return null;
  return isSameUnit(goal.unit, unit)
    ? `These amounts add to “${goal.title}”.`
    : `Only amounts in ${goal.unit} add to “${goal.title}”.`;
}

type AmountFieldsProps = {
  goal: Goal | undefined;
  value: DailyAmount;
  errors: FieldErrors;
  /** The saved routine, if it has logged amounts. */
  logged?: DailyAmount;
  onChange: (patch: Partial<DailyAmount>) => void;
};

export function AmountFields({ goal, value, errors, logged, onChange }: AmountFieldsProps) {
  const columnStyle = useColumnStyle(MIN_FIELD_WIDTH);
  const hasAmount = value.daily_amount !== null;
  const goalEffect = goal && hasAmount ? describeGoalEffect(goal, value.unit) : null;

  function toggleAmount(isOn: boolean) {
    if (!isOn) onChange({ daily_amount: null, unit: logged?.unit ?? null });
    else onChange({ daily_amount: logged?.daily_amount ?? BLANK_AMOUNT });
  }

  return (
    <>
      <SwitchField
        label="Count an amount"
        hint={describeStep(value)}
        value={hasAmount}
        onChange={toggleAmount}
      />
      {hasAmount && (
        <View style={styles.row}>
          <AmountField
            label="Amount a day"
            placeholder="8"
            unit={value.unit}
            value={value.daily_amount}
            error={errors.daily_amount}
            onChange={(amount) => onChange({ daily_amount: amount ?? BLANK_AMOUNT })}
            style={columnStyle}
          />
          <TextField
            label="Unit"
            placeholder="glasses"
            autoCapitalize="none"
            maxLength={MAX_UNIT_LENGTH}
            value={value.unit}
            error={errors.unit}
            onChange={(unit) => onChange({ unit })}
            style={columnStyle}
          />
        </View>
      )}
      {goalEffect !== null && (
        <Text variant="detail" tone="secondary">
          {goalEffect}
        </Text>
      )}
      {logged && (value.daily_amount !== logged.daily_amount || value.unit !== logged.unit) && (
        <Notice message="Days you have already logged keep their numbers and their check-offs." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
});
