import GripVertical from '@lucide/icons/icons/grip-vertical';
import Square from '@lucide/icons/icons/square';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { createStyles } from '@/theme/createStyles';

import { useTodoMeta, type TodoContext } from '../useTodoMeta';
import { MARKER_SIZE } from './SelectableTodoRow';
import type { RowDrag } from './useRowDrag';

type DragPreviewProps = TodoContext & { drag: RowDrag };

/** The copy of a dragged row that follows the finger. */
export function DragPreview({ drag, ...context }: DragPreviewProps) {
  const { translation } = drag;
  const styles = useStyles();
  const meta = useTodoMeta(drag.todo, context);
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translation.get() }] }));
  return (
    <Animated.View aria-hidden style={[styles.preview, { top: drag.startFrame.top }, followStyle]}>
      <ListRow
        title={drag.todo.title}
        meta={meta}
        prefix={<Icon icon={Square} tone="muted" size={MARKER_SIZE} strokeWidth={1.25} />}
        suffix={<Icon icon={GripVertical} />}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  preview: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
