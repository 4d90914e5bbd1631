import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { opacity } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';

import { useDragGesture, type DraggableItem } from './useDragGesture';

type DraggableProps = {
  item: DraggableItem;
  /** Null in the tray. */
  sourceDate: LocalDate | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Starts a drag after a long press, if `item` can move. */
export function Draggable({ item, sourceDate, style, children }: DraggableProps) {
  const { gesture, draggedKey } = useDragGesture([item], sourceDate);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[style, item.key === draggedKey && styles.dragged]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ dragged: { opacity: opacity.disabled } });
