import Repeat from '@lucide/icons/icons/repeat';
import SquareDashed from '@lucide/icons/icons/square-dashed';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { MetaItem } from '@/shared/components/MetaItem';
import { formatTime } from '@/shared/format';
import { sizes } from '@/theme/tokens';
import type { CalendarItem } from '@domain/calendar/items';
import type { LocalDate } from '@domain/dates/localDate';
import type { Goal, Todo } from '@domain/records/types';

import { AchievementStar } from './AchievementStar';
import { DeadlineRow } from './DeadlineRow';
import { SessionRow } from './SessionRow';
import { DiaryRow } from '../diary/DiaryRow';
import { DeviceEventRow } from '../events/DeviceEventRow';
import { EventRow } from '../events/EventRow';
import { TodoRow } from '../todos/TodoRow';

/** The width of a checkbox, so that the titles line up. */
const ROUND_ICON_SIZE = 28;

type CalendarItemRowProps = {
  item: CalendarItem;
  /** The day whose list holds the row. Without it, the row shows its own date. */
  contextDate?: LocalDate;
  /** Shown before a to-do or a session, in place of the time on its meta line. */
  timeColumn?: ReactNode;
  terms?: readonly string[];
};

export function CalendarItemRow({ item, contextDate, timeColumn, terms }: CalendarItemRowProps) {
  const context = { contextDate, terms };
  switch (item.kind) {
    case 'achievement':
      return <AchievementRow goal={item.goal} />;
    case 'event':
      return <EventRow occurrence={item.occurrence} {...context} />;
    case 'deviceEvent':
      return <DeviceEventRow occurrence={item.occurrence} {...context} />;
    case 'deadline':
      return <DeadlineRow goal={item.goal} terms={terms} />;
    case 'session':
      return <SessionRow session={item} timeColumn={timeColumn} />;
    case 'todo':
      return <TodoRow todo={item.todo} timeColumn={timeColumn} {...context} />;
    case 'laterRound':
      return <LaterRoundRow todo={item.todo} timeColumn={timeColumn} />;
    case 'diary':
      return <DiaryRow entry={item.entry} caption="Diary" />;
  }
}

function AchievementRow({ goal }: { goal: Goal }) {
  return (
    <ListRow
      title={goal.title}
      meta={<MetaItem tone="accent" label="Goal achieved" />}
      prefix={<AchievementStar size={sizes.iconLarge} />}
      hasChevron
      onPress={() => router.push(`/goals/${goal.id}`)}
    />
  );
}

function LaterRoundRow({ todo, timeColumn }: { todo: Todo; timeColumn: ReactNode }) {
  return (
    <ListRow
      title={todo.title}
      titleTone="muted"
      leading={timeColumn}
      prefix={<Icon icon={SquareDashed} tone="muted" size={ROUND_ICON_SIZE} strokeWidth={1} />}
      meta={
        <>
          {!timeColumn && todo.due_time && (
            <MetaItem tone="muted" label={formatTime(todo.due_time)} />
          )}
          <MetaItem icon={Repeat} tone="muted" label="Comes round again" />
        </>
      }
      onPress={() => router.push(`/todos/${todo.id}`)}
    />
  );
}
