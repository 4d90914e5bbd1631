import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDateParam } from '@/hooks/calendar/useDateParam';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { useToday } from '@/shared/clock';
import {
  CALENDAR_VIEWS,
  isBrowsableDate,
  turnPage,
  type CalendarView,
} from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';

import { useFullMonthHeight } from './useFullMonthHeight';

/** The share of the full-height month that scrolls away to show the picked day's list. */
const REVEAL_SHARE = 0.6;

/**
 * The calendar's selected date. A link sets it through the route, but a pick is local state, so
 * that it does not re-render the navigator. A selection of today follows today past midnight.
 */
function useSelectedDate() {
  const today = useToday();
  const linkedDate = useDateParam();
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);

  function selectDate(date: LocalDate) {
    if (!isBrowsableDate(date)) return;
    setPickedDate(date === today ? null : date);
    if (linkedDate) router.setParams({ date: undefined });
  }

  return [linkedDate ?? pickedDate ?? today, selectDate] as const;
}

/** The route's `view` parameter overrides the device's stored view until the user picks one. */
function useCalendarView() {
  const params = useLocalSearchParams();
  const [storedView, setStoredView] = useDeviceSetting('calendarView');
  const linkedView = CALENDAR_VIEWS.find((view) => view === params.view);

  function selectView(view: CalendarView) {
    setStoredView(view);
    if (linkedView) router.setParams({ view: undefined });
  }

  return [linkedView ?? storedView, selectView] as const;
}

/** The selected date and the view. Each action also scrolls its result into view. */
export function useCalendarNavigation() {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const [view, setView] = useCalendarView();
  const fullHeight = useFullMonthHeight();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToOffset(y: number) {
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function pickDate(date: LocalDate) {
    setSelectedDate(date);
    if (view === 'full') scrollToOffset(fullHeight * REVEAL_SHARE);
  }

  function jumpToDate(date: LocalDate) {
    setSelectedDate(date);
    scrollToOffset(0);
  }

  function changeView(nextView: CalendarView) {
    setView(nextView);
    scrollToOffset(0);
  }

  function openDay(date: LocalDate) {
    setSelectedDate(date);
    changeView('month');
  }

  const turnPages = (step: number) => jumpToDate(turnPage(selectedDate, view, step, today));

  return { selectedDate, view, scrollRef, pickDate, jumpToDate, openDay, turnPages, changeView };
}
