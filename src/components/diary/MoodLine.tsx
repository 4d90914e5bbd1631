import { area, curveMonotoneX, line } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { selectRangeDiaryEntries } from '@/db/selectors/diary';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import type { DateRange } from '@domain/dates/localDate';
import { MOODS, summarizeMoods, type MoodPoint } from '@domain/diary/moods';

import { MoodIcon } from './MoodIcon';

const HEIGHT = 104;
const ICON_SIZE = 20;
const INSET = ICON_SIZE / 2;
const AXIS_MOODS = [5, 3, 1];

type MoodLineProps = { range: DateRange };

export function MoodLine({ range }: MoodLineProps) {
  const { colors, getMoodColor } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const entries = useAppSelector((state) => selectRangeDiaryEntries(state, range), shallowEqual);
  const { points, description } = summarizeMoods(entries, range);

  if (points.length === 0) {
    return (
      <Text variant="detail" tone="secondary">
        Choose a mood in your diary, and its line appears here.
      </Text>
    );
  }

  const getX = ({ position }: MoodPoint) => INSET + position * (width - 2 * INSET);
  const getY = ({ mood }: Pick<MoodPoint, 'mood'>) =>
    INSET + ((MOODS.length - mood) / (MOODS.length - 1)) * (HEIGHT - 2 * INSET);
  const gridPath = AXIS_MOODS.map((mood) => `M0 ${getY({ mood })}H${width}`).join('');
  const areaPath = area(getX, HEIGHT, getY).curve(curveMonotoneX)(points) ?? '';
  const linePath = line(getX, getY).curve(curveMonotoneX)(points) ?? '';
  // A very short stroke with round caps draws as a dot, so the dots of one mood share one path.
  const getDotsPath = (mood: number) =>
    points
      .filter((point) => Math.round(point.mood) === mood)
      .map((point) => `M${getX(point)} ${getY(point)}h.01`)
      .join('');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.axis}>
        {AXIS_MOODS.map((mood) => (
          <MoodIcon key={mood} mood={mood} size={ICON_SIZE} />
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          <Path d={gridPath} stroke={colors.divider} />
          <Path d={areaPath} fill={colors.diary} fillOpacity={0.08} />
          <Path d={linePath} fill="none" stroke={colors.diary} strokeWidth={1.75} />
          {MOODS.map((mood) => (
            <Path
              key={mood}
              d={getDotsPath(mood)}
              stroke={getMoodColor(mood)}
              strokeWidth={7}
              strokeLinecap="round"
            />
          ))}
        </Svg>
        <View style={styles.dates}>
          <Text variant="caption" tone="muted">
            {formatShortDate(range.start, today)}
          </Text>
          <Text variant="caption" tone="muted">
            {formatShortDate(range.end, today)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  axis: { height: HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, gap: spacing.xs },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
}));
