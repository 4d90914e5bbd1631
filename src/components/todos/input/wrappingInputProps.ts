import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { TextSpan } from '@domain/text/search';

export type WrappingInputProps = Omit<TextInputProps, 'value' | 'style'> & {
  ref?: Ref<TextInput>;
  value: string;
  /** The phrases of `value` to highlight. */
  spans?: readonly TextSpan[];
  /** Taller text scrolls inside the input. */
  maxHeight?: number;
  /** Called for Enter, which keeps the focus. */
  onSubmit: () => void;
};
