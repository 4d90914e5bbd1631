import Bell from '@lucide/icons/icons/bell';
import Copy from '@lucide/icons/icons/copy';
import ExternalLink from '@lucide/icons/icons/external-link';
import MapPin from '@lucide/icons/icons/map-pin';
import Repeat from '@lucide/icons/icons/repeat';
import Target from '@lucide/icons/icons/target';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { selectRow } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { formatShortDate } from '@/shared/format';
import { useCopyText } from '@/shared/useCopyText';
import { useOpenLink } from '@/shared/useOpenLink';
import { listNextDates } from '@domain/events/editEvent';
import { listReminderMinutes } from '@domain/events/eventFields';
import type { EventTarget, SeriesTarget } from '@domain/events/target';
import type { Goal } from '@domain/records/types';
import { describeRule } from '@domain/recurrence/describe';
import { findLinks } from '@domain/text/links';
import { pluralizeNoun } from '@domain/text/text';

import { describeReminder } from './eventLabels';
import { describeNextDates } from '../recurrence/describeNextDates';

/** Undefined on the web, which has no maps app. */
const MAP_SEARCH_URL = Platform.select({ ios: 'maps:?q=', android: 'geo:0,0?q=' });

const UNLIMITED_LINE_COUNT = 0;

type EventDetailsProps = { target: EventTarget };

export function EventDetails({ target }: EventDetailsProps) {
  const { all_day, goal_id, location, rrule } = target.draft;
  const goal = useAppSelector((state) => selectRow(state, 'goals', goal_id));
  const reminders = listReminderMinutes(target.draft).sort((left, right) => right - left);
  if (!location && !rrule && !goal && reminders.length === 0) return null;

  return (
    <Card variant="list">
      {location ? <PlaceRow location={location} /> : null}
      {target.series && rrule !== null && <RepeatRow target={target} rrule={rrule} />}
      {reminders.length > 0 && (
        <ListRow
          title={reminders.map((minutes) => describeReminder(minutes, all_day)).join(' · ')}
          meta={pluralizeNoun(reminders.length, 'Reminder')}
          picture={<Icon icon={Bell} />}
        />
      )}
      {goal && <GoalLinkRow goal={goal} />}
    </Card>
  );
}

/** A place that contains a link, such as that of a video call, opens the link and not a map. */
function PlaceRow({ location }: { location: string }) {
  const openLink = useOpenLink();
  const copyText = useCopyText();
  const [link] = findLinks(location);
  const href = link?.href ?? (MAP_SEARCH_URL && MAP_SEARCH_URL + encodeURIComponent(location));
  const openLabel = link ? 'Open the link' : 'Open in maps';
  return (
    <ListRow
      title={location}
      titleLineCount={UNLIMITED_LINE_COUNT}
      meta={href ? openLabel : 'Copy the place'}
      picture={<Icon icon={MapPin} />}
      suffix={<Icon icon={href ? ExternalLink : Copy} tone="secondary" />}
      onPress={() => (href ? openLink(href) : copyText(location))}
    />
  );
}

function RepeatRow({ target, rrule }: { target: SeriesTarget; rrule: string }) {
  const today = useToday();
  const { date } = target.draft;
  return (
    <ListRow
      title={describeRule(rrule, date, (until) => formatShortDate(until, today))}
      titleLineCount={UNLIMITED_LINE_COUNT}
      meta={describeNextDates(rrule, date, today, (...args) => listNextDates(target, ...args))}
      picture={<Icon icon={Repeat} />}
    />
  );
}

function GoalLinkRow({ goal }: { goal: Goal }) {
  const color = useGoalColor(goal.id);
  return (
    <ListRow
      title={goal.title}
      meta="Goal"
      picture={<Icon icon={Target} color={color} />}
      hasChevron
      onPress={() => router.push(`/goals/${goal.id}`)}
    />
  );
}
