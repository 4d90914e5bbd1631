import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useReminderState } from '@/hooks/reminders/useReminderEngine';
import { useAppStore } from '@/hooks/store';
import type { ReminderEngine } from '@/reminders/ReminderEngine';
import { isOccurrenceMissing } from '@/reminders/targets';
import { getNow } from '@/shared/clock';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { toLocalDate } from '@domain/dates/instant';
import type { ReminderTarget } from '@domain/reminders/types';

function getTargetHref({ kind, id, date }: ReminderTarget): Href {
  switch (kind) {
    case 'event':
      return { pathname: '/events/[id]', params: { id, date } };
    case 'todo':
      return { pathname: '/todos/[id]', params: { id } };
    case 'routine':
    case 'review':
      // Today has no parameter, so that the screen still rolls over at midnight.
      return { pathname: '/', params: { date: date === toLocalDate(getNow()) ? undefined : date } };
  }
}

type TappedReminderRedirectProps = { engine: ReminderEngine };

/** Opens the item of a tapped notification, also one that launched the app. */
export function TappedReminderRedirect({ engine }: TappedReminderRedirectProps) {
  const { tappedTarget } = useReminderState(engine);
  const store = useAppStore();
  const { showToast } = useToast();

  useEffect(() => {
    if (!tappedTarget) return;
    engine.clearTappedTarget();
    router.navigate(getTargetHref(tappedTarget));
    if (isOccurrenceMissing(store.getState(), tappedTarget)) {
      showToast({ message: 'That repeat was deleted or moved. This is another one.' });
    }
  }, [engine, showToast, store, tappedTarget]);

  return null;
}
