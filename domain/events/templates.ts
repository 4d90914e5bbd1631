import type { EventFields } from './eventFields';
import { flattenEvents } from './flatten';
import type { CalendarEvent, Goal } from '../records/types';
import { foldText } from '../text/search';
import { compareStrings } from '../text/text';

/** What a title that was used before offers again. An all-day template has no times. */
export type EventTemplate = Pick<
  EventFields,
  'title' | 'color' | 'goal_id' | 'location' | 'all_day' | 'continuation_end_time'
> &
  Partial<Pick<EventFields, 'start_time' | 'end_time'>>;

/** Keyed by folded title, with the most recently used title first. */
export type EventTemplates = ReadonlyMap<string, EventTemplate>;

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 2;

function createTemplate(event: CalendarEvent, activeGoals: readonly Goal[]): EventTemplate {
  const { title, color, location, all_day, start_time, end_time } = event;
  return {
    title,
    color,
    location,
    all_day,
    goal_id: activeGoals.find(({ id }) => id === event.goal_id)?.id ?? null,
    continuation_end_time: event.continuation_end_time ?? null,
    ...(!all_day && { start_time, end_time }),
  };
}

/** One template for each title among the stored rows `events`, from the event created last. */
export function buildEventTemplates(
  events: readonly CalendarEvent[],
  activeGoals: readonly Goal[],
): EventTemplates {
  const newestFirst = flattenEvents(events)
    .flat()
    .filter(({ series_id, cancelled }) => series_id === null && !cancelled)
    .sort(
      (left, right) =>
        compareStrings(right.created_at, left.created_at) || compareStrings(right.date, left.date),
    );

  const templates = new Map<string, EventTemplate>();
  for (const event of newestFirst) {
    const foldedTitle = foldText(event.title);
    if (!templates.has(foldedTitle)) templates.set(foldedTitle, createTemplate(event, activeGoals));
  }
  return templates;
}

function isApplied(template: EventTemplate, draft: EventFields): boolean {
  const fields = Object.keys(template) as (keyof EventTemplate)[];
  return fields.every((field) => template[field] === draft[field]);
}

/** The templates with a word that starts with the title of `draft`, except those it already has. */
export function suggestTemplates(templates: EventTemplates, draft: EventFields): EventTemplate[] {
  const query = foldText(draft.title.trim());
  if (query.length < MIN_QUERY_LENGTH) return [];
  return [...templates]
    .filter(([title, template]) => ` ${title}`.includes(` ${query}`) && !isApplied(template, draft))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, template]) => template);
}
