import BellOff from '@lucide/icons/icons/bell-off';

import { useReminderState } from '@/hooks/reminders/useReminderEngine';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import type { ReminderEngine } from '@/reminders/ReminderEngine';
import type { Notifier } from '@/services/notifier/Notifier';
import { Notice } from '@/shared/components/Notice';

type PermissionNoticeProps = { engine: ReminderEngine; notifier: Notifier };

/** What limits reminders on this device, and how to lift the limit. */
export function PermissionNotice({ engine, notifier }: PermissionNoticeProps) {
  const { permission } = useReminderState(engine);
  const [hasRequested] = useDeviceSetting('hasRequestedNotificationPermission');
  const { openSettings, deliversWhenClosed } = notifier;
  if (!permission) return null;

  if (permission.status === 'denied' && !openSettings) {
    return (
      <Notice
        icon={BellOff}
        message="Reminders are off on this device. To get them, allow notifications for this site in your browser’s settings."
      />
    );
  }
  if (permission.status === 'denied' && openSettings && hasRequested) {
    return (
      <Notice
        icon={BellOff}
        message="Reminders are off on this device. To get them, allow notifications for Waylight in the system settings."
        action={{ label: 'Open system settings', onPress: () => openSettings('notifications') }}
      />
    );
  }
  if (permission.status !== 'granted') {
    return (
      <Notice
        message="Reminders need your permission on this device."
        action={{ label: 'Allow notifications', onPress: () => engine.requestPermission() }}
      />
    );
  }
  if (!permission.allowsExactAlarms && openSettings) {
    return (
      <Notice
        message="Reminders may arrive late. Allow alarms for Waylight to get them on the minute."
        action={{ label: 'Allow alarms', onPress: () => openSettings('alarms') }}
      />
    );
  }
  if (!deliversWhenClosed) {
    return <Notice message="In a browser, reminders arrive only while Waylight is open." />;
  }
  return null;
}
