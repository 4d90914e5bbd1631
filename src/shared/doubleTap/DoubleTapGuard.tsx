import { useNavigationContainerRef } from 'expo-router';
import type { Route } from 'expo-router/react-navigation';
import { createContext, use, useLayoutEffect, useRef, type ReactNode } from 'react';

import { TapInterceptor } from './TapInterceptor';

const ViewChangeContext = createContext(() => {});

type DoubleTapGuardProps = { children: ReactNode };

/**
 * Discards the second tap of a double tap if the first one changed the view: the focused route, or
 * anything reported with `useReportViewChange`. Repeated taps on an unchanged view all count.
 */
export function DoubleTapGuard({ children }: DoubleTapGuardProps) {
  const navigationRef = useNavigationContainerRef();
  const changeCountRef = useRef(0);

  function reportViewChange() {
    changeCountRef.current += 1;
  }

  function getViewKey() {
    const route = navigationRef.current?.getCurrentRoute() as Route<string> | undefined;
    return `${route?.key}/${changeCountRef.current}`;
  }

  return (
    <ViewChangeContext value={reportViewChange}>
      <TapInterceptor getViewKey={getViewKey}>{children}</TapInterceptor>
    </ViewChangeContext>
  );
}

/** Returns a function to call when a tap puts other controls in its place without navigating. */
export function useReportViewChange(): () => void {
  return use(ViewChangeContext);
}

/** Reports a view change when the caller mounts or unmounts, and when `viewKey` changes. */
export function useDoubleTapGuard(viewKey?: string): void {
  const reportViewChange = useReportViewChange();
  useLayoutEffect(() => {
    reportViewChange();
    return reportViewChange;
  }, [reportViewChange, viewKey]);
}
