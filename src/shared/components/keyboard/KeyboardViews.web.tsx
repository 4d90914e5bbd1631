import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { KeyboardScrollViewProps, KeyboardViewProps } from './KeyboardViews';

// The browser resizes the viewport for its on-screen keyboard, so the layout needs no adjustment.

export function KeyboardRoot({ children }: { children: ReactNode }) {
  return children;
}

export function KeyboardSafeView({ enabled: _enabled, ...props }: KeyboardViewProps) {
  return <View {...props} />;
}

export function KeyboardAttachedView({ enabled: _enabled, ...props }: KeyboardViewProps) {
  return <View {...props} />;
}

export function KeyboardScrollView({ bottomOffset: _offset, ...props }: KeyboardScrollViewProps) {
  return <ScrollView {...props} />;
}

/** The keyboard never overlaps the viewport. */
export function useIsKeyboardVisible(): boolean {
  return false;
}
