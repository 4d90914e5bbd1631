import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Outlasts the opening of a modal. Android shows no keyboard until its window has the focus. */
const AUTO_FOCUS_DELAY_MS = 300;

/** Replaces `autoFocus` for an input in a modal. Returns the ref to give that input. */
export function useModalAutoFocus(isEnabled: boolean): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);

  return inputRef;
}

/**
 * The bottom margin that keeps a modal's content above Android's keyboard, for which its window
 * does not resize. On iOS the sheet and dialog libraries avoid the keyboard themselves.
 */
export function useModalKeyboardMargin(): number | undefined {
  return useKeyboardState((keyboard) =>
    Platform.OS === 'android' && keyboard.isVisible ? keyboard.height : undefined,
  );
}
