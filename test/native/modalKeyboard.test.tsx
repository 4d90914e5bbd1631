import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DialogView } from '@/shared/components/dialog/DialogView';

import { pressButton } from './support/actions';
import { advanceTime } from './support/phone';
import { renderApp } from './support/renderApp';

test('a sheet is lifted by the keyboard’s height on Android only', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  await renderApp({ path: '/settings' });
  await pressButton(/Daily review time/);

  const { style } = screen.UNSAFE_root.find(({ props }) => props.onAccessibilityEscape).props;
  expect(StyleSheet.flatten(style).marginBottom).toBe(Platform.select({ android: 300 }));
});

test('the password dialog focuses its input after its window has opened', async () => {
  jest.useFakeTimers();
  const request = { title: 'Delete account?', options: [], submitPassword: jest.fn() };
  render(<DialogView request={request} onResult={jest.fn()} />);
  const { focus } = screen.UNSAFE_getByType(TextInput).instance;
  expect(focus).not.toHaveBeenCalled();

  await advanceTime(300);
  expect(focus).toHaveBeenCalledTimes(1);
});
