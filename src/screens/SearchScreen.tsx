import { useDeferredValue, useState } from 'react';

import { SearchResults } from '@/components/search/SearchResults';
import { useSearchIndexing } from '@/hooks/search/useSearchIndexing';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { TitleBar } from '@/shared/components/TitleBar';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  useSearchIndexing();

  return (
    <Screen
      title="Search"
      isScrollable={false}
      header={
        <>
          <TitleBar title="Search" fallbackHref="/info" />
          <SearchField label="Search everything" autoFocus value={query} onChange={setQuery} />
        </>
      }
    >
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}
