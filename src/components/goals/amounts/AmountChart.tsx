import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useGridWidth } from '@/components/routines/useGridWidth';
import { traceStar } from '@/shared/art/shapes';
import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { formatAmount, formatShortDate } from '@/shared/format';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import type { AmountProgress } from '@domain/progress/amountProgress';
import { buildAmountSeries } from '@domain/progress/amountSeries';
import type { Goal } from '@domain/records/types';

import { buildAmountChartGeometry, STAR_RADIUS } from './amountChartGeometry';
import { ChartCanvas } from '../ChartCanvas';

const CHART_HEIGHT = 120;
const TODAY_LABEL_WIDTH = 56;
const LEGEND_LINE_WIDTH = 17;

/** "Today" is omitted closer than this to an edge, where it would overlap a date. */
const MIN_TODAY_INSET = 96;

const LABEL_PROPS = {
  variant: 'caption',
  tone: 'secondary',
  maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
} as const;

type AmountChartProps = { goal: Goal; progress: AmountProgress; color: string };

export function AmountChart({ goal, progress, color }: AmountChartProps) {
  const { colors } = useTheme();
  const today = useToday();
  const width = useGridWidth();
  const series = buildAmountSeries(goal, progress, today);
  const chart = buildAmountChartGeometry(series, goal.measure, { width, height: CHART_HEIGHT });
  const [markerX] = chart.marker;
  const hasTodayLabel = Math.min(markerX, width - markerX) >= MIN_TODAY_INSET;
  const plannedStroke = { stroke: colors.muted, strokeWidth: 1.25, strokeDasharray: '3 4' };
  const movement = `${formatAmount(goal.start_amount, goal.unit)} to ${formatAmount(progress.amount, goal.unit)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`From ${movement}, against a straight line to the deadline`}
    >
      <ChartCanvas width={width} height={CHART_HEIGHT} marker={chart.marker} color={color}>
        <Path d={`M0 ${chart.baselineY}H${width}`} stroke={colors.track} />
        {chart.star && <Path d={`M0 ${chart.star[1]}H${width}`} stroke={colors.track} />}
        <Path d={chart.recordedArea} fill={color} fillOpacity={0.14} />
        <Path d={chart.plannedPath} {...plannedStroke} />
        <Path
          d={chart.forecastPath}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.5 5"
        />
        <Path d={chart.recordedPath} stroke={color} strokeWidth={2.25} strokeLinejoin="round" />
        {chart.star && <Path d={traceStar(chart.star, STAR_RADIUS)} fill={colors.accent} />}
      </ChartCanvas>
      <View style={styles.labels}>
        <Text {...LABEL_PROPS}>{formatShortDate(series.range.start, today)}</Text>
        {hasTodayLabel && (
          <Text
            {...LABEL_PROPS}
            align="center"
            style={[styles.today, { left: markerX - TODAY_LABEL_WIDTH / 2 }]}
          >
            Today
          </Text>
        )}
        <Text {...LABEL_PROPS}>{formatShortDate(series.range.end, today)}</Text>
      </View>
      <View style={styles.legend}>
        <Svg width={LEGEND_LINE_WIDTH} height={2}>
          <Path d={`M0 1H${LEGEND_LINE_WIDTH}`} {...plannedStroke} />
        </Svg>
        <Text variant="caption" tone="secondary" style={styles.legendText}>
          {`A steady pace to ${formatShortDate(goal.deadline, today)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  legendText: { flexShrink: 1 },
  today: { position: 'absolute', width: TODAY_LABEL_WIDTH },
});
