import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { startTransition, useState } from 'react';

import { selectDoneTodoCount } from '@/db/selectors/todos';
import { useSearchIndexing } from '@/hooks/search/useSearchIndexing';
import { useAppSelector } from '@/hooks/store';
import { useTodoListing, type TodoListState } from '@/hooks/todos/useTodoList';
import type { TodoSelection } from '@/hooks/todos/useTodoSelection';
import { FilterChips, type ChipOption } from '@/shared/components/FilterChips';
import { IconButton } from '@/shared/components/IconButton';
import { SearchField } from '@/shared/components/SearchField';
import { TextButton } from '@/shared/components/TextButton';
import { TitleBar } from '@/shared/components/TitleBar';
import { formatNumber } from '@/shared/format';
import { useIsNarrowWindow } from '@/theme/ThemeProvider';
import type { TodoView } from '@domain/todos/views';

import { ListTabs } from '../namedLists/ListTabs';

type TodoListHeaderProps = { list: TodoListState; selection: TodoSelection; onAddList: () => void };

export function TodoListHeader({ list, selection, onAddList }: TodoListHeaderProps) {
  const { query, filter, namedLists, setListId } = list;
  return (
    <>
      {selection.isActive ? <SelectionTitle selection={selection} /> : <ListTitle list={list} />}
      {query === null ? <ViewChips list={list} /> : <ListSearch onSearch={list.setQuery} />}
      {query === null && namedLists.length > 0 && (
        <ListTabs lists={namedLists} value={filter.listId} onChange={setListId} onAdd={onAddList} />
      )}
    </>
  );
}

function ViewChips({ list }: Pick<TodoListHeaderProps, 'list'>) {
  const { view, hasAllView, setView } = list;
  const { counts } = useTodoListing(list);
  const chipCounts = useIsNarrowWindow() ? undefined : counts;
  const options: ChipOption<TodoView>[] = [
    { value: 'today', label: 'Today', count: chipCounts?.today },
    { value: 'upcoming', label: 'Upcoming', count: chipCounts?.upcoming },
    { value: 'anytime', label: 'Anytime', count: chipCounts?.anytime },
    { value: 'done', label: 'Done' },
  ];
  if (hasAllView) options.unshift({ value: 'all', label: 'All' });
  return <FilterChips label="View" options={options} value={view} onChange={setView} />;
}

function ListTitle({ list }: Pick<TodoListHeaderProps, 'list'>) {
  const { view, query, goal, namedList, setQuery } = list;
  const { counts, hasMore } = useTodoListing(list);
  const isUnfiltered = view === 'all' && !query && !goal && !namedList;
  const doneLabel = useAppSelector((state) =>
    isUnfiltered
      ? `${formatNumber(selectDoneTodoCount(state))} done`
      : `${formatNumber(counts.doneToday)} done today`,
  );
  const foundLabel = `${formatNumber(counts.loaded)}${hasMore ? '+' : ''} found`;
  const isSearching = query !== null;
  return (
    <TitleBar
      title={view === 'all' ? 'All to-dos' : 'To-dos'}
      subtitle={query ? foundLabel : `${formatNumber(counts.open)} open · ${doneLabel}`}
      trailing={
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      }
    />
  );
}

/** Echoes each key at once, and lets further keys interrupt the rendering of the results. */
function ListSearch({ onSearch }: { onSearch: (query: string) => void }) {
  const [text, setText] = useState('');
  useSearchIndexing('todos');

  function changeText(nextText: string) {
    setText(nextText);
    startTransition(() => onSearch(nextText));
  }

  return <SearchField autoFocus label="Search to-dos" value={text} onChange={changeText} />;
}

function SelectionTitle({ selection }: Pick<TodoListHeaderProps, 'selection'>) {
  const { todos, isAllSelected, toggleAll, endSelection } = selection;
  return (
    <TitleBar
      title={`${formatNumber(todos.length)} selected`}
      subtitle="Then choose an action"
      leading={<IconButton icon={X} label="Cancel selection" onPress={endSelection} />}
      trailing={
        <TextButton
          label={isAllSelected ? 'None' : 'All'}
          aria-label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={toggleAll}
        />
      }
    />
  );
}
