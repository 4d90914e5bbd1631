import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '@/theme/theme';
import type { CalendarLayer } from '@domain/calendar/dayContents';
import type { CalendarView } from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { TodoSort } from '@domain/todos/sorting';
import type { TodoView } from '@domain/todos/views';

/** Belongs to the device: it is never synced, and it survives sign-out. */
export type DeviceSettings = {
  themePreference: ThemePreference;
  todoSort: TodoSort;
  lastTodoView: TodoView;
  lastTodoListId: Id | null;
  /** The collapsed groups of the Anytime view. Null stands for the to-dos without a list. */
  collapsedTodoListIds: (Id | null)[];
  calendarView: CalendarView;
  hiddenCalendarLayers: CalendarLayer[];
  /** The device calendars to show. Null while the feature is switched off. */
  deviceCalendarIds: string[] | null;
  hasRequestedNotificationPermission: boolean;
  reminderCardHiddenUntil: LocalDate | null;
  /** Sent with a password reset until it completes, so that it outlasts a restart. */
  resetRequesterId: Id | null;
  /** The device key of the account that signed out, until the next sign-in. */
  lastDeviceKey: Id | null;
  /** Set when unsent ops were found corrupt, until the user dismisses the notice. */
  hasCorruptionNotice: boolean;
};

const initialState: DeviceSettings = {
  themePreference: 'dark',
  todoSort: 'date',
  lastTodoView: 'today',
  lastTodoListId: null,
  collapsedTodoListIds: [],
  calendarView: 'month',
  hiddenCalendarLayers: [],
  deviceCalendarIds: null,
  hasRequestedNotificationPermission: false,
  reminderCardHiddenUntil: null,
  resetRequesterId: null,
  lastDeviceKey: null,
  hasCorruptionNotice: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(settings, action: PayloadAction<Partial<DeviceSettings>>) {
      Object.assign(settings, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
