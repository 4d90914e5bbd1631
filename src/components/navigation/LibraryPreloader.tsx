import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useFormik } from 'formik';
import { useEffect } from 'react';
import { Dropdown } from 'react-native-element-dropdown';
import { Gesture } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';

import { selectHasAllRows } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { scheduleIdleTasks } from '@/shared/scheduleIdleTasks';
import { parseRow } from '@domain/records/validation';

/** With inline requires, reading an export evaluates its library. Parsing builds the schemas. */
const PRELOAD_TASKS = [
  () => parseRow('todos', {}),
  () => useFormik,
  () => Easing,
  () => Gesture,
  () => useBottomSheet,
  () => Dropdown,
];

type LibraryPreloaderProps = {
  /** Counts from the moment when the rows have loaded. */
  delayMs: number;
};

/** Evaluates the libraries of editors and sheets, so that the first of each opens without delay. */
export function LibraryPreloader({ delayMs }: LibraryPreloaderProps) {
  const hasAllRows = useAppSelector(selectHasAllRows);

  useEffect(
    () => (hasAllRows ? scheduleIdleTasks(PRELOAD_TASKS, delayMs) : undefined),
    [hasAllRows, delayMs],
  );

  return null;
}
