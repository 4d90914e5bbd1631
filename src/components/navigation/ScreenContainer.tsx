import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

export const STACK_PRESENTATION = 'card';

/** True for an unselected tab. A covered screen is not hidden, because a back swipe reveals it. */
export function useIsScreenHidden(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ type, routes, index }) => type === 'tab' && routes[index]?.key !== key,
  );
}

export type ScreenContainerProps = { children: ReactNode };

/** The native navigators detach a hidden screen's views themselves. */
export function ScreenContainer({ children }: ScreenContainerProps) {
  return children;
}
