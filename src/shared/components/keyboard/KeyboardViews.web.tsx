import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

// The browser resizes the viewport for its on-screen keyboard, so the layout needs no adjustment.

export function KeyboardRoot({ children }: { children: ReactNode }) {
  return children;
}

export function KeyboardSafeView(props: ViewProps) {
  return <View {...props} />;
}

/** The keyboard never overlaps the viewport. */
export function useIsKeyboardVisible(): boolean {
  return false;
}
