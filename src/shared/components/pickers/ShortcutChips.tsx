import { useIsLargeText } from '@/theme/ThemeProvider';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

export type Shortcut = { label: string; value: string };

type ShortcutChipsProps = {
  shortcuts: readonly Shortcut[];
  value: string | null | undefined;
  onSelect: (value: string) => void;
};

export function ShortcutChips({ shortcuts, value, onSelect }: ShortcutChipsProps) {
  const isLargeText = useIsLargeText();
  if (shortcuts.length === 0) return null;
  return (
    <ChipRow layout={isLargeText ? 'scroll' : 'wrap'}>
      {shortcuts.map((shortcut) => (
        <Chip
          key={shortcut.label}
          label={shortcut.label}
          isSelected={shortcut.value === value}
          onPress={() => onSelect(shortcut.value)}
        />
      ))}
    </ChipRow>
  );
}
