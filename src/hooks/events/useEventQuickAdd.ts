import { useState } from 'react';

import { selectLatestReminder } from '@/db/selectors/events';
import { selectRow } from '@/db/selectors/rows';
import { getNow, useCurrentTime, useToday } from '@/shared/clock';
import { createId } from '@/shared/createId';
import type { LocalDate } from '@domain/dates/localDate';
import { createEventFields, type EventFields } from '@domain/events/eventFields';
import { addEvent, parseEventText } from '@domain/events/quickAdd';
import type { EventTemplate } from '@domain/events/templates';
import type { Mutation } from '@domain/records/mutations';

import { useDraftText } from '../account/useEditorDraft';
import { useAppSelector } from '../store';
import { useScheduleContext } from '../useScheduleContext';

export type EventQuickAddState = ReturnType<typeof useEventQuickAdd>;

/** An event lasts all day until a time is typed or chosen. */
export function useEventQuickAdd(date: LocalDate) {
  const today = useToday();
  const currentTime = useCurrentTime();
  const context = useScheduleContext();
  const latestReminder = useAppSelector(selectLatestReminder);
  const { text, setText, removeDraft } = useDraftText('events', 'quickAdd');
  const [dismissedTexts, setDismissedTexts] = useState<string[]>([]);
  const [error, setError] = useState<string | null>(null);
  const [overrides, setOverrides] = useState<Partial<EventFields>>({});
  const defaults = { ...createEventFields(date, today, currentTime), all_day: true, ...overrides };
  // The chosen goal may have been deleted since.
  const goal = useAppSelector((state) => selectRow(state, 'goals', defaults.goal_id));

  const { draft, spans, hasTypedTime } = parseEventText(text, defaults, context, dismissedTexts);
  const phrases = spans.map(({ start, end }) => text.slice(start, end));

  function changeText(nextText: string) {
    setText(nextText.replace(/[\r\n]+/g, ' '));
    setError(null);
    if (nextText === '') setDismissedTexts([]);
  }

  function changeDefaults(changes: Partial<EventFields>) {
    setOverrides({ ...overrides, ...changes });
    setError(null);
  }

  function applyTemplate(template: EventTemplate) {
    changeDefaults(template);
    changeText(`${[template.title, ...phrases].join(' ')} `);
    // A title such as "Friday prayers" must not be read as a date.
    setDismissedTexts([template.title]);
  }

  /** Returns null, and sets `error`, if `finalDraft` is invalid. */
  function buildMutations(finalDraft: EventFields): Mutation[] | null {
    const result = addEvent(finalDraft, getNow(), createId);
    setError(result.ok ? null : Object.values(result.errors).join(' '));
    return result.ok ? result.value : null;
  }

  return {
    text,
    spans,
    hasTypedTime,
    defaults,
    draft: {
      ...draft,
      goal_id: goal?.id ?? null,
      remind_min: draft.all_day ? null : latestReminder,
    },
    error,
    changeText,
    changeDefaults,
    applyTemplate,
    dismissPhrases: () => setDismissedTexts([...dismissedTexts, ...phrases]),
    buildMutations,
    removeDraft,
  };
}
