import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';

import { playHaptic } from '../haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { IsDraggingContext, Touchable } from './Touchable';

const ACTION_WIDTH = 88;
const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 56;
const SETTLE_ANIMATION = { duration: 160 };

export type SwipeAction = { label: string; icon: LucideIcon; tone: Tone; onPress: () => void };

type SwipeRowProps = {
  /** Identifies the item, so that a recycled row closes. */
  itemKey: string;
  /** Runs when a swipe to the right is released. */
  leftAction?: SwipeAction;
  /** Buttons that a swipe to the left reveals. */
  rightActions?: readonly SwipeAction[];
  children: ReactNode;
};

/** The actions are mounted only during a swipe. Each also needs a visible control elsewhere. */
export function SwipeRow({ itemKey, leftAction, rightActions = [], children }: SwipeRowProps) {
  const styles = useStyles();
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const minOffset = -ACTION_WIDTH * rightActions.length;
  const maxOffset = leftAction ? ACTION_WIDTH : 0;
  const isSwiped = swipedKey === itemKey;
  if (swipedKey !== null && !isSwiped) setSwipedKey(null);

  useEffect(() => {
    if (!isSwiped) offset.set(0);
  }, [isSwiped, offset]);

  function closeRow() {
    offset.set(
      withTiming(0, SETTLE_ANIMATION, (isFinished) => {
        if (isFinished) scheduleOnRN(setSwipedKey, null);
      }),
    );
  }

  function runAction(action: SwipeAction) {
    playHaptic('impact');
    closeRow();
    action.onPress();
  }

  function settleRow(releaseOffset: number) {
    if (leftAction && releaseOffset > TRIGGER_DISTANCE) runAction(leftAction);
    else if (releaseOffset < -TRIGGER_DISTANCE) offset.set(withTiming(minOffset, SETTLE_ANIMATION));
    else closeRow();
  }

  const pan = Gesture.Pan()
    .enabled(minOffset < maxOffset)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setSwipedKey, itemKey))
    .onChange((event) => offset.set(clamp(offset.get() + event.changeX, minOffset, maxOffset)))
    .onEnd((_event, isReleased) => scheduleOnRN(settleRow, isReleased ? offset.get() : 0));

  return (
    <View>
      {isSwiped && (
        <View style={styles.actions}>
          {leftAction && <ActionButton action={leftAction} onPress={runAction} />}
          <View style={styles.spacer} />
          {rightActions.map((action) => (
            <ActionButton key={action.label} action={action} onPress={runAction} />
          ))}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.content, slideStyle]}>
          <IsDraggingContext value={() => offset.get() !== 0}>{children}</IsDraggingContext>
          {isSwiped && (
            <Touchable
              aria-label="Hide actions"
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

type ActionButtonProps = { action: SwipeAction; onPress: (action: SwipeAction) => void };

function ActionButton({ action, onPress }: ActionButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress(action)}
      style={[styles.action, { backgroundColor: colors[action.tone] }]}
    >
      <Icon icon={action.icon} tone="onFill" strokeWidth={2.25} />
      <Text variant="label" tone="onFill" numberOfLines={1}>
        {action.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { backgroundColor: colors.card },
  actions: { position: 'absolute', inset: 0, flexDirection: 'row' },
  spacer: { flex: 1 },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
