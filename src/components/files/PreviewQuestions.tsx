import Sparkles from '@lucide/icons/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodOptions } from '@/components/diary/MoodPicker';
import { GoalSelectField } from '@/components/goals/GoalSelectField';
import type { Preview } from '@/hooks/files/useImport';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { FilterChips } from '@/shared/components/FilterChips';
import { Text } from '@/shared/components/Text';
import { formatFullDate, formatNumber } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { NEW_GOAL_TITLE } from '@domain/files/loop/planLoop';
import type { DateOrder, ImportAnswers } from '@domain/files/types';
import { describeRecords } from '@domain/records/labels';

const NEW_GOAL_OPTION = {
  value: null,
  label: 'A new goal',
  detail: NEW_GOAL_TITLE,
  icon: Sparkles,
};

const MOOD_ICON_SIZE = 34;

type QuestionProps = { preview: Preview; onAnswer: (changes: Partial<ImportAnswers>) => void };

/** What the file leaves open. Each question shows only if the plan has it. */
export function PreviewQuestions(props: QuestionProps) {
  return (
    <>
      <DateOrderQuestion {...props} />
      <GoalQuestion {...props} />
      <MoodQuestions {...props} />
      <VersionQuestion {...props} />
    </>
  );
}

type QuestionCardProps = {
  title: string;
  hint: string;
  isHighlighted?: boolean;
  children: ReactNode;
};

function QuestionCard({ title, hint, isHighlighted, children }: QuestionCardProps) {
  const styles = useStyles();
  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      <Text variant="detail" tone="secondary">
        {hint}
      </Text>
      {children}
    </Card>
  );
}

function DateOrderQuestion({ preview, onAnswer }: QuestionProps) {
  const { ambiguousDate } = preview.plan;
  if (!ambiguousDate) return null;
  return (
    <QuestionCard
      title={`Which date is ${ambiguousDate.text}?`}
      hint="The other dates are read the same way round."
      isHighlighted
    >
      <FilterChips<DateOrder | null>
        label="Day or month first"
        layout="wrap"
        options={[
          { value: 'dayFirst', label: formatFullDate(ambiguousDate.dayFirst) },
          { value: 'monthFirst', label: formatFullDate(ambiguousDate.monthFirst) },
        ]}
        value={preview.answers.dateOrder}
        onChange={(dateOrder) => dateOrder && onAnswer({ dateOrder })}
      />
    </QuestionCard>
  );
}

function GoalQuestion({ preview: { plan, answers }, onAnswer }: QuestionProps) {
  const styles = useStyles();
  if (!plan.goalQuestion) return null;
  return (
    <QuestionCard
      title="What are these habits for?"
      hint="Each becomes a routine under a goal. You can move them one by one later."
    >
      <View style={styles.field}>
        <GoalSelectField
          isOptional
          nullOption={NEW_GOAL_OPTION}
          value={answers.goalId === undefined ? plan.goalQuestion.goalId : answers.goalId}
          onChange={(goalId) => onAnswer({ goalId })}
        />
      </View>
    </QuestionCard>
  );
}

function MoodQuestions({ preview: { plan, answers }, onAnswer }: QuestionProps) {
  const styles = useStyles();
  if (!plan.moodQuestions?.length) return null;
  return (
    <QuestionCard
      title="How do your own moods feel?"
      hint="Pick the nearest face. A mood without one stays in the text, but doesn’t count towards the day’s mood."
      isHighlighted={plan.moodQuestions.some(({ mood }) => mood === null)}
    >
      {plan.moodQuestions.map(({ key, name, count, mood }) => (
        <View key={key} style={styles.field}>
          <Divider />
          <View style={styles.moodHeading}>
            <Text style={styles.moodName}>“{name}”</Text>
            <Text variant="detail" tone="muted">
              {count === 1 ? 'Once' : `${formatNumber(count)} times`}
            </Text>
          </View>
          <View style={styles.moodOptions}>
            <MoodOptions
              label={`Mood for ${name}`}
              selectedMood={answers.moods?.get(key) ?? mood}
              iconSize={MOOD_ICON_SIZE}
              onSelect={(choice) => onAnswer({ moods: new Map(answers.moods).set(key, choice) })}
            />
          </View>
        </View>
      ))}
    </QuestionCard>
  );
}

function VersionQuestion({ preview, onAnswer }: QuestionProps) {
  const conflicts = preview.plan.items.filter(({ isConflict }) => isConflict);
  if (conflicts.length === 0) return null;
  return (
    <QuestionCard
      title="Which version should stay?"
      hint={`Waylight and this file disagree about ${describeRecords(conflicts)}.`}
    >
      <FilterChips
        label="Version to keep"
        layout="wrap"
        options={[
          { value: 'mine', label: 'Keep mine' },
          { value: 'file', label: 'Use the file’s' },
        ]}
        value={preview.answers.prefersFile ? 'file' : 'mine'}
        onChange={(version) => onAnswer({ prefersFile: version === 'file' })}
      />
    </QuestionCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  field: { marginTop: spacing.sm },
  moodHeading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.ms,
    marginTop: spacing.ms,
  },
  moodName: { flex: 1 },
  // Reaches into the card's padding, so that five options stay 44 points wide on a small phone.
  moodOptions: { marginHorizontal: -spacing.sm, marginBottom: -spacing.ms },
}));
