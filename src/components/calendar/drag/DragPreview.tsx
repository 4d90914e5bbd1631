import GripVertical from '@lucide/icons/icons/grip-vertical';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import type { Point } from './hitTesting';

const MAX_WIDTH = 200;

/** Keeps the preview clear of the finger and of the day under it. */
const POINTER_CLEARANCE = 76;

type DragPreviewProps = {
  title: string;
  pointer: SharedValue<Point>;
  /** The position of the parent view in the window. */
  origin: Point;
};

/** The label that follows the finger. */
export function DragPreview({ title, pointer, origin }: DragPreviewProps) {
  const styles = useStyles();
  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - origin.x - MAX_WIDTH / 2 },
      { translateY: pointer.get().y - origin.y - POINTER_CLEARANCE },
      { rotate: '-3deg' },
    ],
  }));
  return (
    <View aria-hidden testID="drag-preview" style={styles.overlay}>
      <Animated.View style={[styles.frame, followStyle]}>
        <View style={styles.pill}>
          <Icon icon={GripVertical} tone="secondary" size={sizes.iconSmall} />
          <Text
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  frame: { width: MAX_WIDTH, alignItems: 'center' },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  title: { flexShrink: 1 },
}));
