import Moon from '@lucide/icons/icons/moon';

import { useToday } from '@/shared/clock';
import { Notice } from '@/shared/components/Notice';
import { formatTime, formatWeekdayDate } from '@/shared/format';
import { addDays, type LocalDate } from '@domain/dates/localDate';
import {
  endsPastMidnight,
  getNextDayRule,
  splitAtMidnight,
  type EventDraft,
} from '@domain/events/overnight';
import { END_OF_DAY } from '@domain/events/timing';
import { END_TIME_ERROR } from '@domain/records/schemas/event';

type OvernightProps = {
  draft: EventDraft;
  /** False while a stored series is edited, whose continuation is a single event. */
  canRepeat: boolean;
};

function describeContinuationDays({ draft, canRepeat }: OvernightProps, today: LocalDate): string {
  const { date, rrule } = draft;
  if (rrule === null) return 'the next day';
  if (canRepeat && getNextDayRule(rrule, date) !== null) return 'the next day each time';
  return `${formatWeekdayDate(addDays(date, 1), today)} only`;
}

type SplitOfferProps = OvernightProps & { onAccept: (splitDraft: EventDraft) => void };

/** The error for an end past midnight, with the offer that resolves it. */
export function SplitOffer({ draft, canRepeat, onAccept }: SplitOfferProps) {
  const today = useToday();
  const splitDraft = splitAtMidnight(draft);
  // No split is valid for a start at the last minute of the day.
  if (endsPastMidnight(splitDraft)) return <Notice variant="error" message={END_TIME_ERROR} />;

  const endTime = formatTime(END_OF_DAY);
  const hasContinuation = splitDraft.continuation_end_time !== null;
  const days = describeContinuationDays({ draft, canRepeat }, today);
  const offer = `You can end at ${endTime} and add the rest to ${days}.`;
  return (
    <Notice
      variant="error"
      message={hasContinuation ? `${END_TIME_ERROR} ${offer}` : END_TIME_ERROR}
      action={{
        label: hasContinuation ? 'Split at midnight' : `End at ${endTime}`,
        onPress: () => onAccept(splitDraft),
      }}
    />
  );
}

type ContinuationNoticeProps = OvernightProps & { onRemove: () => void };

/** What an accepted split will add. */
export function ContinuationNotice({ draft, canRepeat, onRemove }: ContinuationNoticeProps) {
  const { continuation_end_time } = draft;
  const today = useToday();
  if (continuation_end_time === null) return null;

  const days = describeContinuationDays({ draft, canRepeat }, today);
  return (
    <Notice
      icon={Moon}
      message={`The rest, until ${formatTime(continuation_end_time)}, will be added to ${days}.`}
      action={{ label: 'Leave it out', onPress: onRemove }}
    />
  );
}
