import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCalendarView } from '@/hooks/calendar/useCalendarView';
import { useSelectedDate } from '@/hooks/calendar/useSelectedDate';
import { useToday } from '@/shared/clock';
import { turnPage, type CalendarView } from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';

import { useFullMonthHeight } from './useFullMonthHeight';

/** The share of the full-height month that scrolls away to show the picked day's list. */
const REVEAL_SHARE = 0.6;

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
