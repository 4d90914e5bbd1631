import { useId } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BreakPattern } from '@/components/breaks/BreakMark';
import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { formatDateRange, formatMonthName } from '@/shared/format';
import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import {
  getEarliestDate,
  getLatestDate,
  type DateRange,
  type LocalDate,
} from '@domain/dates/localDate';

import { buildGridBands, CELL_GAP, COLUMN_WIDTH, ROW_HEIGHT } from './historyGridLayout';
import { useGridWidth } from './useGridWidth';

const MIN_COLUMN_WIDTH = 11;
const MAX_COLUMN_WIDTH = 22;
const LEVEL_OPACITIES = [0.35, 0.55, 0.78, 1];

type HistoryGridProps = {
  /** Must not be empty. Days after today are not drawn. */
  range: DateRange;
  /** Checks by date. A cell's strength is its share of the highest count. */
  counts: ReadonlyMap<LocalDate, number>;
  /** A `#RRGGBB` color. */
  color: string;
  /** The accessible name. */
  label: string;
  isBreakDay?: (date: LocalDate) => boolean;
};

/** One cell a day. A range too long for the width wraps into bands. */
export function HistoryGrid({ range, counts, color, label, isBreakDay }: HistoryGridProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const patternId = useId();
  const maxColumnCount = Math.floor(useGridWidth() / MIN_COLUMN_WIDTH);
  const maxCount = Math.max(1, ...counts.values());

  function getCellColor(date: LocalDate): string {
    const level = Math.ceil(((counts.get(date) ?? 0) / maxCount) * LEVEL_OPACITIES.length);
    const opacity = LEVEL_OPACITIES[level - 1];
    if (opacity !== undefined) return applyOpacity(color, opacity);
    return isBreakDay?.(date) ? `url(#${patternId})` : colors.track;
  }

  const end = getLatestDate(range.start, getEarliestDate(range.end, today));
  const bands = buildGridBands(
    { start: range.start, end },
    { weekStart, maxColumnCount, getCellColor },
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.bands}>
      {bands.map(({ start, columnCount, rowCount, monthLabels, pathsByColor }) => {
        const width = columnCount * COLUMN_WIDTH - CELL_GAP;
        const height = rowCount * ROW_HEIGHT - CELL_GAP;
        return (
          <View key={start} style={[styles.band, { maxWidth: columnCount * MAX_COLUMN_WIDTH }]}>
            {bands.length === 1 && monthLabels.length === 0 && (
              <Text
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={styles.month}
              >
                {formatDateRange(range.start, end, today)}
              </Text>
            )}
            {monthLabels.map(({ date, column }) => (
              <Text
                key={date}
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={[styles.month, { left: `${(column * COLUMN_WIDTH * 100) / width}%` }]}
              >
                {formatMonthName(date, 'short')}
              </Text>
            ))}
            <View style={{ aspectRatio: width / height }}>
              <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
                {isBreakDay && <BreakPattern id={patternId} pitch={5} opacity={0.5} />}
                {[...pathsByColor].map(([fill, path]) => (
                  <Path key={fill} d={path} fill={fill} />
                ))}
              </Svg>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  bands: { gap: spacing.ms },
  band: { paddingTop: typography.caption.lineHeight * MAX_GRID_FONT_SCALE },
  month: { position: 'absolute', top: 0 },
}));
