import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';

import { selectOvernightMinutes } from '@/db/selectors/calendar';
import { useDayItems } from '@/hooks/calendar/useDayItems';
import { useAppSelector } from '@/hooks/store';
import { useCurrentTime, useToday } from '@/shared/clock';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { ExpandableCard } from '@/shared/components/ExpandableCard';
import { Section } from '@/shared/components/Section';
import { formatLongDate } from '@/shared/format';
import { useLingeringRows } from '@/shared/lingeringRows';
import { useItemState } from '@/shared/useItemState';
import type { CalendarItem } from '@domain/calendar/items';
import { buildTimeline, getFirstFreeMinute } from '@domain/calendar/timeline';
import { addDays, type LocalDate } from '@domain/dates/localDate';

import { AddToDaySheet, type AddStep } from './AddToDaySheet';
import { GapRow, GapSheet } from './Gap';
import { TimelineRow } from './TimelineRow';

const INITIAL_ROW_COUNT = 25;

/** The Routines section lists the sessions that the user did not plan. */
function isTimelineItem(item: CalendarItem): boolean {
  return item.kind !== 'session' || item.isPlanned;
}

type DayListProps = { date: LocalDate };

/** The selected day's items in time order, with the gaps between them. No legend filters it. */
export function DayList({ date }: DayListProps) {
  const today = useToday();
  const firstFreeMinute = Math.max(
    getFirstFreeMinute(date, today, useCurrentTime()),
    useAppSelector((state) => selectOvernightMinutes(state, date, today)),
  );
  const items = useLingeringRows(useDayItems(date), date).filter(isTimelineItem);
  const previous = useDayItems(addDays(date, -1)).filter(isTimelineItem);
  const next = useDayItems(addDays(date, 1)).filter(isTimelineItem);
  const [addStep, setAddStep] = useState<AddStep | null>(null);
  // `date` can follow today past midnight, and a gap is free only on its own date.
  const [openGapKey, setOpenGapKey] = useItemState<string | null>(date, null);
  const timeline = buildTimeline(items, date, firstFreeMinute, { previous, next });
  // The clock or a sync can shorten or fill a gap while its sheet is open.
  const openGap = timeline.find(({ key }) => key === openGapKey)?.interval;
  if (openGapKey !== null && !openGap) setOpenGapKey(null);
  const openMenu = () => setAddStep('menu');
  const title = formatLongDate(date, today);

  return (
    <Section
      title={title}
      action={{ label: 'Add', 'aria-label': 'Add to this day', icon: Plus, onPress: openMenu }}
    >
      {items.length === 0 ? (
        <EmptyPrompt
          icon={CalendarPlus}
          title="A clear day"
          message="Add an event, a to-do or a diary entry."
          onPress={openMenu}
        />
      ) : (
        <ExpandableCard
          key={date}
          role="group"
          aria-label={title}
          items={timeline}
          initialRowCount={INITIAL_ROW_COUNT}
          renderItem={(entry) =>
            entry.kind === 'gap' ? (
              <GapRow
                key={entry.key}
                gap={entry.interval}
                onPress={() => setOpenGapKey(entry.key)}
              />
            ) : (
              <TimelineRow key={entry.key} entry={entry} date={date} />
            )
          }
        />
      )}
      {addStep && <AddToDaySheet date={date} step={addStep} onStepChange={setAddStep} />}
      {openGap && <GapSheet date={date} gap={openGap} onClose={() => setOpenGapKey(null)} />}
    </Section>
  );
}
