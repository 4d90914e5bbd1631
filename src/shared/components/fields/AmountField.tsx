import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { locale } from '@/shared/format';
import { formatAmountInput, parseAmount } from '@domain/amounts/amounts';

import { TextField, type TextFieldProps } from './TextField';

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A blank required amount, for forms in which null turns the amount off. It fails validation. */
export const BLANK_AMOUNT = NaN;

type AmountFieldProps = Omit<TextFieldProps, 'value' | 'onChange'> & {
  value: number | null | undefined;
  /** Emits null for a blank, and NaN, which every amount schema rejects, for other text. */
  onChange: (value: number | null) => void;
  /** The text may include it: "£900" or "900 km". */
  unit: string | null;
  /** Offers a keyboard with a minus sign. */
  isSigned?: boolean;
};

/** A number in the locale's notation. The text stays as it was typed, also while it is invalid. */
export function AmountField({
  value = null,
  onChange,
  unit,
  isSigned = false,
  ...fieldProps
}: AmountFieldProps) {
  const [typedText, setTypedText] = useState('');
  const typedAmount = parseAmount(typedText, locale, unit);
  const isValueTyped = Object.is(typedAmount, value);
  const valueText = value === null || Number.isNaN(value) ? '' : formatAmountInput(value, locale);

  function handleChange(text: string) {
    setTypedText(text);
    onChange(parseAmount(text, locale, unit));
  }

  // A form may ask for the unit after the amount, and the unit decides whether "5 km" is valid.
  const previousUnitRef = useRef(unit);
  const handleUnitChange = useEffectEvent(() => {
    const wasValueTyped = Object.is(parseAmount(typedText, locale, previousUnitRef.current), value);
    previousUnitRef.current = unit;
    if (wasValueTyped && !isValueTyped) onChange(typedAmount);
  });
  useEffect(() => handleUnitChange(), [unit]);

  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      autoCorrect={false}
      value={isValueTyped ? typedText : valueText}
      onChange={handleChange}
      {...fieldProps}
    />
  );
}
