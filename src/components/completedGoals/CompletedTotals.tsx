import { selectCountedCheckTotal } from '@/db/selectors/goalHistory';
import { useAppSelector } from '@/hooks/store';
import { formatNumber } from '@/shared/format';
import { countOutcomes, type CompletedGoal } from '@domain/goals/completedGoals';
import { pluralizeNoun } from '@domain/text/text';

import { TotalsBanner } from './TotalsBanner';

type CompletedTotalsProps = { goals: readonly CompletedGoal[] };

export function CompletedTotals({ goals }: CompletedTotalsProps) {
  const checkCount = useAppSelector((state) => selectCountedCheckTotal(state, goals));
  const { achieved, onTime } = countOutcomes(goals);

  return (
    <TotalsBanner
      seed="completed-goals"
      kind="summit"
      achievedCount={achieved}
      facts={[
        checkCount > 0 &&
          `${formatNumber(checkCount)} ${pluralizeNoun(checkCount, 'check-off')} along the way`,
        onTime > 0 && `${formatNumber(onTime)} finished by the deadline`,
      ].filter((fact) => fact !== false)}
    />
  );
}
