import Plus from '@lucide/icons/icons/plus';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { useSearchIndexing } from '@/hooks/search/useSearchIndexing';
import { EmptyArt, type EmptyArtKind } from '@/shared/art/EmptyArt';
import { CardList } from '@/shared/components/CardList';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { TitleBar } from '@/shared/components/TitleBar';
import { formatNumber } from '@/shared/format';
import { groupBy } from '@domain/collections';
import type { Id } from '@domain/records/ids';
import { matchesRow, type SearchableRow } from '@domain/search/matching';
import { parseSearchTerms } from '@domain/text/search';

import { NoMatches } from '../search/NoMatches';

type RecordListProps<Item> = {
  title: string;
  items: readonly Item[];
  /** What a search filters. Defaults to `items`. */
  searchableItems?: readonly Item[];
  getRow: (item: Item) => SearchableRow & { id: Id };
  getSectionKey: (item: Item) => string;
  /** Defaults to the section's key. */
  getSectionTitle?: (sectionKey: string) => string;
  renderItem: (item: Item, terms: readonly string[]) => ReactNode;
  addLabel: string;
  onAdd: () => void;
  emptyPrompt: { art: EmptyArtKind; title: string; message: string; actionLabel: string };
};

/** The searchable list that a row of Info opens, as a whole screen. */
export function RecordList<Item extends object>({
  title,
  items,
  searchableItems = items,
  getRow,
  getSectionKey,
  getSectionTitle = String,
  renderItem,
  addLabel,
  onAdd,
  emptyPrompt,
}: RecordListProps<Item>) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = parseSearchTerms(deferredQuery);
  const matches =
    terms.length === 0 ? items : searchableItems.filter((item) => matchesRow(getRow(item), terms));
  const sections = Array.from(groupBy(matches, getSectionKey), ([key, sectionItems]) => ({
    key,
    heading: { title: getSectionTitle(key) },
    items: sectionItems,
  }));
  useSearchIndexing();

  const header = (
    <>
      <TitleBar
        title={title}
        subtitle={describeCount(matches.length, items.length)}
        fallbackHref="/info"
        trailing={<IconButton icon={Plus} label={addLabel} onPress={onAdd} />}
      />
      {items.length > 0 && (
        <SearchField label={`Search ${title.toLowerCase()}`} value={query} onChange={setQuery} />
      )}
    </>
  );
  const firstItemPrompt = (
    <EmptyState
      picture={<EmptyArt kind={emptyPrompt.art} />}
      title={emptyPrompt.title}
      message={emptyPrompt.message}
      action={{ label: emptyPrompt.actionLabel, onPress: onAdd }}
    />
  );

  return (
    <Screen title={title} header={header} isScrollable={false}>
      <CardList
        sections={sections}
        scrollResetKey={deferredQuery}
        getKey={(item) => getRow(item).id}
        renderItem={(item) => renderItem(item, terms)}
        empty={items.length > 0 ? <NoMatches /> : firstItemPrompt}
      />
    </Screen>
  );
}

function describeCount(matchCount: number, totalCount: number): string | undefined {
  if (totalCount === 0) return undefined;
  const count = formatNumber(matchCount);
  return matchCount >= totalCount ? `${count} in all` : `${count} of ${formatNumber(totalCount)}`;
}
