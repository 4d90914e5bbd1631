import { dequal } from 'dequal/lite';
import { Platform, View } from 'react-native';

import { selectDayContents, selectWeekLanes } from '@/db/selectors/calendar';
import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { layOutTitles } from '@domain/calendar/cellTitles';
import { removeLayers, type CalendarLayer } from '@domain/calendar/dayContents';
import { getWeekRange, type LocalDate } from '@domain/dates/localDate';

import { TITLE_GAP, TITLE_LINE_HEIGHT } from './gridMetrics';

const TINT_OPACITY = 0.2;

type CellTitleListProps = {
  date: LocalDate;
  hiddenLayers: readonly CalendarLayer[];
  lineCount: number;
};

export function CellTitleList({ date, hiddenLayers, lineCount }: CellTitleListProps) {
  const styles = useStyles();
  const today = useToday();
  const { titles, hiddenCount } = useAppSelector((state) => {
    const week = getWeekRange(date, selectWeekStart(state));
    const day = removeLayers(selectDayContents(state, date, today), hiddenLayers);
    return layOutTitles(day, week, selectWeekLanes(state, week), lineCount);
  }, dequal);

  return (
    <>
      {titles.map((title, index) => (
        <View key={index} style={[styles.line, { width: `${title.columnCount * 100}%` }]}>
          {title.kind !== 'spacer' && (
            <Text
              variant="caption"
              numberOfLines={title.lineCount}
              ellipsizeMode="clip"
              allowFontScaling={false}
              style={[styles.title, styles[title.kind], title.isDone && styles.done]}
            >
              {title.text}
            </Text>
          )}
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" tone="secondary" allowFontScaling={false} numberOfLines={1}>
          +{hiddenCount}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, visionColors }) => ({
  line: {
    minHeight: TITLE_LINE_HEIGHT,
    alignSelf: 'flex-start',
    paddingHorizontal: TITLE_GAP,
    pointerEvents: 'none',
  },
  // Titles are clipped, because an ellipsis would take a quarter of a phone's cell.
  title: {
    paddingLeft: spacing.xxs,
    borderRadius: spacing.xs,
    letterSpacing: -0.3,
    ...(Platform.OS === 'web' && { textOverflow: 'clip' }),
  },
  event: { backgroundColor: applyOpacity(colors.event, TINT_OPACITY) },
  todo: { backgroundColor: applyOpacity(colors.todo, TINT_OPACITY) },
  deadline: { backgroundColor: applyOpacity(visionColors.violet, TINT_OPACITY) },
  done: { textDecorationLine: 'line-through' },
}));
