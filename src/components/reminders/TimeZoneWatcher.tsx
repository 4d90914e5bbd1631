import { reloadAppAsync } from 'expo';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useCurrentTime } from '@/shared/clock';

/**
 * Hermes keeps the time zone of its start, so the app reloads after a change, which also
 * reschedules every reminder. It is mounted with the tabs, and so waits for editors to close.
 */
export function TimeZoneWatcher() {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const currentTime = useCurrentTime();

  useEffect(() => {
    if (!isFocused || !runtime.services.timeZoneMonitor?.hasChanged()) return;
    void runtime.flushStorage().then((isSaved) => isSaved && void reloadAppAsync());
  }, [runtime, isFocused, currentTime]);

  return null;
}
