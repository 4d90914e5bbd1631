import RotateCcw from '@lucide/icons/icons/rotate-ccw';

import { selectEventTemplates } from '@/db/selectors/events';
import { useEventColor } from '@/hooks/events/useEventColor';
import { useAppSelector } from '@/hooks/store';
import { Card } from '@/shared/components/Card';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import type { EventFields } from '@domain/events/eventFields';
import { suggestTemplates, type EventTemplate } from '@domain/events/templates';

import { describeEventTimes } from './eventLabels';

const ICON_CIRCLE_SIZE = 32;

type TitleSuggestionsProps = { draft: EventFields; onSelect: (template: EventTemplate) => void };

/** Earlier events whose title matches that of `draft`, with their color, times and place. */
export function TitleSuggestions({ draft, onSelect }: TitleSuggestionsProps) {
  const templates = useAppSelector((state) => (draft.title ? selectEventTemplates(state) : null));
  const suggestions = templates ? suggestTemplates(templates, draft) : [];
  if (suggestions.length === 0) return null;

  return (
    <Card variant="list" role="group" aria-label="Used before">
      {suggestions.map((template) => (
        <SuggestionRow
          key={template.title}
          template={template}
          onPress={() => onSelect(template)}
        />
      ))}
    </Card>
  );
}

type SuggestionRowProps = { template: EventTemplate; onPress: () => void };

function SuggestionRow({ template, onPress }: SuggestionRowProps) {
  const color = useEventColor(template);
  const details = [describeEventTimes(template), template.location].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={template.title}
      titleLineCount={1}
      meta={details}
      aria-label={`Use again: ${template.title}, ${details}`}
      picture={<IconCircle icon={RotateCcw} color={color} size={ICON_CIRCLE_SIZE} />}
      onPress={onPress}
    />
  );
}
