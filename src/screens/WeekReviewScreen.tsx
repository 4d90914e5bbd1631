import { router } from 'expo-router';
import { use, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SlipDecisionRow } from '@/components/weekReview/SlipDecisionRow';
import { WeekFigures } from '@/components/weekReview/WeekFigures';
import { selectDiaryDay } from '@/db/selectors/diary';
import { selectSlippingLogs } from '@/db/selectors/followThrough';
import { selectUser } from '@/db/selectors/rows';
import { useDraftText } from '@/hooks/account/useEditorDraft';
import { useAppSelector, useAppStore } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { getNow, useToday } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { TextField } from '@/shared/components/fields/TextField';
import { FilterChips } from '@/shared/components/FilterChips';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { TitleBar } from '@/shared/components/TitleBar';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { formatDateRange, formatWeekdayName } from '@/shared/format';
import { useDiscardGuard } from '@/shared/useDiscardGuard';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { spacing } from '@/theme/tokens';
import { addDays, getWeekday, getWeekRange } from '@domain/dates/localDate';
import { appendLine } from '@domain/diary/edits';
import { finishReview, getReviewWeek, type SlipDecision } from '@domain/followThrough/weekReview';
import type { Id } from '@domain/records/ids';
import { isBlank } from '@domain/text/text';

/** Nothing is written until the review is finished, so that one Undo takes all of it back. */
export function WeekReviewScreen() {
  const store = useAppStore();
  const commit = useCommit();
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const { showToast } = useToast();
  const slippingLogs = useAppSelector((state) => selectSlippingLogs(state, today));
  const [weekEnd, setWeekEnd] = useState(getReviewWeek(today, weekStart).end);
  const [decisions, setDecisions] = useState<Record<Id, SlipDecision>>({});
  const diaryDraft = useDraftText('diary_entries', 'weekReview');
  const diaryLine = diaryDraft.text;
  // A line begun before midnight belongs to the day on which the review was opened.
  const [diaryDate] = useState(today);
  const isFinishedRef = useRef(false);

  const week = getWeekRange(weekEnd, weekStart);
  const diaryDayName = diaryDate === today ? 'today' : formatWeekdayName(getWeekday(diaryDate));
  const currentWeek = getWeekRange(today, weekStart);
  const slips = slippingLogs.map((log) => ({ log, decision: decisions[log.routine.id] ?? 'keep' }));
  const isDirty = !isBlank(diaryLine) || slips.some(({ decision }) => decision !== 'keep');
  useDiscardGuard({ isDirty, isLeavingAllowed: () => isFinishedRef.current });

  function saveReview() {
    const state = store.getState();
    const user = selectUser(state);
    if (!user || isFinishedRef.current) return;

    const mutations = finishReview(user, week, slips, today, getNow());
    if (!isBlank(diaryLine)) {
      const mutation = appendLine(selectDiaryDay(state, diaryDate), diaryLine.trim(), getNow());
      if (!mutation) return showToast({ message: 'Today’s diary has no room for this line.' });
      mutations.push(mutation);
    }
    isFinishedRef.current = true;
    commit(mutations, { undoMessage: isDirty ? 'Review saved' : undefined });
    diaryDraft.removeDraft();
    router.dismissTo(`/calendar?view=week&date=${addDays(week.end, 1)}`);
  }

  return (
    <Screen
      title="Week in review"
      header={
        <TitleBar
          title="Week in review"
          subtitle={formatDateRange(week.start, week.end, today)}
          fallbackHref="/plan"
        />
      }
      footer={
        <Button
          label={week.end < today ? 'Finish and plan this week' : 'Finish and plan next week'}
          onPress={saveReview}
        />
      }
    >
      <FilterChips
        layout="wrap"
        label="Week"
        options={[
          { value: addDays(currentWeek.start, -1), label: 'Last week' },
          { value: currentWeek.end, label: 'This week' },
        ]}
        value={week.end}
        onChange={setWeekEnd}
        style={styles.weeks}
      />
      <WeekFigures week={week} />
      {slips.length > 0 && (
        <Section title="What would help?">
          <Card variant="list">
            {slips.map(({ log, decision }) => (
              <SlipDecisionRow
                key={log.routine.id}
                log={log}
                value={decision}
                onChange={(value) => setDecisions({ ...decisions, [log.routine.id]: value })}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title="In your words">
        <TextField
          label={`A line for ${diaryDayName}’s diary (optional)`}
          placeholder="What would you like to remember?"
          multiline
          value={diaryLine}
          onChange={diaryDraft.setText}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ weeks: { justifyContent: 'center', marginBottom: spacing.sm } });
