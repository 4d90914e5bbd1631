import GripVertical from '@lucide/icons/icons/grip-vertical';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/shared/components/IconButton';
import { suppressReleaseClick } from '@/shared/suppressReleaseClick';
import type { Todo } from '@domain/records/types';

import type { DragControls } from './TodoListContext';

/** Below the list's scroll threshold, so that the drag wins. */
const ACTIVATION_DISTANCE = 4;

type DragHandleProps = { todo: Todo; label: string; controls: DragControls; onPress: () => void };

/** A button that also drags its row. */
export function DragHandle({ todo, label, controls, onPress }: DragHandleProps) {
  const { startDrag, endDrag } = controls;
  const translation = useSharedValue(0);
  // Window coordinates, because the handle's own row moves during the drag.
  const touchStartY = useSharedValue(0);

  function handleStart() {
    suppressReleaseClick();
    startDrag(todo, translation);
  }

  const pan = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin((event) => touchStartY.set(event.absoluteY))
    .onStart((event) => {
      translation.set(event.absoluteY - touchStartY.get());
      scheduleOnRN(handleStart);
    })
    .onUpdate((event) => translation.set(event.absoluteY - touchStartY.get()))
    .onEnd((_event, isDropped) => scheduleOnRN(endDrag, isDropped));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton icon={GripVertical} label={label} variant="plain" onPress={onPress} />
      </View>
    </GestureDetector>
  );
}
