import X from '@lucide/icons/icons/x';
import { useEffect, useState } from 'react';

/** The props of a chip that shows `summary`, the value of `field`, and removes it when pressed. */
export function getRemovableChipProps(field: string, summary: string, onRemove: () => void) {
  return {
    isSelected: true,
    label: summary,
    trailingIcon: X,
    'aria-label': `Remove ${field}: ${summary}`,
    onPress: onRemove,
  };
}

/** The field whose picker is open. A picker dismisses the keyboard, so closing it refocuses the input. */
export function useChipSheet<Field extends string>(focusInput: () => void) {
  const [sheet, setSheet] = useState<Field | null>(null);
  useEffect(() => {
    if (sheet) return focusInput;
  }, [focusInput, sheet]);
  return { sheet, setSheet, closeSheet: () => setSheet(null) };
}
