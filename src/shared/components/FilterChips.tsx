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
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.count ? `${option.label} ${formatNumber(option.count)}` : option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
