import { useEffect, useEffectEvent, useRef } from 'react';

import type { TapInterceptorProps } from './TapInterceptor';

/** A responder cannot cancel a browser's click. The browser numbers repeated taps in `detail`. */
export function TapInterceptor({ getViewKey, children }: TapInterceptorProps) {
  const firstViewKeyRef = useRef<string>(null);

  const interceptEvent = useEffectEvent((event: MouseEvent) => {
    if (event.detail <= 1) {
      firstViewKeyRef.current = getViewKey();
    } else if (getViewKey() !== firstViewKeyRef.current) {
      event.preventDefault();
      event.stopPropagation();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('mousedown', (event) => interceptEvent(event), options);
    window.addEventListener('click', (event) => interceptEvent(event), options);
    return () => controller.abort();
  }, []);

  return children;
}
