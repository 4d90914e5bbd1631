import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';

import { spacing } from '@/theme/tokens';

import { useLingeringRows } from '../lingeringRows';
import { CardListRow } from './CardListRow';
import { ScreenList, type ScreenListProps } from './ScreenList';
import { Section, type SectionProps } from './Section';

export type CardListSection<Item> = {
  key: string;
  heading?: SectionProps;
  items: readonly Item[];
  /** Shows only the heading. */
  isCollapsed?: boolean;
};

type RowEntry<Item> = {
  type: 'row';
  item: Item;
  sectionKey: string;
  isFirst: boolean;
  isLast: boolean;
};

type Entry<Item> = RowEntry<Item> | { type: 'heading'; sectionKey: string; heading?: SectionProps };

export type CardListRef<Item> = FlashListRef<Entry<Item>>;

type CardListProps<Item> = Pick<
  ScreenListProps<Entry<Item>>,
  'ref' | 'scrollResetKey' | 'onEndReached' | 'onScroll' | 'scrollEnabled'
> & {
  /** A section without items is omitted. Rows linger after a tick (see `useLingeringRows`). */
  sections: readonly CardListSection<Item>[];
  /** `separate` is for items that each render their own card. */
  variant?: 'joined' | 'separate';
  /** Must be unique within a section. */
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row must not keep state that belongs to its item. */
  renderItem: (item: Item, sectionKey: string) => ReactNode;
  /** Rows of different types are recycled separately. */
  getItemType?: (item: Item) => string;
  /** For each row of a `joined` list. */
  rowStyle?: ViewStyle;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
};

const lastRowEntries = new WeakMap<object, RowEntry<object>>();

/** Reuses an equal entry of the same item, because FlashList renders the cell of each new entry. */
function getStableEntry<Item extends object>(entry: RowEntry<Item>): RowEntry<Item> {
  const lastEntry = lastRowEntries.get(entry.item);
  if (shallowEqual(lastEntry, entry)) return lastEntry as RowEntry<Item>;
  lastRowEntries.set(entry.item, entry);
  return entry;
}

function listEntries<Item extends object>(sections: readonly CardListSection<Item>[]) {
  const entries: Entry<Item>[] = [];
  for (const { key: sectionKey, heading, items, isCollapsed } of sections) {
    if (items.length > 0) entries.push({ type: 'heading', sectionKey, heading });
    if (isCollapsed) continue;
    items.forEach((item, index) => {
      const isLast = index === items.length - 1;
      entries.push(getStableEntry({ type: 'row', item, sectionKey, isFirst: index === 0, isLast }));
    });
  }
  return entries;
}

/** A virtualized list with one card for each section. Use it in `<Screen isScrollable={false}>`. */
export function CardList<Item extends object>({
  sections: liveSections,
  variant = 'joined',
  scrollResetKey = '',
  getKey,
  renderItem,
  getItemType,
  rowStyle,
  header,
  footer,
  empty,
  ...listProps
}: CardListProps<Item>) {
  const sections = useLingeringRows(liveSections, scrollResetKey);

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    if (entry.type === 'heading') {
      return <View style={styles.heading}>{entry.heading && <Section {...entry.heading} />}</View>;
    }
    if (variant === 'separate') {
      return <View style={styles.separateRow}>{renderItem(entry.item, entry.sectionKey)}</View>;
    }

    return (
      <CardListRow
        item={entry.item}
        sectionKey={entry.sectionKey}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        style={rowStyle}
        renderItem={renderItem}
      />
    );
  }

  return (
    <ScreenList
      data={listEntries(sections)}
      renderItem={renderEntry}
      keyExtractor={(entry) =>
        entry.type === 'row' ? `${entry.sectionKey}/${getKey(entry.item)}` : entry.sectionKey
      }
      getItemType={(entry) =>
        entry.type === 'row' && getItemType ? getItemType(entry.item) : entry.type
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      scrollResetKey={scrollResetKey}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separateRow: { paddingBottom: spacing.ms },
  heading: { minHeight: spacing.ms },
});
