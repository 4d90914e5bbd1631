import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { SheetContext } from '../sheet/SheetContext';

/** Outlasts the opening of a sheet. Android shows no keyboard until its window has the focus. */
const AUTO_FOCUS_DELAY_MS = 300;

type FieldInputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref as the gesture handler's wrapper, but forwards the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<FieldInputProps>;

export function FieldInput(props: FieldInputProps) {
  return use(SheetContext) ? <SheetFieldInput {...props} /> : <TextInput {...props} />;
}

/** Reports its focus, so that the sheet rises above the keyboard. */
function SheetFieldInput({ ref, autoFocus, ...props }: FieldInputProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return <SheetTextInput ref={inputRef} {...props} />;
}
