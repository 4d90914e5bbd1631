import { StyleSheet } from 'react-native';

import { Stat } from '@/shared/components/Stat';
import { formatNumber } from '@/shared/format';
import type { FinalFigures } from '@domain/goals/finalFigures';
import { formatPercent } from '@domain/progress/progress';
import { formatStreak } from '@domain/routines/streaks';
import { pluralizeNoun } from '@domain/text/text';

import { StatRow } from './StatRow';

type Figure = { value: string; label: string };

/** A goal without check-offs has only its duration to show. */
export function listFigures({ progress, bestStreak, dayCount }: FinalFigures): Figure[] {
  const duration = { value: formatNumber(dayCount), label: pluralizeNoun(dayCount, 'day') };
  if (progress.checkCount === 0) return [{ ...duration, label: `${duration.label} on the path` }];
  return [
    { value: formatPercent(progress.percent), label: 'progress' },
    {
      value: formatNumber(progress.checkCount),
      label: pluralizeNoun(progress.checkCount, 'check-off'),
    },
    bestStreak ? { value: formatStreak(bestStreak), label: 'best streak' } : duration,
  ];
}

type GoalFiguresProps = { figures: FinalFigures };

export function GoalFigures({ figures }: GoalFiguresProps) {
  return (
    <StatRow>
      {listFigures(figures).map((figure) => (
        <Stat key={figure.label} {...figure} style={styles.figure} />
      ))}
    </StatRow>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
