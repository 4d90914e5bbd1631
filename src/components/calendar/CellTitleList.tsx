import { dequal } from 'dequal/lite';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createCellLayoutSelector } from '@/db/selectors/calendar';
import { useItemColor } from '@/hooks/calendar/useItemColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Text } from '@/shared/components/Text';
import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { opacity, sizes, spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { groupTitles, type TitleGroup } from '@domain/calendar/cellTitles';
import type { CalendarLayer } from '@domain/calendar/dayContents';
import { getItemTitle, type CalendarItem } from '@domain/calendar/items';
import type { LocalDate } from '@domain/dates/localDate';

import { useDragGesture } from './drag/useDragGesture';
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
  const selectLayout = createCellLayoutSelector(date, today, hiddenLayers, lineCount);
  const { lines, hiddenCount } = useAppSelector(selectLayout, dequal);
  const lineSpacing = lineHeight + TITLE_GAP;
  const items = lines.map((title) => title?.item);
  const { gesture, draggedKey } = useDragGesture(items, date, lineSpacing);
  if (lines.length === 0 && hiddenCount === 0) return null;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.list, { paddingTop: lines.length * lineSpacing }]}>
        {groupTitles(lines).map((group) => (
          <TitleBars
            key={group.firstLineIndex}
            group={group}
            lineHeight={lineHeight}
            draggedKey={draggedKey}
          />
        ))}
        {hiddenCount > 0 && (
          <Text
            variant="caption"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            numberOfLines={1}
          >
            +{hiddenCount}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

type TitleBarsProps = { group: TitleGroup; lineHeight: number; draggedKey: string | null };

/**
 * Three layers: the texts, one gradient over their ends, and the tinted bars. The texts fade,
 * because an ellipsis would take a quarter of a phone's cell. The keys are indexes, so that a turn
 * of the month reuses the views.
 */
function TitleBars({ group, lineHeight, draggedKey }: TitleBarsProps) {
  const { colors } = useTheme();
  const { items, firstLineIndex, columnCount } = group;
  const lineSpacing = lineHeight + TITLE_GAP;
  const frame = {
    top: firstLineIndex * lineSpacing,
    width: `${columnCount * 100}%`,
    height: items.length * lineSpacing,
  } as const;
  const getLineStyle = (item: CalendarItem, index: number) => [
    styles.line,
    { top: index * lineSpacing, height: lineHeight },
    item.key === draggedKey && styles.dragged,
  ];

  return (
    <View style={[styles.frame, frame]}>
      <View testID="cell-titles" style={styles.clip}>
        {items.map((item, index) => (
          <Text
            key={index}
            variant="caption"
            tone={item.kind === 'laterRound' ? 'muted' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[getLineStyle(item, index), styles.title]}
          >
            {getItemTitle(item)}
          </Text>
        ))}
        <LinearGradient
          colors={[applyOpacity(colors.card, 0), colors.card]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          locations={[0, 0.85]}
          style={styles.fade}
        />
        {items.map((item, index) => (
          <Bar key={index} item={item} style={getLineStyle(item, index)} />
        ))}
      </View>
    </View>
  );
}

function Bar({ item, style }: { item: CalendarItem; style: StyleProp<ViewStyle> }) {
  const color = useItemColor(item);
  return <View testID="title-bar" style={[style, styles.bar, getItemSurfaceStyle(item, color)]} />;
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch' },
  frame: { position: 'absolute', paddingHorizontal: TITLE_GAP / 2, pointerEvents: 'none' },
  clip: { flex: 1, overflow: 'hidden' },
  line: { position: 'absolute', left: 0 },
  // Wider than any bar, so that no platform wraps or shortens the text.
  title: { minWidth: sizes.contentMaxWidth, paddingLeft: spacing.xs - 1, letterSpacing: -0.3 },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: spacing.ms },
  bar: { right: 0, borderRadius: spacing.xs },
  dragged: { opacity: opacity.disabled },
});
