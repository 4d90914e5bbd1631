import { useIsFocused, useSegments } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { Suspense, use, type ReactNode } from 'react';

const PENDING_PROMISE = new Promise<never>(() => {});

type ScreenActivityProps = { children: ReactNode };

/**
 * Suspends `children` while their screen is covered. A covered screen has `display: none`, in
 * which FlashList measures every row as 0 high and mounts them all. React's `Activity` is no
 * substitute: it runs the cleanup that disposes FlashList, which then throws if its data shrinks.
 */
export function ScreenActivity({ children }: ScreenActivityProps) {
  // Read outside the boundary: a component that suspends on mount never subscribes to anything.
  const isFocused = useIsFocused();
  const segments: string[] = useSegments();
  // A tab keeps its layout while another tab is shown.
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const hasLayout = isFocused || (isInTab && segments.includes('(tabs)'));
  return (
    <Suspense>
      <SuspenseGate isOpen={hasLayout}>{children}</SuspenseGate>
    </Suspense>
  );
}

function SuspenseGate({ isOpen, children }: ScreenActivityProps & { isOpen: boolean }) {
  return isOpen ? children : use(PENDING_PROMISE);
}
