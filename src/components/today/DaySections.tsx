import { Children, isValidElement, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { selectDayGroups } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { useScrollPadding } from '@/shared/components/Screen';
import { sizes, spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';

import { INITIAL_ROW_COUNT } from '../routines/DayRoutines';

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
  const [contentHeight, setContentHeight] = useState(0);
  const sections = Children.toArray(children).filter(isValidElement);
  // A section may hold a sheet with typed text, and the list never unmounts its initial items.
  const [mountedCount, setMountedCount] = useState(isFilledByRoutines ? 1 : sections.length);

  const renderSection = ({ item, index }: ListRenderItemInfo<ReactElement>) => (
    <View onLayout={() => setMountedCount((count) => Math.max(count, index + 1))}>{item}</View>
  );

  return (
    <FlatList
      data={sections}
      renderItem={renderSection}
      initialNumToRender={mountedCount}
      // The list waits for its nested lists. In a browser, unless it renders again when they have
      // grown, it then mounts further sections only in an idle callback, which may never run.
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      extraData={contentHeight}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
});
