import { router } from 'expo-router';
import { use } from 'react';

import { selectRow } from '@/db/selectors/rows';
import type { SearchResult } from '@/db/selectors/search';
import { selectTodoList } from '@/db/selectors/todoLists';
import { selectVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { formatLongDate } from '@/shared/format';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { useTheme } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';
import type { Break } from '@domain/records/types';
import { getMatchExcerpt } from '@domain/search/excerpt';
import { getDetailText } from '@domain/search/matching';

import { describeResult } from './describeResult';
import { RESULT_KINDS } from './resultKinds';

type SearchResultRowProps = {
  result: SearchResult;
  terms: readonly string[];
  /** A vision or a break opens in a sheet, which must outlive this recycled row. */
  onOpenVision: (visionId: Id) => void;
  onOpenBreak: (row: Break) => void;
};

export function SearchResultRow({
  result,
  terms,
  onOpenVision,
  onOpenBreak,
}: SearchResultRowProps) {
  const { visionColors } = useTheme();
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const { table, row } = result;
  const { icon, color } = RESULT_KINDS[table];
  // The stored row's `archived` can differ from the derived one.
  const vision = useAppSelector((state) => selectVisions(state).find(({ id }) => id === row.id));
  const parent = useAppSelector((state) =>
    table === 'goal_entries'
      ? selectRow(state, 'goals', row.goal_id)
      : selectRow(state, 'routines', 'routine_id' in row ? row.routine_id : null),
  );
  const title = 'title' in row ? row.title : (parent?.title ?? 'All routines');
  const caption = describeResult(
    vision ? { table: 'visions', row: vision } : result,
    today,
    weekStart,
    parent?.unit,
  );
  const listId = table === 'todos' ? row.list_id : null;
  const list = useAppSelector((state) => selectTodoList(state, listId));
  const excerpt = getMatchExcerpt(getDetailText(row), terms);

  function openResult() {
    if (table === 'visions') onOpenVision(row.id);
    else if (table === 'breaks') onOpenBreak(row);
    else if (table === 'goal_entries') router.push(`/goals/${row.goal_id}/entries?entry=${row.id}`);
    else if (table === 'routine_days') router.push(`/routines/${row.routine_id}?date=${row.date}`);
    else if (table === 'diary_entries') router.push(`/diary/${row.date}`);
    else if (table === 'todo_lists') router.push(`/todos?view=all&listId=${row.id}`);
    else router.push(`/${table}/${row.id}`);
  }

  return (
    <ListRow
      title={
        table === 'diary_entries' ? (
          formatLongDate(row.date, today)
        ) : (
          <HighlightedText text={title} terms={terms} />
        )
      }
      meta={
        <Text variant="detail" tone="secondary" numberOfLines={2}>
          {caption}
          {list && ` · ${list.title}`}
          {caption && excerpt ? ' · ' : null}
          {excerpt !== null && <HighlightedText text={excerpt} terms={terms} />}
        </Text>
      }
      picture={<Icon icon={icon} color={visionColors[color]} />}
      onPress={openResult}
    />
  );
}
