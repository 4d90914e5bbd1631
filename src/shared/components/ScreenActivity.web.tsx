import { useIsFocused } from 'expo-router';
import { Suspense, use, type ReactNode } from 'react';

const PENDING_PROMISE = new Promise<never>(() => {});

type ScreenActivityProps = { children: ReactNode };

/**
 * Suspends `children` while their screen is covered. A covered screen has `display: none`, in
 * which FlashList measures every row as 0 high and mounts them all. React's `Activity` is no
 * substitute: it runs the cleanup that disposes FlashList, which then throws if its data shrinks.
 */
export function ScreenActivity({ children }: ScreenActivityProps) {
  return (
    <Suspense>
      <FocusGate>{children}</FocusGate>
    </Suspense>
  );
}

function FocusGate({ children }: ScreenActivityProps) {
  return useIsFocused() ? children : use(PENDING_PROMISE);
}
