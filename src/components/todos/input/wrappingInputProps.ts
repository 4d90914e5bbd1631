import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { sizes } from '@/theme/tokens';
import type { TextSpan } from '@domain/text/search';

/** Longer text scrolls inside the input. */
export const MAX_INPUT_HEIGHT = sizes.field * 2.5;

export type WrappingInputProps = Omit<TextInputProps, 'value' | 'style'> & {
  ref?: Ref<TextInput>;
  value: string;
  /** The phrases of `value` to highlight. */
  spans?: readonly TextSpan[];
  /** Called for Enter, which keeps the focus. */
  onSubmit: () => void;
};
