import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { searchRecords, type SearchedTable } from '@/db/selectors/search';
import { useAppSelector } from '@/hooks/store';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { CardList } from '@/shared/components/CardList';
import { EmptyState } from '@/shared/components/EmptyState';
import { FilterChips } from '@/shared/components/FilterChips';
import { formatNumber } from '@/shared/format';
import { BarScope } from '@/theme/BarScope';
import { spacing } from '@/theme/tokens';
import { sumBy } from '@domain/collections';
import type { Id } from '@domain/records/ids';
import type { Break } from '@domain/records/types';
import { parseSearchTerms } from '@domain/text/search';

import { NoMatches } from './NoMatches';
import { RESULT_KINDS } from './resultKinds';
import { SearchResultRow } from './SearchResultRow';
import { BreakSheet } from '../breaks/BreakSheet';
import { VisionSheet } from '../visions/VisionSheet';

/** The results shown for each kind while several kinds are listed. */
const PREVIEW_COUNT = 4;

type SearchResultsProps = { query: string };

export function SearchResults({ query }: SearchResultsProps) {
  const records = useAppSelector((state) => state.records);
  const [chosenTable, setChosenTable] = useState<SearchedTable | null>(null);
  const [openVisionId, setOpenVisionId] = useState<Id | null>(null);
  const [openBreak, setOpenBreak] = useState<Break | null>(null);
  const terms = parseSearchTerms(query);
  const groups = searchRecords(records, terms);
  const chosenGroup = groups.find(({ table }) => table === chosenTable);
  const visibleGroups = chosenGroup ? [chosenGroup] : groups;

  const sections = visibleGroups.map(({ table, results }) => {
    const isTruncated = visibleGroups.length > 1 && results.length > PREVIEW_COUNT;
    const seeAllAction = {
      label: `See all ${formatNumber(results.length)}`,
      onPress: () => setChosenTable(table),
    };
    return {
      key: table,
      heading: {
        title: RESULT_KINDS[table].label,
        action: isTruncated ? seeAllAction : undefined,
      },
      items: isTruncated ? results.slice(0, PREVIEW_COUNT) : results,
    };
  });
  const filterOptions = [
    { value: null, label: 'All', count: sumBy(groups, ({ results }) => results.length) },
    ...groups.map(({ table, results }) => ({
      value: table,
      label: RESULT_KINDS[table].label,
      count: results.length,
    })),
  ];

  return (
    <>
      {groups.length > 1 && (
        <BarScope>
          <FilterChips
            label="Kind"
            options={filterOptions}
            value={chosenGroup?.table ?? null}
            onChange={setChosenTable}
            style={styles.filters}
          />
        </BarScope>
      )}
      <CardList
        sections={sections}
        scrollResetKey={`${chosenTable}/${query}`}
        getKey={({ row }) => row.id}
        renderItem={(result) => (
          <SearchResultRow
            result={result}
            terms={terms}
            onOpenVision={setOpenVisionId}
            onOpenBreak={setOpenBreak}
          />
        )}
        empty={terms.length > 0 ? <NoMatches /> : <SearchPrompt />}
      />
      {openVisionId !== null && (
        <VisionSheet visionId={openVisionId} onClose={() => setOpenVisionId(null)} />
      )}
      {openBreak && <BreakSheet row={openBreak} onClose={() => setOpenBreak(null)} />}
    </>
  );
}

function SearchPrompt() {
  return (
    <EmptyState
      picture={<EmptyArt kind="search" />}
      title="Find anything"
      message="Search your visions, goals, routines, events, to-dos and diary, notes included."
    />
  );
}

const styles = StyleSheet.create({ filters: { marginTop: spacing.xs } });
