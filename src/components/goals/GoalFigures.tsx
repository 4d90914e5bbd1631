import { StyleSheet } from 'react-native';

import { Stat } from '@/shared/components/Stat';
import { formatAmount, formatNumber } from '@/shared/format';
import { spacing } from '@/theme/tokens';
import { inflectUnit, isCurrencySign } from '@domain/amounts/amounts';
import type { FinalFigures, Quantity } from '@domain/goals/finalFigures';
import { formatPercent } from '@domain/progress/progress';
import { describeTodoProgress } from '@domain/progress/todoProgress';
import { formatStreak, type Streak } from '@domain/routines/streaks';
import { pluralizeNoun } from '@domain/text/text';

import { StatRow } from './StatRow';

export type Figure = { value: string; label: string };

const MAX_SINGLE_ROW_COUNT = 4;
const SUMMARY_FIGURE_COUNT = 2;

/** The characters that fit in one column of the grid. */
const MAX_CELL_LENGTHS = { value: 8, label: 12 };

/** Null for a `count` of zero. */
export function buildCountFigure(count: number, singular: string, plural?: string): Figure | null {
  if (count === 0) return null;
  return { value: formatNumber(count), label: pluralizeNoun(count, singular, plural) };
}

export function buildStreakFigure(streak: Streak): Figure {
  return { value: formatStreak(streak), label: 'best streak' };
}

/** The unit is the label, unless it is a currency sign. */
export function buildQuantityFigure({ amount, unit }: Quantity, fallbackLabel: string): Figure {
  return unit && !isCurrencySign(unit)
    ? { value: formatAmount(amount), label: inflectUnit(unit, amount) }
    : { value: formatAmount(amount, unit), label: fallbackLabel };
}

/** "412 km", "£5,000", or "24 reached" in place of a bare number. */
function describeQuantity({ amount, unit }: Quantity): string {
  return unit ? formatAmount(amount, unit) : `${formatAmount(amount)} reached`;
}

/** The figures that the goal used, most specific first. */
export function listFigures(figures: FinalFigures): Figure[] {
  const { quantity, progress, bestStreak, todoProgress, dayCount } = figures;
  return [
    quantity && buildQuantityFigure(quantity, 'reached'),
    progress && buildCountFigure(progress.checkCount, 'check-off'),
    bestStreak && buildStreakFigure(bestStreak),
    todoProgress && {
      value: `${todoProgress.doneCount} of ${todoProgress.totalCount}`,
      label: pluralizeNoun(todoProgress.totalCount, 'to-do'),
    },
    buildCountFigure(dayCount, 'day'),
  ].filter((figure) => figure !== null);
}

/** "412 km · 52 check-offs" or "12 of 12 to-dos · 21 days". */
export function summarizeFigures(figures: FinalFigures): string {
  const { quantity, progress, bestStreak, todoProgress, dayCount } = figures;
  const describeCount = (count: number, noun: string) =>
    `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;
  return [
    quantity && describeQuantity(quantity),
    progress && describeCount(progress.checkCount, 'check-off'),
    bestStreak && `${bestStreak.length}-${bestStreak.unit} streak`,
    todoProgress && describeTodoProgress(todoProgress),
    describeCount(dayCount, 'day'),
  ]
    .filter((part) => part !== null)
    .slice(0, SUMMARY_FIGURE_COUNT)
    .join(' · ');
}

function getGridCellStyle({ value, label }: Figure) {
  const isWide = value.length > MAX_CELL_LENGTHS.value || label.length > MAX_CELL_LENGTHS.label;
  return isWide ? styles.wideGridCell : styles.gridCell;
}

/** One row, or three columns if there are too many figures for that. */
export function FigureGrid({ figures }: { figures: readonly Figure[] }) {
  const isGrid = figures.length > MAX_SINGLE_ROW_COUNT;
  return (
    <StatRow style={styles.row}>
      {figures.map((figure, index) => (
        <Stat key={index} {...figure} style={isGrid ? getGridCellStyle(figure) : styles.rowCell} />
      ))}
    </StatRow>
  );
}

export function GoalFigures({ figures }: { figures: FinalFigures }) {
  const percent = figures.progress?.percent;
  const progressFigures = percent ? [{ value: formatPercent(percent), label: 'progress' }] : [];
  return <FigureGrid figures={[...listFigures(figures), ...progressFigures]} />;
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-start', columnGap: 0, marginRight: -spacing.ms },
  rowCell: { flexGrow: 1, paddingRight: spacing.ms },
  gridCell: { minWidth: '32%', paddingRight: spacing.ms },
  wideGridCell: { minWidth: '64%', paddingRight: spacing.ms },
});
