import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { toInstant, toLocalDate, toLocalTime, type Instant } from '@domain/dates/instant';
import type { LocalDate } from '@domain/dates/localDate';
import type { LocalTime } from '@domain/dates/localTime';
import { MS_PER_MINUTE } from '@domain/dates/units';

/** For event handlers. Components read `useToday` or `useCurrentTime` instead. */
export function getNow(): Instant {
  return toInstant(Date.now());
}

const TodayContext = createContext(toLocalDate(getNow()));
const TimeContext = createContext(toLocalTime(getNow()));

type ClockProviderProps = { children: ReactNode };

/** Updates at the start of each minute and on every return to the foreground. */
export function ClockProvider({ children }: ClockProviderProps) {
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const updateNow = () => setNow(getNow());
    const timer = setInterval(updateNow, MS_PER_MINUTE - (Date.parse(now) % MS_PER_MINUTE));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [now]);

  return (
    <TodayContext value={toLocalDate(now)}>
      <TimeContext value={toLocalTime(now)}>{children}</TimeContext>
    </TodayContext>
  );
}

export function useToday(): LocalDate {
  return use(TodayContext);
}

/** Re-renders the caller every minute. */
export function useCurrentTime(): LocalTime {
  return use(TimeContext);
}
