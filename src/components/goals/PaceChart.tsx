import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format';
import { useTheme } from '@/theme/ThemeProvider';
import type { PacePoint } from '@domain/progress/paceSeries';

import { ChartCanvas } from './ChartCanvas';
import { buildPaceChartGeometry, CHART_INSET } from './paceChartGeometry';
import { useGridWidth } from '../routines/useGridWidth';

const CHART_HEIGHT = 104;

type PaceChartProps = {
  series: readonly PacePoint[];
  color: string;
  /** Shown above the last point. */
  markerLabel: string;
};

export function PaceChart({ series, color, markerLabel }: PaceChartProps) {
  const { colors } = useTheme();
  const today = useToday();
  const width = useGridWidth();
  const { expectedPath, checkPath, checkArea, marker } = buildPaceChartGeometry(
    series,
    width,
    CHART_HEIGHT,
  );
  const [markerX] = marker;
  const baselineY = CHART_HEIGHT - CHART_INSET;

  return (
    <View accessible role="img" aria-label={`Check-offs against the expected pace. ${markerLabel}`}>
      <Text variant="label" style={styles.markerLabel}>
        {markerLabel}
      </Text>
      <ChartCanvas width={width} height={CHART_HEIGHT} marker={marker} color={color}>
        <Path d={`M0 ${baselineY}H${width}M${markerX} 2V${baselineY}`} stroke={colors.track} />
        <Path d={checkArea} fill={color} fillOpacity={0.14} />
        <Path d={expectedPath} stroke={colors.muted} strokeWidth={1.25} strokeDasharray="3 4" />
        <Path d={checkPath} stroke={color} strokeWidth={2.25} strokeLinecap="round" />
      </ChartCanvas>
      <View style={styles.labels}>
        {[series.at(0), series.at(-1)].map((point, index) => (
          <Text key={index} variant="detail" tone="secondary" style={styles.label}>
            {point && formatShortDate(point.date, today)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  markerLabel: { alignSelf: 'flex-end' },
  label: { flexShrink: 1 },
});
