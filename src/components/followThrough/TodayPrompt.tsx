import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { BreakSheet } from '@/components/breaks/BreakSheet';
import { GoalActionSheet } from '@/components/goals/GoalActionSheet';
import { ReminderDeliveryCard } from '@/components/reminders/ReminderDeliveryCard';
import { ConfirmEmailCard } from '@/components/settings/ConfirmEmailCard';
import { accountUpdated } from '@/db/replica/actions';
import { selectTodayPrompt } from '@/db/selectors/followThrough';
import { selectUser } from '@/db/selectors/rows';
import { selectIsConfirmEmailCardDue } from '@/db/selectors/session';
import { selectAccount } from '@/db/selectors/sync';
import { useIsReminderCardDue } from '@/hooks/reminders/useDeliveryProblem';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { useLingeringRows } from '@/shared/lingeringRows';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { recordPrompt, type PromptKind } from '@domain/followThrough/prompts';

import { EaseRoutineSheet } from './EaseRoutineSheet';
import { AbsenceCard, DeadlineCard, SlipCard, WeekReviewCard } from './promptCards';
import { WelcomeBackSheet } from './WelcomeBackSheet';

const MIN_HEIGHT_FOR_LEADING_CARD = 750;

/** Also stores the date on which the prompt was shown, which decides the order on later days. */
function useTodayPrompt(isEnabled: boolean): PromptKind | undefined {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isFocused = useIsFocused();
  const account = useAppSelector(selectAccount);
  const reminders = useIsReminderCardDue();
  const email = useAppSelector((state) => selectIsConfirmEmailCardDue(state, today));
  const prompt = useAppSelector(
    (state) => (isEnabled ? selectTodayPrompt(state, today, { reminders, email }) : undefined),
    shallowEqual,
  );

  useEffect(() => {
    if (!isFocused || !prompt || !account) return;
    const promptHistory = recordPrompt(account.promptHistory ?? [], prompt);
    if (promptHistory === account.promptHistory) return;
    dispatch(accountUpdated({ userId: account.userId, promptHistory }));
  }, [account, dispatch, isFocused, prompt]);

  return prompt?.kind;
}

/** Whether the first routine stays in view with `AbsenceCard` above it. */
function useHasRoomAboveRoutines(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return !useIsLargeText() && height - top - bottom >= MIN_HEIGHT_FOR_LEADING_CARD;
}

type TodayPromptProps = {
  isEnabled: boolean;
  /** The day's routines. */
  children: ReactNode;
};

/**
 * At most one card, after `children`. An absence comes before them if there is room. The sheets are
 * mounted here, because saving one removes the card that opened it.
 */
export function TodayPrompt({ isEnabled, children }: TodayPromptProps) {
  const kind = useLingeringRows(useTodayPrompt(isEnabled), String(isEnabled));
  const isLeading = useHasRoomAboveRoutines() && kind === 'absence';
  const [sheet, setSheet] = useState<ReactNode>(null);
  const card = kind && <CardOfKind kind={kind} setSheet={setSheet} />;

  return (
    <>
      {isLeading && card}
      {children}
      {!isLeading && card}
      {sheet}
    </>
  );
}

type CardOfKindProps = { kind: PromptKind; setSheet: (sheet: ReactNode) => void };

function CardOfKind({ kind, setSheet }: CardOfKindProps) {
  const user = useAppSelector(selectUser);
  const closeSheet = () => setSheet(null);
  if (!user) return null;

  return (
    <>
      {kind === 'absence' && (
        <AbsenceCard
          user={user}
          onOpen={(absence) =>
            setSheet(<WelcomeBackSheet user={user} absence={absence} onClose={closeSheet} />)
          }
        />
      )}
      {kind === 'weekReview' && <WeekReviewCard user={user} />}
      {kind === 'reminders' && <ReminderDeliveryCard />}
      {kind === 'slip' && (
        <SlipCard
          user={user}
          onEase={(routineId) =>
            setSheet(<EaseRoutineSheet user={user} routineId={routineId} onClose={closeSheet} />)
          }
          onBreak={(routineId) =>
            setSheet(<BreakSheet routineId={routineId} onClose={closeSheet} />)
          }
        />
      )}
      {kind === 'deadline' && (
        <DeadlineCard
          user={user}
          onAction={(action) => setSheet(<GoalActionSheet {...action} onClose={closeSheet} />)}
        />
      )}
      {kind === 'email' && <ConfirmEmailCard />}
    </>
  );
}
