import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';

/** Wraps the app once. */
export function KeyboardRoot({ children }: { children: ReactNode }) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Shrinks to the space above the keyboard. It must extend to the bottom of the window. */
export function KeyboardSafeView(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}
