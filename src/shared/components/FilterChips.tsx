import type { LucideIconData } from '@lucide/icons';

import { formatNumber } from '../format';
import { Chip } from './Chip';
import { ChipRow, type ChipRowProps } from './ChipRow';

export type ChipOption<Value> = {
  value: Value;
  label: string;
  /** Follows the label, unless it is zero. */
  count?: number;
  icon?: LucideIconData;
};

type FilterChipsProps<Value> = Pick<ChipRowProps, 'layout' | 'style'> & {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice among chips. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  ...props
}: FilterChipsProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label} {...props}>
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          option={option}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </ChipRow>
  );
}

type FilterChipProps<Value> = {
  option: ChipOption<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
};

/** Takes `option` apart, so that a new count renders only its own chip. */
function FilterChip<Value>({ option, isSelected, onSelect }: FilterChipProps<Value>) {
  const { value, label, count, icon } = option;
  return (
    <Chip
      role="radio"
      label={count ? `${label} ${formatNumber(count)}` : label}
      icon={icon}
      isSelected={isSelected}
      onPress={() => onSelect(value)}
    />
  );
}
