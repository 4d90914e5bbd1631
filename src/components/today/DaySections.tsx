import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { selectDayGroups } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { useScrollPadding } from '@/shared/components/Screen';
import { sizes, spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';

import { INITIAL_ROW_COUNT, WINDOW_SIZE } from '../routines/DayRoutines';

type DaySectionsProps = {
  date: LocalDate;
  /** One element for each list item. The first one contains the routines. */
  children: ReactNode;
};

/** Today's scrolling content, as a virtualized list. */
export function DaySections({ date, children }: DaySectionsProps) {
  const today = useToday();
  const paddingBottom = useScrollPadding();
  const isFilledByRoutines = useAppSelector(
    (state) => selectDayGroups(state, date, today).due.length >= INITIAL_ROW_COUNT,
  );
  const sections = Children.toArray(children).filter(isValidElement);

  return (
    <FlatList
      data={sections}
      renderItem={renderSection}
      initialNumToRender={isFilledByRoutines ? 1 : sections.length}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

function renderSection({ item }: { item: ReactElement }) {
  return item;
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
});
