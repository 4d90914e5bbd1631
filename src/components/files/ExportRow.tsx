import BookOpen from '@lucide/icons/icons/book-open';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Coffee from '@lucide/icons/icons/coffee';
import Feather from '@lucide/icons/icons/feather';
import ListChecks from '@lucide/icons/icons/list-checks';
import TrendingUp from '@lucide/icons/icons/trending-up';
import Upload from '@lucide/icons/icons/upload';
import { ActivityIndicator } from 'react-native';

import { selectEventCount } from '@/db/selectors/events';
import { selectRows } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { Icon } from '@/shared/components/Icon';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import { useTheme } from '@/theme/ThemeProvider';
import { describeRecordCount } from '@domain/records/labels';
import { isLoggedDay } from '@domain/routines/routineDays';

const EXPORTS = {
  events: {
    title: 'Events',
    format: 'iCalendar',
    table: 'events',
    icon: CalendarDays,
    tone: 'event',
  },
  'to-dos': { title: 'To-dos', format: 'CSV', table: 'todos', icon: ListChecks, tone: 'todo' },
  'check-offs': {
    title: 'Check-offs',
    format: 'CSV',
    table: 'routine_checks',
    icon: CircleCheck,
    tone: 'success',
  },
  'amounts-and-notes': {
    title: 'Amounts and notes',
    format: 'CSV',
    table: 'routine_days',
    icon: Feather,
    tone: 'success',
  },
  'goal-entries': {
    title: 'Goal entries',
    format: 'CSV',
    table: 'goal_entries',
    icon: TrendingUp,
    tone: 'accent',
  },
  breaks: { title: 'Breaks', format: 'CSV', table: 'breaks', icon: Coffee, tone: 'muted' },
  diary: {
    title: 'Diary',
    format: 'Markdown',
    table: 'diary_entries',
    icon: BookOpen,
    tone: 'diary',
  },
} as const;

type ExportRowProps = {
  kind: keyof typeof EXPORTS;
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
};

export function ExportRow({ kind, isBusy, disabled, onPress }: ExportRowProps) {
  const { colors, sizes } = useTheme();
  const { title, format, table, icon, tone } = EXPORTS[kind];
  const count = useAppSelector((state) => {
    if (table === 'events') return selectEventCount(state);
    if (table === 'routine_days') return selectRows(state, table).filter(isLoggedDay).length;
    return selectRows(state, table).length;
  });
  return (
    <ListRow
      title={title}
      meta={`${count > 0 ? describeRecordCount(table, count) : 'Nothing yet'} · ${format}`}
      picture={<IconCircle icon={icon} tone={tone} size={sizes.chip} />}
      suffix={
        isBusy ? (
          <ActivityIndicator aria-label="Preparing" color={colors.accent} />
        ) : (
          <Icon icon={Upload} tone="muted" />
        )
      }
      disabled={disabled || count === 0}
      onPress={onPress}
    />
  );
}
