import { dequal } from 'dequal/lite';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { selectDayContents, selectWeekLanes } from '@/db/selectors/calendar';
import { selectWeekStart } from '@/db/selectors/rows';
import { useItemColor } from '@/hooks/calendar/useItemColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { layOutTitles, type CellTitle } from '@domain/calendar/cellTitles';
import { removeLayers, type CalendarLayer } from '@domain/calendar/dayContents';
import { getItemTitle } from '@domain/calendar/items';
import { getWeekRange, type LocalDate } from '@domain/dates/localDate';

import { Draggable } from './drag/Draggable';
import { TITLE_GAP } from './gridMetrics';
import { getItemSurfaceStyle } from './itemSurface';

type CellTitleListProps = {
  date: LocalDate;
  hiddenLayers: readonly CalendarLayer[];
  lineCount: number;
  lineHeight: number;
};

export function CellTitleList({ date, hiddenLayers, lineCount, lineHeight }: CellTitleListProps) {
  const today = useToday();
  const { lines, hiddenCount } = useAppSelector((state) => {
    const week = getWeekRange(date, selectWeekStart(state));
    const day = removeLayers(selectDayContents(state, date, today), hiddenLayers);
    return layOutTitles(day, week, selectWeekLanes(state, week), lineCount);
  }, dequal);
  const lineStyle = { height: lineHeight, alignSelf: 'stretch' } as const;

  return (
    <>
      {lines.map((title, index) =>
        title ? (
          <Draggable key={title.item.key} item={title.item} sourceDate={date} style={lineStyle}>
            {title.columnCount > 0 && <CellTitleBar {...title} />}
          </Draggable>
        ) : (
          <View key={index} style={lineStyle} />
        ),
      )}
      {hiddenCount > 0 && (
        <Text
          variant="caption"
          tone="secondary"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          numberOfLines={1}
        >
          +{hiddenCount}
        </Text>
      )}
    </>
  );
}

/** The text fades at its end, because an ellipsis would take a quarter of a phone's cell. */
function CellTitleBar({ item, columnCount }: CellTitle) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = useItemColor(item);
  return (
    <View style={[styles.frame, { width: `${columnCount * 100}%` }]}>
      <View testID="cell-title" style={styles.bar}>
        <Text
          variant="caption"
          tone={item.kind === 'laterRound' ? 'muted' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.title}
        >
          {getItemTitle(item)}
        </Text>
        <LinearGradient
          colors={[applyOpacity(colors.card, 0), colors.card]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          locations={[0, 0.85]}
          style={styles.fade}
        />
        <View style={[styles.surface, getItemSurfaceStyle(item, color)]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  frame: { flex: 1, paddingHorizontal: TITLE_GAP / 2, pointerEvents: 'none' },
  bar: { flex: 1, justifyContent: 'center', overflow: 'hidden', borderRadius: spacing.xs },
  // Wider than any bar, so that no platform wraps or shortens the text.
  title: { minWidth: sizes.contentMaxWidth, paddingLeft: spacing.xs - 1, letterSpacing: -0.3 },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: spacing.ms },
  surface: { position: 'absolute', inset: 0, borderRadius: spacing.xs },
}));
