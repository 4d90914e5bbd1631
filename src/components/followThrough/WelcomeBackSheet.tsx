import type { LucideIconData } from '@lucide/icons';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Coffee from '@lucide/icons/icons/coffee';
import Flag from '@lucide/icons/icons/flag';
import ListChecks from '@lucide/icons/icons/list-checks';
import { useRef, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCheckCount } from '@/db/selectors/goalHistory';
import { selectCompletedGoals } from '@/db/selectors/goals';
import { selectActiveVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { useResumeForm } from '@/hooks/today/useResumeForm';
import { useCommit } from '@/hooks/useCommit';
import { Scene } from '@/shared/art/Scene';
import { useToday } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { formatDateRange, formatNumber, formatShortDate } from '@/shared/format';
import { DarkThemeScope, useIsLargeText, useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';
import type { DateRange, LocalDate } from '@domain/dates/localDate';
import { findQuote } from '@domain/followThrough/quotes';
import {
  countKeptStreaks,
  countSpreadDays,
  dismissAbsence,
  getPostponedDeadline,
} from '@domain/followThrough/resume';
import type { VisionColor } from '@domain/records/constants';
import type { Goal, Todo, User } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

import { AbsenceChecksSheet } from './AbsenceChecksSheet';
import { QuoteBlock } from './PromptCard';

function describeBreak(keptStreakCount: number): string {
  return keptStreakCount > 0
    ? `Keeps ${formatCount(keptStreakCount, 'streak')} and your progress`
    : 'Keeps your progress';
}

function describeSpread(todos: readonly Todo[]): string {
  if (countSpreadDays(todos) > 1) return 'Spread over the coming week';
  return `Move ${todos.length === 1 ? 'it' : 'them'} to today`;
}

function describePostponement(goal: Goal, absence: DateRange, today: LocalDate): string {
  const deadline = getPostponedDeadline(goal, absence, today);
  return `Move the deadline to ${formatShortDate(deadline, today)}`;
}

type WelcomeBackSheetProps = { user: User; absence: DateRange; onClose: () => void };

export function WelcomeBackSheet({ user, absence, onClose }: WelcomeBackSheetProps) {
  const today = useToday();
  const commit = useCommit();
  const sheetRef = useRef<SheetHandle>(null);
  const [isChecksOpen, setIsChecksOpen] = useState(false);
  const form = useResumeForm(user.id, absence);
  const { logs, checkableLogs, lateTodos, goals, values, setFields } = form;
  const checkCount = Object.values(values.checkedDates).flat().length;

  function applyChoices() {
    form.submit();
    sheetRef.current?.close();
  }

  function declineChoices() {
    commit([dismissAbsence(user.id, today)], { undoMessage: 'Left as it is' });
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Welcome back"
      isDirty={checkCount > 0}
      onClose={onClose}
      footer={
        <>
          <Button label="Start again today" onPress={applyChoices} />
          <TextButton
            label="Leave everything as it is"
            tone="secondary"
            onPress={declineChoices}
            style={styles.leave}
          />
        </>
      }
    >
      <View>
        <WelcomeBanner />
        {logs.length > 0 && (
          <Section title={formatDateRange(absence.start, absence.end, today)}>
            <Card variant="list">
              <SwitchRow
                icon={Coffee}
                color="teal"
                label="Count it as a break"
                hint={describeBreak(countKeptStreaks(logs, user.id, absence, user.week_start))}
                value={values.isBreak}
                onChange={(isBreak) => setFields({ isBreak })}
              />
              {checkableLogs.length > 0 && (
                <ListRow
                  title="Tick what you did"
                  meta={checkCount > 0 ? `${checkCount} ticked` : 'If you kept going on your own'}
                  picture={<Icon icon={CircleCheck} />}
                  hasChevron
                  onPress={() => setIsChecksOpen(true)}
                />
              )}
            </Card>
          </Section>
        )}
        {lateTodos.length + goals.length > 0 && (
          <Section title="Waiting for you">
            <Card variant="list">
              {lateTodos.length > 0 && (
                <SwitchRow
                  icon={ListChecks}
                  color="gold"
                  label={formatCount(lateTodos.length, 'late to-do')}
                  hint={describeSpread(lateTodos)}
                  value={values.spreadsTodos}
                  onChange={(spreadsTodos) => setFields({ spreadsTodos })}
                />
              )}
              {goals.map((goal) => (
                <SwitchRow
                  key={goal.id}
                  icon={Flag}
                  color="violet"
                  label={goal.title}
                  hint={describePostponement(goal, absence, today)}
                  value={values.postponedGoals[goal.id] ?? false}
                  onChange={(isOn) =>
                    setFields({ postponedGoals: { ...values.postponedGoals, [goal.id]: isOn } })
                  }
                />
              ))}
            </Card>
          </Section>
        )}
      </View>
      {isChecksOpen && (
        <AbsenceChecksSheet
          logs={checkableLogs}
          absence={absence}
          value={values.checkedDates}
          onChange={(checkedDates) => setFields({ checkedDates })}
          onClose={() => setIsChecksOpen(false)}
        />
      )}
    </Sheet>
  );
}

function WelcomeBanner() {
  const checkCount = useAppSelector(selectCheckCount);
  const visions = useAppSelector(selectActiveVisions);
  const quote = findQuote(visions, useAppSelector(selectCompletedGoals));
  return (
    <>
      <Text variant="subtitle" tone="secondary">
        {checkCount > 1
          ? `Your ${formatNumber(checkCount)} check-offs are all still here.`
          : 'Everything is where you left it.'}
      </Text>
      <Scene seed="welcome-back" kind="summit" color="gold" progress={0.4} style={styles.scene}>
        <DarkThemeScope>{quote && <QuoteBlock quote={quote} />}</DarkThemeScope>
      </Scene>
    </>
  );
}

type SwitchRowProps = ComponentProps<typeof SwitchField> & {
  icon: LucideIconData;
  color: VisionColor;
};

function SwitchRow({ icon, color, ...field }: SwitchRowProps) {
  const isLargeText = useIsLargeText();
  const { visionColors } = useTheme();
  return (
    <View style={styles.switchRow}>
      {!isLargeText && <Icon icon={icon} color={visionColors[color]} />}
      <SwitchField {...field} style={styles.switch} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    minHeight: 120,
    justifyContent: 'center',
    marginTop: spacing.ms,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  switch: { flex: 1, paddingVertical: spacing.sm + spacing.xxs },
  leave: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
