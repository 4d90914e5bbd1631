import { groupBy } from '../../collections';
import { toInstant, type Instant } from '../../dates/instant';
import { groupItems, mapItems, runSubtask, type Task } from '../task';
import { UTC_ZONE } from '../timeZones';
import { getText, type Component } from './components';
import { parseTime } from './times';

/** A VEVENT with those that override its occurrences. */
export type EventGroup = {
  /** Identifies the event across imports. */
  key: string;
  /** The key that release 1.0.0 used, if that differs. */
  releasedKey?: string;
  main: Component;
  overrides: Component[];
  /** The UID of the series, if `main` is one of its occurrences and the file lacks the series. */
  seriesUid?: string;
};

const TITLE_AND_START = ['dtstart', 'summary'];
const IDENTITY_PROPERTIES = [...TITLE_AND_START, 'location'];
const CONTENT_PROPERTIES = [...IDENTITY_PROPERTIES, 'dtend', 'duration', 'description', 'url'];

export function getSequence(component: Component): number {
  return Number(getText(component, 'sequence') ?? 0);
}

/** The latest time at which the file says that one of `components` was written. */
export function getModifiedAt(components: readonly Component[]): Instant | null {
  const times = components.flatMap((component) =>
    ['last-modified', 'dtstamp'].flatMap((name) => {
      const time = parseTime(getText(component, name), UTC_ZONE);
      return time ? toInstant(time.wallTime) : [];
    }),
  );
  return times.sort().at(-1) ?? null;
}

function joinValues(component: Component, names: readonly string[]): string {
  return names.map((name) => String(getText(component, name))).join('/');
}

function isOverride(component: Component): boolean {
  return component.hasProperty('recurrence-id');
}

export function toOccurrenceGroup(seriesUid: string, main: Component): EventGroup {
  return { key: `${seriesUid}/${getText(main, 'recurrence-id')}`, main, overrides: [], seriesUid };
}

/** The last of each set of `events` that have the same key. */
function omitDuplicates(events: readonly Component[], getKey: (event: Component) => string) {
  return [...new Map(events.map((event) => [getKey(event), event])).values()];
}

function groupByUid(uid: string, events: Component[]): EventGroup[] {
  events.sort((left, right) => getSequence(left) - getSequence(right));
  const overrides = events.filter(isOverride);
  const revisions = events.filter((event) => !isOverride(event));
  const latest = revisions.at(-1);
  // An invitation to one occurrence arrives without its series.
  if (!latest) {
    return omitDuplicates(overrides, (event) => joinValues(event, ['recurrence-id'])).map((main) =>
      toOccurrenceGroup(uid, main),
    );
  }
  // A higher SEQUENCE supersedes a lower one. Equal ones are distinct events that share a UID.
  const current = revisions.filter((event) => getSequence(event) === getSequence(latest));
  return omitDuplicates(current, (event) => joinValues(event, TITLE_AND_START)).map(
    (main, index) =>
      index === 0
        ? { key: uid, main, overrides }
        : { key: `${uid}/${joinValues(main, TITLE_AND_START)}`, main, overrides: [] },
  );
}

/** Without a UID, only an exact copy is the same event. */
function groupByContent(events: readonly Component[]): EventGroup[] {
  const getContent = (event: Component) =>
    `${joinValues(event, CONTENT_PROPERTIES)}/${event.getFirstProperty('rrule')?.toICALString()}`;
  const distinct = omitDuplicates(events, getContent);
  const releasedKeys = new Map(
    omitDuplicates(events, (event) => joinValues(event, TITLE_AND_START)).map((event) => [
      event,
      joinValues(event, TITLE_AND_START),
    ]),
  );
  const byIdentity = groupBy(distinct, (event) => joinValues(event, IDENTITY_PROPERTIES));
  return [...byIdentity].flatMap(([identity, mains]) =>
    mains.map((main, index) => ({
      key: `${identity}/${index}`,
      releasedKey: releasedKeys.get(main),
      main,
      overrides: [],
    })),
  );
}

export function* groupEvents(components: readonly Component[]): Task<EventGroup[]> {
  const reading = groupItems(components, (event) => getText(event, 'uid') ?? '');
  const byUid = yield* runSubtask(0, 0.5, reading);
  const grouping = mapItems([...byUid], ([uid, events]) =>
    uid === '' ? groupByContent(events) : groupByUid(uid, events),
  );
  return (yield* runSubtask(0.5, 1, grouping)).flat();
}
