import { formatDayInSentence } from '@/hooks/todos/messages';
import type { SectionProps } from '@/shared/components/Section';
import { formatLongDate, formatRelativeDay } from '@/shared/format';
import { countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import type { TodoSection } from '@domain/todos/views';

function formatDay(date: LocalDate, today: LocalDate): string {
  const isAdjacent = Math.abs(countDaysBetween(today, date)) <= 1;
  return isAdjacent ? formatRelativeDay(date, today) : formatLongDate(date, today);
}

export function getSectionKey(section: TodoSection): string {
  if (section.kind === 'list') return `list/${section.list?.id ?? 'none'}`;
  return 'date' in section ? `${section.kind}/${section.date}` : section.kind;
}

export function getSectionHeading(section: TodoSection, today: LocalDate): SectionProps {
  switch (section.kind) {
    case 'overdue':
      return { title: 'Overdue', tone: 'danger' };
    case 'early':
      return { title: 'Due soon' };
    case 'list':
      return { title: section.list?.title ?? 'No list' };
    case 'undated':
      return { title: 'Anytime' };
    case 'due':
      return { title: formatDay(section.date, today) };
    case 'done':
      return { title: `Done ${formatDayInSentence(section.date, today)}` };
  }
}
