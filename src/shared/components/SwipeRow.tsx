import type { LucideIconData } from '@lucide/icons';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_ICON_LABEL_FONT_SCALE } from '@/theme/typography';

import { playHaptic } from '../haptics';
import { useItemState } from '../useItemState';
import { Icon } from './Icon';
import { SwipeSurface } from './SwipeSurface';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 88;
const TRIGGER_DISTANCE = 56;
const SLIDE_DURATION_MS = 160;

export type SwipeAction = { label: string; icon: LucideIconData; tone: Tone; onPress: () => void };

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
  const { colors } = useTheme();
  const [swipe, setSwipe] = useItemState<{ restOffset: number | null } | null>(itemKey, null);
  const isSwiped = swipe !== null;
  const minOffset = -ACTION_WIDTH * rightActions.length;
  const closeRow = () => setSwipe({ restOffset: 0 });
  const endSwipe = useEffectEvent(() => setSwipe(null));

  useEffect(() => {
    if (swipe?.restOffset !== 0) return;
    const timer = setTimeout(() => endSwipe(), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [swipe]);

  function runAction(action: SwipeAction) {
    playHaptic('impact');
    closeRow();
    action.onPress();
  }

  function handleDragEnd(offset: number) {
    if (leftAction && offset > TRIGGER_DISTANCE) runAction(leftAction);
    else setSwipe({ restOffset: offset < -TRIGGER_DISTANCE ? minOffset : 0 });
  }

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
      <SwipeSurface
        backgroundColor={colors.card}
        minOffset={minOffset}
        maxOffset={leftAction ? ACTION_WIDTH : 0}
        restOffset={isSwiped ? swipe.restOffset : 0}
        slideDurationMs={isSwiped ? SLIDE_DURATION_MS : 0}
        onDragStart={() => setSwipe({ restOffset: null })}
        onDragEnd={handleDragEnd}
      >
        {children}
        {isSwiped && (
          <Touchable aria-label="Hide actions" onPress={closeRow} style={StyleSheet.absoluteFill} />
        )}
      </SwipeSurface>
    </View>
  );
}

type ActionButtonProps = { action: SwipeAction; onPress: (action: SwipeAction) => void };

function ActionButton({ action, onPress }: ActionButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => onPress(action)}
      style={[styles.action, { backgroundColor: colors[action.tone] }]}
    >
      <Icon icon={action.icon} tone="onFill" strokeWidth={2.25} />
      <Text
        variant="label"
        tone="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_ICON_LABEL_FONT_SCALE}
      >
        {action.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', inset: 0, flexDirection: 'row' },
  spacer: { flex: 1 },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
