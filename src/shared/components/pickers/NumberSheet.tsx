import { useRef, useState, type ReactNode } from 'react';

import { toHalfWidth } from '@domain/text/text';

import { formatNumber } from '../../format';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Sheet, type SheetHandle } from '../sheet/Sheet';

type NumberSheetProps = {
  title: string;
  label: string;
  initialValue: number;
  min: number;
  max: number;
  onSelect: (value: number) => void;
  onClose: () => void;
  /** Shown under the input, such as a choice of unit. */
  children?: ReactNode;
};

/** Asks for a whole number whose range is too wide for a `Stepper`. */
export function NumberSheet({
  title,
  label,
  initialValue,
  min,
  max,
  onSelect,
  onClose,
  children,
}: NumberSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const [text, setText] = useState(String(initialValue));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const digits = toHalfWidth(text).trim();
  const value = Number(digits);
  const isValid = /^\d+$/.test(digits) && value >= min && value <= max;
  const rangeMessage = `Enter a whole number from ${min} to ${formatNumber(max)}.`;

  function submitValue() {
    setHasSubmitted(true);
    if (!isValid) return;
    onSelect(value);
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={submitValue} />}
    >
      <TextField
        label={label}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        value={text}
        error={hasSubmitted && !isValid ? rangeMessage : undefined}
        onChange={setText}
        onSubmitEditing={submitValue}
      />
      {children}
    </Sheet>
  );
}
