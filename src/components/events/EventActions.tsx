import CalendarArrowUp from '@lucide/icons/icons/calendar-arrow-up';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Copy from '@lucide/icons/icons/copy';
import { router } from 'expo-router';
import { useState } from 'react';

import { useEventActions } from '@/hooks/events/useEventActions';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { DateSheet } from '@/shared/components/pickers/DateSheet';
import { createOccurrence } from '@domain/events/occurrences';
import { getOccurrenceRowId, type EventTarget } from '@domain/events/target';

import { CopyToDaysSheet } from './CopyToDaysSheet';

type EventActionsProps = { target: EventTarget };

export function EventActions({ target }: EventActionsProps) {
  const { moveOccurrence } = useEventActions();
  const [sheet, setSheet] = useState<'move' | 'copy' | null>(null);
  const closeSheet = () => setSheet(null);
  const id = getOccurrenceRowId(target);
  const { date } = target.draft;

  return (
    <>
      <ChipRow layout="wrap">
        <Chip label="Move" icon={CalendarArrowUp} onPress={() => setSheet('move')} />
        <Chip label="Copy to days" icon={CalendarDays} onPress={() => setSheet('copy')} />
        <Chip
          label="Duplicate"
          icon={Copy}
          onPress={() => router.replace(`/events/new?copyOf=${id}&date=${date}`)}
        />
      </ChipRow>
      {sheet === 'move' && (
        <DateSheet
          title="Move to"
          value={date}
          onSelect={(nextDate) => void moveOccurrence(id, date, nextDate)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'copy' && (
        <CopyToDaysSheet occurrence={createOccurrence(target.draft)} onClose={closeSheet} />
      )}
    </>
  );
}
