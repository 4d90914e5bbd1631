import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { selectDoneTodoCount } from '@/db/selectors/todos';
import { useSearchIndexing } from '@/hooks/search/useSearchIndexing';
import { useAppSelector } from '@/hooks/store';
import type { TodoListState } from '@/hooks/todos/useTodoList';
import type { TodoSelection } from '@/hooks/todos/useTodoSelection';
import { FilterChips, type ChipOption } from '@/shared/components/FilterChips';
import { IconButton } from '@/shared/components/IconButton';
import { SearchField } from '@/shared/components/SearchField';
import { TextButton } from '@/shared/components/TextButton';
import { TitleBar } from '@/shared/components/TitleBar';
import { formatNumber } from '@/shared/format';
import type { TodoView } from '@domain/todos/views';

type TodoListHeaderProps = { list: TodoListState; selection: TodoSelection };

export function TodoListHeader({ list, selection }: TodoListHeaderProps) {
  const { view, query, counts, setView, setQuery } = list;
  const options: ChipOption<TodoView>[] = [
    { value: 'today', label: 'Today', count: counts.today },
    { value: 'upcoming', label: 'Upcoming', count: counts.upcoming },
    { value: 'anytime', label: 'Anytime', count: counts.anytime },
    { value: 'done', label: 'Done' },
    { value: 'all', label: 'All' },
  ];
  return (
    <>
      {selection.isActive ? <SelectionTitle selection={selection} /> : <ListTitle list={list} />}
      {query === null ? (
        <FilterChips label="View" options={options} value={view} onChange={setView} />
      ) : (
        <ListSearch list={list} />
      )}
    </>
  );
}

function ListTitle({ list }: Pick<TodoListHeaderProps, 'list'>) {
  const { view, query, goal, counts, setQuery } = list;
  const isUnfiltered = view === 'all' && !query && !goal;
  const doneLabel = useAppSelector((state) =>
    isUnfiltered
      ? `${formatNumber(selectDoneTodoCount(state))} done`
      : `${formatNumber(counts.doneToday)} done today`,
  );
  const isSearching = query !== null;
  return (
    <TitleBar
      title={view === 'all' ? 'All to-dos' : 'To-dos'}
      subtitle={`${formatNumber(counts.open)} open · ${doneLabel}`}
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

function ListSearch({ list }: Pick<TodoListHeaderProps, 'list'>) {
  useSearchIndexing();
  return (
    <SearchField
      autoFocus
      label="Search to-dos"
      value={list.query ?? ''}
      onChange={list.setQuery}
    />
  );
}

function SelectionTitle({ selection }: Pick<TodoListHeaderProps, 'selection'>) {
  const { todos, isAllSelected, toggleAll, endSelection } = selection;
  return (
    <TitleBar
      title={`${formatNumber(todos.length)} selected`}
      subtitle="Choose to-dos, then an action"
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
