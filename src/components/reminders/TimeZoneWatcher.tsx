import { reloadAppAsync } from 'expo';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { TextInput } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useCurrentTime } from '@/shared/clock';
import { useIsModalOpen } from '@/shared/components/dialog/DialogProvider';

/**
 * Hermes keeps the time zone of its start, so the app reloads after a change, which also
 * reschedules every reminder. It is mounted with the tabs, and waits until no editor, sheet,
 * dialog or focused input could hold a draft.
 */
export function TimeZoneWatcher() {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isModalOpen = useIsModalOpen();
  const currentTime = useCurrentTime();

  useEffect(() => {
    if (!isFocused || isModalOpen || TextInput.State.currentlyFocusedInput()) return;
    if (!runtime.services.timeZoneMonitor?.hasChanged()) return;

    let isCancelled = false;
    void runtime.flushStorage().then((isSaved) => {
      if (isSaved && !isCancelled) void reloadAppAsync();
    });
    return () => {
      isCancelled = true;
    };
  }, [runtime, isFocused, isModalOpen, currentTime]);

  return null;
}
