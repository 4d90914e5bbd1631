import type { Ref } from 'react';
import { TextInput, type FocusEvent, type TextInputProps } from 'react-native';

type FieldInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The browser resizes the viewport for its keyboard, so inputs in sheets need no special handling. */
export function FieldInput({ selectTextOnFocus, onFocus, ...props }: FieldInputProps) {
  // react-native-web selects on a timer. In a busy page that fires after the first keystrokes, and
  // the next one replaces them.
  function handleFocus(event: FocusEvent) {
    if (selectTextOnFocus) (event.target as unknown as HTMLInputElement).select();
    onFocus?.(event);
  }

  return <TextInput onFocus={handleFocus} {...props} />;
}
