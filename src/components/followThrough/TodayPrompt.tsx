import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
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
import { recordPrompt, type PromptKind } from '@domain/followThrough/prompts';

import { EaseRoutineSheet } from './EaseRoutineSheet';
import { AbsenceCard, DeadlineCard, SlipCard, WeekReviewCard } from './promptCards';
import { WelcomeBackSheet } from './WelcomeBackSheet';

/** Also stores the date on which the prompt was shown, which decides the order on later days. */
function useTodayPrompt(): PromptKind | undefined {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isFocused = useIsFocused();
  const account = useAppSelector(selectAccount);
  const reminders = useIsReminderCardDue();
  const email = useAppSelector((state) => selectIsConfirmEmailCardDue(state, today));
  const prompt = useAppSelector(
    (state) => selectTodayPrompt(state, today, { reminders, email }),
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

/**
 * At most one card. It appears late, so place it after the routines. The sheets are mounted here,
 * because saving one removes the card that opened it.
 */
export function TodayPrompt() {
  const kind = useTodayPrompt();
  const user = useAppSelector(selectUser);
  const [sheet, setSheet] = useState<ReactNode>(null);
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
      {sheet}
    </>
  );
}
