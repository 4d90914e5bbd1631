import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useOptimisticToggle } from './useOptimisticToggle';

const DELAY_MS = 100;

function renderPressedToggle() {
  const onCommit = jest.fn();
  const hook = renderHook(
    (itemKey) => useOptimisticToggle({ itemKey, isChecked: false, delayMs: DELAY_MS, onCommit }),
    { initialProps: 'first' },
  );
  act(() => hook.result.current.setChecked(true));
  return { ...hook, onCommit };
}

function advancePastDelay() {
  act(() => jest.advanceTimersByTime(DELAY_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a press before it is committed', () => {
  const { result, onCommit } = renderPressedToggle();

  expect(result.current.isChecked).toBe(true);
  expect(onCommit).not.toHaveBeenCalled();
});

test('a second press cancels the first', () => {
  const { result, onCommit } = renderPressedToggle();
  act(() => result.current.setChecked(false));
  advancePastDelay();

  expect(onCommit).not.toHaveBeenCalled();
});

test('commits after the component has unmounted', () => {
  const { unmount, onCommit } = renderPressedToggle();
  unmount();
  advancePastDelay();

  expect(onCommit.mock.calls).toEqual([[true]]);
});

test('commits at once when the app leaves the foreground', () => {
  const { onCommit } = renderPressedToggle();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleAppStateChange('background'));

  expect(onCommit.mock.calls).toEqual([[true]]);
});

test('a recycled row does not show the press of its previous item', () => {
  const { result, rerender } = renderPressedToggle();
  rerender('second');

  expect(result.current.isChecked).toBe(false);
});
