import { act, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { advanceTime } from './phone';

/** Outlasts react-native-dialog's exit animation. */
const DIALOG_EXIT_MS = 400;

export async function pressRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressRole('button', name);
}

export async function pressTab(label) {
  const tabBar = screen.UNSAFE_getByProps({ role: 'tablist' });
  await userEvent.press(within(tabBar).getByText(label));
}

/** Presses a button of the open dialog, and waits until the dialog has reported the result. */
export async function answerDialog(label) {
  await userEvent.press((await screen.findAllByText(label)).at(-1));
  await advanceTime(0);
  await advanceTime(DIALOG_EXIT_MS);
}

/** Replaces the text of the input that has `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function openPath(path) {
  await act(async () => router.navigate(path));
}

function findGesture(element, isLongPress) {
  if (!element) throw new Error(`No ancestor has a gesture for isLongPress = ${isLongPress}`);
  const gesture = element.type === GestureDetector && element.props.gesture;
  const isMatch = gesture && Boolean(gesture.config.activateAfterLongPress) === isLongPress;
  return isMatch ? gesture : findGesture(element.parent, isLongPress);
}

/**
 * Drags a finger from `element` by `x` and `y` points, and lifts it unless `isCancelled`. Unlike
 * with `fireGestureHandler`, React renders between the events, as it does on a phone.
 */
export async function dragElement(
  element,
  { x = 0, y = 0, isLongPress = false, isCancelled = false },
) {
  const { handlerTag, config } = findGesture(element, isLongPress);
  if (config.enabled === false) return;

  const start = { handlerTag, translationX: 0, translationY: 0, absoluteX: 0, absoluteY: 0, y: 0 };
  const end = { handlerTag, translationX: x, translationY: y, absoluteX: x, absoluteY: y };
  const emitEvent = (name, event) => act(async () => DeviceEventEmitter.emit(name, event));
  const changeState = (oldState, state, position) =>
    emitEvent('onGestureHandlerStateChange', { ...position, oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN, start);
  await changeState(State.BEGAN, State.ACTIVE, start);
  await emitEvent('onGestureHandlerEvent', { ...end, state: State.ACTIVE });
  await changeState(State.ACTIVE, isCancelled ? State.CANCELLED : State.END, end);
}
