import {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type AndroidChannel,
  type Event,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Reminder, ReminderKind } from '@domain/reminders/types';

import type { ReminderResponse } from './Notifier';

/** With this id, Notifee makes a press launch the app on Android. */
export const TAP_ACTION_ID = 'default';

const DONE_BUTTON = { id: 'done', title: 'Done' } as const;
const SNOOZE_BUTTON = { id: 'snooze', title: 'Snooze' } as const;

const BUTTONS: Record<ReminderKind, (typeof DONE_BUTTON | typeof SNOOZE_BUTTON)[]> = {
  event: [SNOOZE_BUTTON],
  review: [SNOOZE_BUTTON],
  routine: [DONE_BUTTON, SNOOZE_BUTTON],
  todo: [DONE_BUTTON, SNOOZE_BUTTON],
};

/** Android fixes a channel's sound and importance when it is first created. */
export const ANDROID_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  sound: 'default',
  importance: AndroidImportance.HIGH,
};

/** JavaScript starts only when a scene connects, so each button must bring the app forward. */
export const IOS_CATEGORIES: IOSNotificationCategory[] = Object.entries(BUTTONS).map(
  ([id, buttons]) => ({ id, actions: buttons.map((button) => ({ ...button, foreground: true })) }),
);

export function toNotification(reminder: Reminder): Notification {
  const { kind } = reminder.target;
  const body = escapeMarkup(reminder.body);
  return {
    id: reminder.id,
    title: escapeMarkup(reminder.title),
    body,
    data: { reminder: JSON.stringify(reminder) },
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      // The default style cuts the body off after one line.
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: TAP_ACTION_ID },
      actions: BUTTONS[kind].map(({ id, title }) => ({ title, pressAction: { id } })),
    },
    ios: { categoryId: kind, sound: 'default' },
  };
}

/** Notifee renders titles and bodies as HTML on Android, and as plain text on iOS. */
function escapeMarkup(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

export function toReminder(notification: Notification | undefined): Reminder | undefined {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? (JSON.parse(json) as Reminder) : undefined;
}

export function toResponse({ type, detail }: Event): ReminderResponse | undefined {
  const reminder = toReminder(detail.notification);
  if (!reminder) return undefined;
  if (type === EventType.PRESS) return { action: 'open', reminder };
  if (type !== EventType.ACTION_PRESS) return undefined;

  const button = BUTTONS[reminder.target.kind].find(({ id }) => id === detail.pressAction?.id);
  return button && { action: button.id, reminder };
}
