import GripVertical from '@lucide/icons/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { MetaItem } from '@/shared/components/MetaItem';
import { suppressReleaseClick } from '@/shared/suppressReleaseClick';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import type { RoutineEntry } from '@domain/routines/routineOrder';

/** Below the scroll view's threshold, so that the drag wins. */
const ACTIVATION_DISTANCE = 4;

export type OrderDrag = {
  fromIndex: number;
  /** The fractional index at which the dragged row is drawn. */
  position: number;
  /** The height of the dragged row, by which it displaces rows of any height. */
  rowHeight: number;
};

type OrderRowProps = RoutineEntry & {
  index: number;
  rowCount: number;
  drag: SharedValue<OrderDrag | null>;
  onMove: (fromIndex: number, toIndex: number) => void;
  onOpenMenu: () => void;
};

/** The distance by which the row at `index` is displaced during `drag`. */
function getRowOffset(index: number, drag: OrderDrag | null): number {
  'worklet';
  if (!drag) return 0;
  const { fromIndex, position, rowHeight } = drag;
  if (index === fromIndex) return (position - fromIndex) * rowHeight;
  if (index > fromIndex) return index <= Math.round(position) ? -rowHeight : 0;
  return index >= Math.round(position) ? rowHeight : 0;
}

export function OrderRow({
  routine,
  goal,
  index,
  rowCount,
  drag,
  onMove,
  onOpenMenu,
}: OrderRowProps) {
  const { card, raised } = useTheme().colors;
  const rowHeight = useSharedValue(1);
  // Window coordinates, because the handle moves with its row.
  const touchStartY = useSharedValue(0);

  const pan = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(({ absoluteY }) => touchStartY.set(absoluteY))
    .onStart(() => scheduleOnRN(suppressReleaseClick))
    .onUpdate(({ absoluteY }) => {
      const position = index + (absoluteY - touchStartY.get()) / rowHeight.get();
      drag.set({
        fromIndex: index,
        position: clamp(position, 0, rowCount - 1),
        rowHeight: rowHeight.get(),
      });
    })
    .onEnd((_event, isDropped) => {
      const toIndex = isDropped ? Math.round(drag.get()?.position ?? index) : index;
      scheduleOnRN(onMove, index, toIndex);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = drag.get()?.fromIndex === index;
    return {
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? raised : card,
      transform: [{ translateY: getRowOffset(index, drag.get()) }],
    };
  });

  return (
    <Animated.View
      style={animatedStyle}
      onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
    >
      <ListRow
        title={routine.title}
        titleLineCount={1}
        meta={<MetaItem label={goal.title} />}
        trailing={
          <GestureDetector gesture={pan}>
            <View collapsable={false} style={styles.handle}>
              <IconButton
                icon={GripVertical}
                label={`Move ${routine.title}`}
                variant="plain"
                onPress={onOpenMenu}
              />
            </View>
          </GestureDetector>
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ handle: { marginHorizontal: -spacing.ms } });
