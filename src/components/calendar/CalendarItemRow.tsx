import type { CalendarItem } from '@domain/calendar/items';
import type { LocalDate } from '@domain/dates/localDate';

import { DeadlineRow } from './DeadlineRow';
import { DiaryRow } from '../diary/DiaryRow';
import { DeviceEventRow } from '../events/DeviceEventRow';
import { EventRow } from '../events/EventRow';
import { TodoRow } from '../todos/TodoRow';

type CalendarItemRowProps = {
  item: CalendarItem;
  /** The day whose list holds the row. Without it, the row shows its own date. */
  contextDate?: LocalDate;
  terms?: readonly string[];
};

export function CalendarItemRow({ item, contextDate, terms }: CalendarItemRowProps) {
  switch (item.kind) {
    case 'event':
      return <EventRow occurrence={item.occurrence} contextDate={contextDate} terms={terms} />;
    case 'deviceEvent':
      return (
        <DeviceEventRow occurrence={item.occurrence} contextDate={contextDate} terms={terms} />
      );
    case 'deadline':
      return <DeadlineRow goal={item.goal} terms={terms} />;
    case 'diary':
      return <DiaryRow entry={item.entry} caption="Diary" />;
    case 'todo':
      return <TodoRow todo={item.todo} contextDate={contextDate} terms={terms} />;
  }
}
