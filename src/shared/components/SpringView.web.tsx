import { View, type ViewProps } from 'react-native';

import { useReducedMotion } from '../useReducedMotion';

const KEYFRAMES = { transform: ['scale(0.6)', 'scale(1)'] };
const TIMING = { duration: 240, easing: 'cubic-bezier(0.3, 1.7, 0.6, 1)' };

function startAnimation(view: unknown): void {
  if (view instanceof HTMLElement) view.animate(KEYFRAMES, TIMING);
}

/** The browser runs the animation. `Animated` would render on the main thread for each frame. */
export function SpringView(props: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return <View ref={isMotionReduced ? undefined : startAnimation} {...props} />;
}
