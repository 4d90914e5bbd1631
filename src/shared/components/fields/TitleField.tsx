import { Keyboard } from 'react-native';

import { MAX_TITLE_LENGTH } from '@domain/text/text';

import { TextField, type TextFieldProps } from './TextField';

const LINE_BREAKS = /[\r\n]+/g;

type TitleFieldProps = Omit<TextFieldProps, 'label'> & { label?: string };

/** A record's title. It wraps so that all of it can be read, but holds no line breaks. */
export function TitleField({ label = 'Title', onChange, ...props }: TitleFieldProps) {
  return (
    <TextField
      label={label}
      isWrapping
      maxLength={MAX_TITLE_LENGTH}
      enterKeyHint="done"
      // react-native-web does not implement `submitBehavior`, which supersedes this prop.
      blurOnSubmit
      onSubmitEditing={() => Keyboard.dismiss()}
      onChange={(text) => onChange(text.replace(LINE_BREAKS, ' '))}
      {...props}
    />
  );
}
