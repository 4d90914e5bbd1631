import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { dequal } from 'dequal/lite';
import { Linking, Platform } from 'react-native';

import type { Reminder } from '@domain/reminders/types';

import {
  ANDROID_CHANNEL,
  IOS_CATEGORIES,
  TAP_ACTION_ID,
  toNotification,
  toReminder,
  toResponse,
} from './notifeeMapping';
import type { NotificationPermission, Notifier, ReminderResponse } from './Notifier';

/** Notifee throws on a timestamp that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

const PERMISSION_STATUSES: Record<AuthorizationStatus, NotificationPermission['status']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export function createNotifier(): Notifier | undefined {
  return {
    deliversWhenClosed: true,
    getPermission,
    requestPermission,
    openSettings,
    listPending,
    schedule: scheduleReminders,
    cancel: cancelReminders,
    dismissDelivered: () => notifee.cancelDisplayedNotifications(),
    setResponseHandler,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const settings = await notifee.getNotificationSettings();
  // Android still reports authorization when the user has switched off only the channel.
  const isChannelBlocked = await notifee.isChannelBlocked(ANDROID_CHANNEL.id);
  return {
    status: isChannelBlocked ? 'denied' : PERMISSION_STATUSES[settings.authorizationStatus],
    allowsExactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function requestPermission(): Promise<void> {
  await notifee.requestPermission();
}

function openSettings(page: 'notifications' | 'alarms'): Promise<void> {
  if (page === 'alarms') return notifee.openAlarmPermissionSettings();
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

async function listPending(): Promise<Reminder[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.flatMap(({ notification }) => toReminder(notification) ?? []);
}

async function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  if (reminders.length === 0) return;
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.setNotificationCategories(IOS_CATEGORIES);

  // Without the permission, Android stores an exact trigger but never arms it.
  const { allowsExactAlarms } = await getPermission();
  const type = allowsExactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  // Every trigger is attempted, even if another one fails.
  await Promise.all(
    reminders.map(async (reminder) => {
      await notifee.createTriggerNotification(toNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(Date.parse(reminder.fireAt), Date.now() + MIN_TRIGGER_DELAY_MS),
        alarmManager: { type },
      });
    }),
  );
}

async function cancelReminders(reminderIds: readonly string[]): Promise<void> {
  await Promise.all(reminderIds.map((id) => notifee.cancelTriggerNotification(id)));
}

function setResponseHandler(handler: (response: ReminderResponse) => Promise<void>): void {
  let lastResponse: ReminderResponse | undefined;

  async function handleEvent(event: Event): Promise<void> {
    const response = toResponse(event);
    // Android can report a press both as an event and as the initial notification.
    if (!response || dequal(response, lastResponse)) return;
    lastResponse = response;
    await handler(response);
    if (event.type === EventType.PRESS) await consumeInitialPress();
  }

  /** Android retains the last press until it is read. iOS reports a launch as an event instead. */
  async function consumeInitialPress(): Promise<void> {
    if (Platform.OS !== 'android') return;
    const detail = await notifee.getInitialNotification();
    // Android 12 and later also retain the press of a button. Without `pressAction`, `detail` comes
    // from the activity's intent, which outlives a reload.
    if (detail?.pressAction?.id === TAP_ACTION_ID)
      await handleEvent({ type: EventType.PRESS, detail });
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  void consumeInitialPress();
}
