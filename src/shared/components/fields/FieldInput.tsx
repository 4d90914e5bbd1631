import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { SheetContext } from '../sheet/SheetContext';

type FieldInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Inside a sheet, the input must report its focus so that the sheet rises above the keyboard. */
export function FieldInput(props: FieldInputProps) {
  // The library types its ref as the gesture handler's wrapper, but forwards the native input.
  const Input = use(SheetContext)
    ? (BottomSheetTextInput as ComponentType<FieldInputProps>)
    : TextInput;
  return <Input {...props} />;
}
