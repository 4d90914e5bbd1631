import { Fragment } from 'react';

import { Divider } from '@/shared/components/Divider';
import type { CalendarItem } from '@domain/calendar/items';
import type { LocalDate } from '@domain/dates/localDate';

import { CalendarItemRow } from './CalendarItemRow';

type DayRowsProps = {
  date: LocalDate;
  items: readonly CalendarItem[];
  startIndex?: number;
  endIndex?: number;
};

/** A slice of a day's list. Keys are indexes, so that another day updates rows in place. */
export function DayRows({ date, items, startIndex = 0, endIndex }: DayRowsProps) {
  return (
    <>
      {items.slice(startIndex, endIndex).map((item, index) => (
        <Fragment key={index}>
          {startIndex + index > 0 && <Divider isInset />}
          <CalendarItemRow item={item} contextDate={date} />
        </Fragment>
      ))}
    </>
  );
}
