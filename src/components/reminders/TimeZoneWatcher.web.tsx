import { useEffect, useRef } from 'react';

import { useReminderEngine } from '@/hooks/reminders/useReminderEngine';
import { useCurrentTime } from '@/shared/clock';

/** A browser applies a new time zone at once, so only the reminders need rescheduling. */
export function TimeZoneWatcher() {
  const engine = useReminderEngine();
  const currentTime = useCurrentTime();
  const lastOffsetRef = useRef<number>(undefined);

  useEffect(() => {
    const offset = new Date().getTimezoneOffset();
    if (offset !== (lastOffsetRef.current ?? offset)) void engine?.reconcile();
    lastOffsetRef.current = offset;
  }, [engine, currentTime]);

  return null;
}
