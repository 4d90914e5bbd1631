import { Platform, View } from 'react-native';

import { useDayMarks } from '@/hooks/calendar/useDayMarks';
import { useToday } from '@/shared/clock';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';
import { getDayOfMonth, type LocalDate } from '@domain/dates/localDate';

import { AchievementStar } from './AchievementStar';
import { CellTitleList } from './CellTitleList';
import { DayDots } from './DayDots';
import { DayNumber, type DayNumberVariant } from './DayNumber';
import { DeadlineFlag } from './DeadlineFlag';
import { Dot } from './Dot';
import { DropTarget } from './drag/DropTarget';
import { useGridState, type GridState } from './GridContext';
import { DAY_NUMBER_SIZES, TITLE_GAP } from './gridMetrics';

/** In a browser, arrow keys reach the other days. */
const UNSELECTED_TAB_INDEX = Platform.OS === 'web' ? -1 : 0;

const STAR_SIZE = 14;

type DayCellProps = { date: LocalDate; isOutsideMonth?: boolean };

/** Reduces the selected date to a boolean, so that picking a day re-renders only two buttons. */
export function DayCell({ date, isOutsideMonth = false }: DayCellProps) {
  const grid = useGridState();
  return (
    <DayButton
      date={date}
      isOutsideMonth={isOutsideMonth}
      isSelected={grid.selectedDate === date}
      hiddenLayers={grid.hiddenLayers}
      titleLineCount={grid.titleLineCount}
      titleLineHeight={grid.titleLineHeight}
      onSelect={grid.onSelect}
    />
  );
}

type DayButtonProps = Required<DayCellProps> &
  Omit<GridState, 'selectedDate'> & { isSelected: boolean };

function getVariant(isSelected: boolean, isToday: boolean, isOutside: boolean): DayNumberVariant {
  if (isSelected) return 'selected';
  if (isToday) return 'today';
  return isOutside ? 'outside' : 'plain';
}

function DayButton({
  date,
  isOutsideMonth,
  isSelected,
  hiddenLayers,
  titleLineCount,
  titleLineHeight,
  onSelect,
}: DayButtonProps) {
  const styles = useStyles();
  const today = useToday();
  const { marks, label } = useDayMarks(date, hiddenLayers);
  const hasTitles = titleLineCount !== null;
  const numberSize = hasTitles ? 'small' : 'regular';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-current={date === today ? 'date' : undefined}
      aria-label={label}
      tabIndex={isSelected ? 0 : UNSELECTED_TAB_INDEX}
      haptic="selection"
      onPress={() => onSelect(date)}
      style={[styles.cell, hasTitles && styles.ruled]}
    >
      <DropTarget date={date} />
      <DayNumber
        day={getDayOfMonth(date)}
        variant={getVariant(isSelected, date === today, isOutsideMonth)}
        size={numberSize}
        ringProgress={marks.ringProgress}
        isBreak={marks.isBreak}
      />
      {hasTitles && (
        <CellTitleList
          date={date}
          hiddenLayers={hiddenLayers}
          lineCount={titleLineCount}
          lineHeight={titleLineHeight}
        />
      )}
      {hasTitles && marks.dots.includes('diary') && <Dot kind="diary" style={styles.diaryDot} />}
      {!hasTitles && marks.dots.length > 0 && (
        <DayDots
          dots={marks.dots}
          busyness={marks.busyness}
          band={marks.band}
          isFaint={isOutsideMonth}
        />
      )}
      {(marks.hasAchievement || marks.hasDeadline) && (
        <View
          style={[styles.goalMark, { maxWidth: DAY_NUMBER_SIZES[numberSize] / 2 + spacing.ms }]}
        >
          {marks.hasAchievement ? <AchievementStar size={STAR_SIZE} /> : <DeadlineFlag />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingTop: spacing.xxs,
    outlineOffset: -2,
  },
  ruled: { gap: TITLE_GAP, borderTopWidth: 1, borderTopColor: colors.divider },
  goalMark: { position: 'absolute', top: 0, left: '50%', width: '50%', alignItems: 'flex-end' },
  // On the lower edge of the number's circle. Beside it, a narrow cell puts the dot between two days.
  diaryDot: { position: 'absolute', top: DAY_NUMBER_SIZES.small - spacing.xxs },
}));
