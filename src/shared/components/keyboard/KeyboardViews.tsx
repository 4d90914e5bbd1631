import type { ComponentType, ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

export type KeyboardViewProps = ViewProps & { enabled?: boolean };

export type KeyboardScrollViewProps = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** The distance to keep between the caret and the keyboard. */
  bottomOffset: number;
};

/** Wraps the app once. */
export function KeyboardRoot({ children }: { children: ReactNode }) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Shrinks to the space above the keyboard. */
export function KeyboardSafeView(props: KeyboardViewProps) {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

/** Rises by the height of the keyboard. */
export function KeyboardAttachedView(props: KeyboardViewProps) {
  return <KeyboardStickyView {...props} />;
}

/** Scrolls the focused input into the space above the keyboard, which iOS lets a drag dismiss. */
export function KeyboardScrollView(props: KeyboardScrollViewProps) {
  // The library's ref type is a ScrollView with one more method.
  const AwareScrollView = KeyboardAwareScrollView as ComponentType<KeyboardScrollViewProps>;
  return <AwareScrollView keyboardDismissMode="interactive" {...props} />;
}

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}
