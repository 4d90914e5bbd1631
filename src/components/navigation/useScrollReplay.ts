import { useEffect, useRef, type UIEvent } from 'react';

/**
 * Repeats a screen's last scroll event when the screen is shown again. react-native-web reports
 * the end of a scroll 100 ms late, and a screen that was covered by then reports an offset of 0.
 */
export function useScrollReplay(isFocused: boolean) {
  const scrollerRef = useRef<EventTarget>(null);

  useEffect(() => {
    if (isFocused) scrollerRef.current?.dispatchEvent(new Event('scroll'));
  }, [isFocused]);

  return function recordScroller(event: UIEvent) {
    scrollerRef.current = event.target;
  };
}
