import { dequal } from 'dequal/lite';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { statusChanged } from '@/db/statusSlice';
import type { AppStore } from '@/db/store';
import type { DeviceCalendars } from '@/services/deviceCalendars/DeviceCalendars';
import { useServices } from '@/services/ServicesContext';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { listDeviceOccurrences, replaceOccurrencesInRange } from '@domain/calendar/deviceEvents';
import { getMonthRange, type DateRange, type LocalDate } from '@domain/dates/localDate';

import { useAppStore } from '../store';
import { useDeviceSetting } from '../useDeviceSetting';

async function readOccurrences(
  service: DeviceCalendars,
  chosenIds: readonly string[],
  range: DateRange,
) {
  // A chosen calendar may have been removed from the device since.
  const calendars = (await service.listCalendars()).filter(({ id }) => chosenIds.includes(id));
  const calendarIds = calendars.map(({ id }) => id);
  return listDeviceOccurrences(await service.listEvents(calendarIds, range), calendars, range);
}

async function loadOccurrences(store: AppStore, service: DeviceCalendars, range: DateRange) {
  const chosenIds = store.getState().settings.deviceCalendarIds;
  if (!chosenIds?.length) return;
  const loaded = (await service.hasPermission())
    ? await readOccurrences(service, chosenIds, range)
    : null;

  const { settings, status } = store.getState();
  if (settings.deviceCalendarIds !== chosenIds) return;
  const deviceOccurrences = loaded
    ? replaceOccurrencesInRange(status.deviceOccurrences, range, loaded)
    : [];
  if (dequal(deviceOccurrences, status.deviceOccurrences)) return;
  store.dispatch(statusChanged({ deviceOccurrences }));
}

/**
 * Keeps `selectDeviceOccurrences` filled for the months from `firstDate` to `lastDate`. The device
 * reports no changes, so they are read again whenever the app returns to the foreground.
 */
export function useLoadDeviceEvents(firstDate: LocalDate, lastDate: LocalDate): void {
  const { deviceCalendars } = useServices();
  const store = useAppStore();
  const { showToast } = useToast();
  const [calendarIds] = useDeviceSetting('deviceCalendarIds');
  const { start } = getMonthRange(firstDate);
  const { end } = getMonthRange(lastDate);

  const refreshEvents = useEffectEvent((service: DeviceCalendars, range: DateRange) => {
    loadOccurrences(store, service, range).catch(() =>
      showToast({ message: 'Your phone’s calendars couldn’t be read' }),
    );
  });

  useEffect(() => {
    if (!deviceCalendars || calendarIds === null) return;
    refreshEvents(deviceCalendars, { start, end });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshEvents(deviceCalendars, { start, end });
    });
    return () => subscription.remove();
  }, [deviceCalendars, calendarIds, start, end]);
}
