import { useRef, useState } from 'react';

import { useCommit } from '@/hooks/useCommit';
import { getNow } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { DayPicker } from '@/shared/components/pickers/DayPicker';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { Text } from '@/shared/components/Text';
import { createId } from '@/shared/createId';
import type { LocalDate } from '@domain/dates/localDate';
import { copyEventToDates } from '@domain/events/copyEvent';
import type { Occurrence } from '@domain/events/occurrences';
import { formatCount } from '@domain/text/text';

import { describeEventTimes } from './eventLabels';
import { BusyDayCell } from '../todos/sheets/BusyDayCell';

type CopyToDaysSheetProps = { occurrence: Occurrence; onClose: () => void };

export function CopyToDaysSheet({ occurrence, onClose }: CopyToDaysSheetProps) {
  const { event } = occurrence;
  const commit = useCommit();
  const sheetRef = useRef<SheetHandle>(null);
  const [dates, setDates] = useState<LocalDate[]>([]);
  const dayCount = formatCount(dates.length, 'day');

  function toggleDate(date: LocalDate) {
    setDates(dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date]);
  }

  function commitCopies() {
    const undoMessage = `Copied to ${dayCount}`;
    const mutations = copyEventToDates(event, dates, getNow(), createId);
    commit(mutations, { undoMessage });
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Copy to days"
      onClose={onClose}
      footer={
        <Button
          label={dates.length === 0 ? 'Tap the days' : `Copy to ${dayCount}`}
          disabled={dates.length === 0}
          onPress={() => sheetRef.current?.close(commitCopies)}
        />
      }
    >
      <Text variant="detail" tone="secondary" numberOfLines={2}>
        {describeEventTimes(event)} · {event.title}
      </Text>
      <DayPicker
        value={occurrence.date}
        selectedDates={dates}
        DayCell={BusyDayCell}
        onSelect={toggleDate}
      />
    </Sheet>
  );
}
