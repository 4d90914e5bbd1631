import { getLocales } from 'expo-localization';

import { selectWeekStart } from '@/db/selectors/rows';
import { useCurrentTime, useToday } from '@/shared/clock';
import type { ScheduleContext } from '@domain/phrases/tokens';

import { useAppSelector } from './store';

const SAMPLE_DATE = new Date(2000, 10, 22).toLocaleDateString(getLocales()[0].languageTag);
/** Also true for a locale with non-Latin digits, in which neither number is found. */
const IS_DAY_FIRST = SAMPLE_DATE.indexOf('22') <= SAMPLE_DATE.indexOf('11');

/** The context in which `parseSchedule` reads what the user types. */
export function useScheduleContext(): ScheduleContext {
  const today = useToday();
  const currentTime = useCurrentTime();
  const weekStart = useAppSelector(selectWeekStart);
  return { today, currentTime, weekStart, isDayFirst: IS_DAY_FIRST };
}
