import { Notice } from '@/shared/components/Notice';
import { formatTime } from '@/shared/format';
import { END_OF_DAY } from '@domain/dates/localTime';
import type { EventFields } from '@domain/events/eventFields';
import { endsPastMidnight, splitAtMidnight } from '@domain/events/overnight';
import { END_TIME_ERROR } from '@domain/records/schemas/event';

type SplitOfferProps = { draft: EventFields; onAccept: (splitDraft: EventFields) => void };

/** The error for an end past midnight, with the offer that resolves it. */
export function SplitOffer({ draft, onAccept }: SplitOfferProps) {
  const splitDraft = splitAtMidnight(draft);
  // No split is valid for a start at the last minute of the day.
  if (endsPastMidnight(splitDraft)) return <Notice variant="error" message={END_TIME_ERROR} />;

  const offer = `You can end at ${formatTime(END_OF_DAY)} and add the rest to the next day.`;
  return (
    <Notice
      variant="error"
      message={`${END_TIME_ERROR} ${offer}`}
      action={{ label: 'Split at midnight', onPress: () => onAccept(splitDraft) }}
    />
  );
}
