import Moon from '@lucide/icons/icons/moon';

import { useToday } from '@/shared/clock';
import { Notice } from '@/shared/components/Notice';
import { formatTime, formatWeekdayDate } from '@/shared/format';
import { addDays } from '@domain/dates/localDate';
import {
  endsPastMidnight,
  getNextDayRule,
  splitAtMidnight,
  type EventDraft,
} from '@domain/events/overnight';
import { END_OF_DAY } from '@domain/events/timing';
import { END_TIME_ERROR } from '@domain/records/schemas/event';

type SplitOfferProps = { draft: EventDraft; onAccept: (splitDraft: EventDraft) => void };

/** The error for an end past midnight, with the offer that resolves it. */
export function SplitOffer({ draft, onAccept }: SplitOfferProps) {
  const splitDraft = splitAtMidnight(draft);
  const rest = splitDraft.continuation_end_time ? ' and add the rest to the next day' : '';
  const label = `End at ${formatTime(END_OF_DAY)}${rest}`;
  // No split is valid for a start at the last minute of the day.
  const action = endsPastMidnight(splitDraft)
    ? undefined
    : { label, onPress: () => onAccept(splitDraft) };
  return <Notice variant="error" message={END_TIME_ERROR} action={action} />;
}

type ContinuationNoticeProps = {
  draft: EventDraft;
  /** False while a stored series is edited, whose continuation is a single event. */
  canRepeat: boolean;
  onRemove: () => void;
};

/** What an accepted split will add. */
export function ContinuationNotice({ draft, canRepeat, onRemove }: ContinuationNoticeProps) {
  const { date, rrule, continuation_end_time } = draft;
  const today = useToday();
  if (continuation_end_time === null) return null;

  const repeats = canRepeat && rrule !== null && getNextDayRule(rrule, date) !== null;
  const nextDate = `${formatWeekdayDate(addDays(date, 1), today)}${rrule ? ' only' : ''}`;
  const days = repeats ? 'each next day' : nextDate;
  return (
    <Notice
      icon={Moon}
      message={`The rest, until ${formatTime(continuation_end_time)}, will be added to ${days}.`}
      action={{ label: 'Leave it out', onPress: onRemove }}
    />
  );
}
