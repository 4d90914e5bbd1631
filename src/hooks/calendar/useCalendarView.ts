import { router, useLocalSearchParams } from 'expo-router';

import { CALENDAR_VIEWS, type CalendarView } from '@domain/calendar/pages';

import { useDeviceSetting } from '../useDeviceSetting';

/** The route's `view` parameter overrides the device's stored view until the user picks one. */
export function useCalendarView() {
  const params = useLocalSearchParams();
  const [storedView, setStoredView] = useDeviceSetting('calendarView');
  const linkedView = CALENDAR_VIEWS.find((view) => view === params.view);

  function selectView(view: CalendarView) {
    setStoredView(view);
    if (linkedView) router.setParams({ view: undefined });
  }

  return [linkedView ?? storedView, selectView] as const;
}
