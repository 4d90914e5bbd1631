import { FilterChips, type ChipOption } from '../FilterChips';
import { FieldFrame, type FieldProps } from './FieldFrame';

type ChoiceFieldProps<Value> = FieldProps & {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice among a few options that are all in view. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame {...field}>
      <FilterChips
        layout="wrap"
        label={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
