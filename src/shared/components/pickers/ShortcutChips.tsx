import { BarScope } from '@/theme/BarScope';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

export type Shortcut = { label: string; value: string };

type ShortcutChipsProps = {
  shortcuts: readonly Shortcut[];
  value: string | null | undefined;
  onSelect: (value: string) => void;
};

/** Its text grows like a bar's, which keeps the picker below it in view. */
export function ShortcutChips({ shortcuts, value, onSelect }: ShortcutChipsProps) {
  if (shortcuts.length === 0) return null;
  return (
    <BarScope>
      <ChipRow layout="wrap">
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            isSelected={shortcut.value === value}
            onPress={() => onSelect(shortcut.value)}
          />
        ))}
      </ChipRow>
    </BarScope>
  );
}
