import { useEffect, useState } from 'react';

/**
 * On unmount, focuses the element that was active before the first render. Modal records that
 * element only after mounting, when an `autoFocus` field has already taken the focus.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);

  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
