import { StyleSheet, View } from 'react-native';

import { selectAmountHistory } from '@/db/selectors/progress';
import { useAppSelector } from '@/hooks/store';
import { AmountField, BLANK_AMOUNT } from '@/shared/components/fields/AmountField';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { TextField } from '@/shared/components/fields/TextField';
import { Notice } from '@/shared/components/Notice';
import { formatAmount } from '@/shared/format';
import { useColumnStyle } from '@/shared/useColumnStyle';
import { spacing } from '@/theme/tokens';
import { getGoalTarget, type GoalTarget } from '@domain/progress/amountProgress';
import { MAX_UNIT_LENGTH } from '@domain/records/constants';
import type { Goal } from '@domain/records/types';
import type { FieldErrors } from '@domain/records/validation';

import { describeTargetChange } from './amountLabels';

const MIN_FIELD_WIDTH = 125;

const MEASURE_OPTIONS = [
  { value: 'total', label: 'Adding up' },
  { value: 'latest', label: 'The latest reading' },
] as const;

const MEASURE_TEXTS = {
  total: {
    hint: 'Each entry adds to a total, as do your routines’ amounts in the same unit.',
    unitExamples: 'books, km or £',
  },
  latest: {
    hint: 'Each entry replaces the last, like a weight. The target can be higher or lower.',
    unitExamples: 'kg, minutes or £',
  },
};

type TargetRangeFieldsProps = {
  value: GoalTarget;
  errors: FieldErrors;
  onChange: (patch: Partial<GoalTarget>) => void;
};

export function TargetRangeFields({ value, errors, onChange }: TargetRangeFieldsProps) {
  const columnStyle = useColumnStyle(MIN_FIELD_WIDTH);
  const unitSuffix = value.unit?.trim() ? ` (${value.unit.trim()})` : '';
  return (
    <View style={styles.row}>
      <AmountField
        label={`Starting at${unitSuffix}`}
        isSigned
        selectTextOnFocus
        unit={value.unit}
        value={value.start_amount}
        error={errors.start_amount}
        onChange={(amount) => onChange({ start_amount: amount ?? BLANK_AMOUNT })}
        style={columnStyle}
      />
      <AmountField
        label={`Target${unitSuffix}`}
        isSigned
        selectTextOnFocus
        unit={value.unit}
        value={value.target_amount}
        error={errors.target_amount}
        onChange={(amount) => onChange({ target_amount: amount ?? BLANK_AMOUNT })}
        style={columnStyle}
      />
    </View>
  );
}

type TargetFieldsProps = TargetRangeFieldsProps & {
  /** Omit it for a new goal. */
  savedGoal?: Goal;
};

export function TargetFields({ savedGoal, value, errors, onChange }: TargetFieldsProps) {
  const savedTarget = getGoalTarget(savedGoal);
  const { hint, unitExamples } = MEASURE_TEXTS[value.measure];

  function toggleTarget(isOn: boolean) {
    const target_amount = isOn ? (savedTarget.target_amount ?? BLANK_AMOUNT) : null;
    // Hidden fields return to their saved values, so that they cannot fail validation.
    onChange({ ...savedTarget, target_amount });
  }

  function changeMeasure(measure: Goal['measure']) {
    if (measure === value.measure) return;
    // A reading has no default start: 0 would reverse the direction of a goal that goes down.
    const defaultStart = measure === 'total' ? 0 : BLANK_AMOUNT;
    onChange({ measure, start_amount: value.start_amount || defaultStart });
  }

  return (
    <>
      <SwitchField
        label="Track a number"
        hint="Such as 24 books, a sum to save or a weight to reach."
        value={value.target_amount !== null}
        onChange={toggleTarget}
      />
      {value.target_amount !== null && (
        <>
          <ChoiceField
            label="Measured by"
            hint={hint}
            options={MEASURE_OPTIONS}
            value={value.measure}
            onChange={changeMeasure}
          />
          <TargetRangeFields value={value} errors={errors} onChange={onChange} />
          <TextField
            label="Unit (optional)"
            placeholder={unitExamples}
            autoCapitalize="none"
            maxLength={MAX_UNIT_LENGTH}
            value={value.unit}
            error={errors.unit}
            onChange={(unit) => onChange({ unit })}
          />
        </>
      )}
      {savedGoal && <TargetChangeNotice goal={savedGoal} target={getGoalTarget(value)} />}
    </>
  );
}

function TargetChangeNotice({ goal, target }: { goal: Goal; target: GoalTarget }) {
  const editedGoal = { ...goal, ...target };
  const hasHistory = useAppSelector((state) => selectAmountHistory(state, goal).length > 0);
  const amount = useAppSelector(
    (state) => selectAmountHistory(state, editedGoal).at(-1)?.goalAmount ?? target.start_amount,
  );
  const change = describeTargetChange(goal, target);
  if (!hasHistory || change === null) return null;

  if (target.target_amount === null || Number.isNaN(amount)) return <Notice message={change} />;
  const result = `The goal will stand at ${formatAmount(amount, target.unit?.trim() ?? null)}.`;
  return <Notice message={`${change} ${result}`} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
});
