import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useImperativeHandle, type ComponentType, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useModalAutoFocus } from '../keyboard/modalKeyboard';
import { SheetContext } from '../sheet/SheetContext';

type FieldInputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library's input makes the sheet rise above the keyboard. On Android, `Sheet` does that itself.
// Its ref is typed as the gesture handler's wrapper, but is the native input.
const SheetTextInput = (
  Platform.OS === 'android' ? TextInput : BottomSheetTextInput
) as ComponentType<FieldInputProps>;

export function FieldInput(props: FieldInputProps) {
  return use(SheetContext) ? <SheetFieldInput {...props} /> : <TextInput {...props} />;
}

function SheetFieldInput({ ref, autoFocus = false, ...props }: FieldInputProps) {
  const inputRef = useModalAutoFocus(autoFocus);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return <SheetTextInput ref={inputRef} {...props} />;
}
