import type { LucideIconData } from '@lucide/icons';
import AlarmClock from '@lucide/icons/icons/alarm-clock';
import Bell from '@lucide/icons/icons/bell';
import BellOff from '@lucide/icons/icons/bell-off';

import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/shared/clock';

import { useReminderEngine, useReminderState } from './useReminderEngine';
import { useDeviceSetting } from '../useDeviceSetting';

type DeliveryProblem = {
  icon: LucideIconData;
  title: string;
  advice: string;
  action?: { label: string; onPress: () => void };
};

/** The missing permission, if any, that silences or delays reminders on this device. */
export function useDeliveryProblem(): DeliveryProblem | undefined {
  const engine = useReminderEngine();
  const { permission } = useReminderState(engine);
  const openSettings = useServices().notifier?.openSettings;
  const [hasRequested] = useDeviceSetting('hasRequestedNotificationPermission');
  if (!engine || !permission) return undefined;

  if (permission.status === 'denied' && !openSettings) {
    return {
      icon: BellOff,
      title: 'Reminders are off on this device',
      advice: 'To get them, allow notifications for this site in your browser’s settings.',
    };
  }
  if (permission.status === 'denied' && openSettings && hasRequested) {
    return {
      icon: BellOff,
      title: 'Reminders are off on this device',
      advice: 'To get them, allow notifications for Waylight in the system settings.',
      action: { label: 'Open system settings', onPress: () => openSettings('notifications') },
    };
  }
  if (permission.status !== 'granted') {
    return {
      icon: Bell,
      title: 'Reminders need your permission',
      advice: 'They stay silent on this device until you allow them.',
      action: { label: 'Allow notifications', onPress: () => engine.requestPermission() },
    };
  }
  if (!permission.allowsExactAlarms && openSettings) {
    return {
      icon: AlarmClock,
      title: 'Reminders may arrive late',
      advice: 'Allow alarms for Waylight to get them on the minute.',
      action: { label: 'Allow alarms', onPress: () => openSettings('alarms') },
    };
  }
  return undefined;
}

/** Whether this device has reminders that it cannot deliver on time, and Today should say so. */
export function useIsReminderCardDue(): boolean {
  const problem = useDeliveryProblem();
  const { hasReminders = false } = useReminderState(useReminderEngine());
  const [hiddenUntil] = useDeviceSetting('reminderCardHiddenUntil');
  const today = useToday();
  return problem !== undefined && hasReminders && (hiddenUntil === null || today >= hiddenUntil);
}
