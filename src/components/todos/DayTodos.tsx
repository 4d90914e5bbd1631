import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import { dequal } from 'dequal/lite';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectDaySections } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { formatNumber } from '@/shared/format';
import { useLingeringRows } from '@/shared/lingeringRows';
import { sizes, spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';
import type { TodoSection, TodoView } from '@domain/todos/views';

import { getSectionHeading, getSectionKey } from './list/sectionHeadings';
import { TodoRow } from './TodoRow';
import { TodosSection } from './TodosSection';

const COLLAPSED_ROW_COUNT = 3;

/** The dashboard is not virtualized, so further rows are left to the full list. */
const EXPANDED_ROW_COUNT = 25;

const COLLAPSIBLE_SECTION_KINDS: TodoSection['kind'][] = ['overdue', 'undated', 'done'];

/** The view that lists all rows of `section`. */
function getFullView(section: TodoSection, today: LocalDate): TodoView {
  if (section.kind === 'done') return 'done';
  if (section.kind === 'undated') return 'anytime';
  return section.kind === 'due' && section.date > today ? 'upcoming' : 'today';
}

type DayTodosProps = { date: LocalDate };

export function DayTodos({ date }: DayTodosProps) {
  const today = useToday();
  const liveSections = useAppSelector((state) => selectDaySections(state, date, today));
  const sections = useLingeringRows(liveSections, date);
  return (
    <TodosSection
      defaults={{ date, goalId: null }}
      isEmpty={sections.length === 0}
      emptyMessage={date === today ? 'Get it out of your head.' : 'Nothing is due on this day.'}
      href="/todos"
    >
      <View style={styles.cards}>
        {sections.map((section) => (
          <SectionCard
            key={getSectionKey(section)}
            section={section}
            date={date}
            hasHeading={sections.length > 1 || section.kind !== 'due'}
          />
        ))}
      </View>
    </TodosSection>
  );
}

type SectionCardProps = { section: TodoSection; date: LocalDate; hasHeading: boolean };

/** A write rebuilds every section, so they are compared by their rows. */
const SectionCard = memo(function SectionCard({ section, date, hasHeading }: SectionCardProps) {
  const { kind, todos } = section;
  const today = useToday();
  const { rescheduleTodos } = useTodoActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, tone = 'secondary' } = getSectionHeading(section, today);
  const isCollapsible = COLLAPSIBLE_SECTION_KINDS.includes(kind);
  const isCollapsed = isCollapsible && !isExpanded;
  const visibleTodos = todos.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : EXPANDED_ROW_COUNT);
  const moreLabel = `${formatNumber(todos.length - visibleTodos.length)} more`;

  return (
    <Card variant="list" role="group" aria-label={`To-dos: ${title}`}>
      {hasHeading && (
        <View style={styles.heading}>
          <Text variant="label" tone={tone} headingLevel={3}>
            {title}
          </Text>
          {kind === 'overdue' && (
            <TextButton
              label="Move to today"
              size="small"
              onPress={() => rescheduleTodos(todos, today)}
            />
          )}
        </View>
      )}
      {visibleTodos.map((todo) => (
        <TodoRow key={todo.id} todo={todo} contextDate={date} />
      ))}
      {!isCollapsed && todos.length > EXPANDED_ROW_COUNT && (
        <TextButton
          label={`${moreLabel} in the full list`}
          size="small"
          onPress={() =>
            router.push({ pathname: '/todos', params: { view: getFullView(section, today) } })
          }
        />
      )}
      {isCollapsible && todos.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : moreLabel}
          aria-expanded={isExpanded}
          icon={isExpanded ? ChevronUp : ChevronDown}
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}, dequal);

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  heading: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
});
