import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import Dialog from 'react-native-dialog';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DialogView } from '@/shared/components/dialog/DialogView';

import { pressButton } from './support/actions';
import { advanceTime } from './support/phone';
import { renderApp } from './support/renderApp';

const KEYBOARD_HEIGHT = 300;

beforeEach(() => {
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: true, height: KEYBOARD_HEIGHT }),
  );
});

test('a sheet is lifted by the keyboard’s height on Android only', async () => {
  await renderApp({ path: '/settings' });
  await pressButton(/Daily review time/);

  const { style } = screen.UNSAFE_root.find(({ props }) => props.onAccessibilityEscape).props;
  expect(StyleSheet.flatten(style).marginBottom).toBe(
    Platform.select({ android: KEYBOARD_HEIGHT }),
  );
});

test('a sheet scrolls to its input when new content moves that', async () => {
  await renderApp();
  await pressButton('Add to-do');
  const input = screen.getByLabelText('New to-do');
  const measureLayout = (_content, onMeasured) => onMeasured(0, 900, 200, 50);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({ measureLayout });
  fireEvent(input, 'layout');

  const [{ y: offset }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(offset).toBeGreaterThan(900);
});

describe('the password dialog', () => {
  const insets = { top: 20, right: 0, bottom: 0, left: 0 };

  beforeEach(() => {
    jest.useFakeTimers();
    const request = { title: 'Delete account?', options: [], submitPassword: jest.fn() };
    render(
      <SafeAreaInsetsContext value={insets}>
        <DialogView request={request} onResult={jest.fn()} />
      </SafeAreaInsetsContext>,
    );
  });

  test('focuses its input after its window has opened', async () => {
    const { focus } = screen.UNSAFE_getByType(TextInput).instance;
    expect(focus).not.toHaveBeenCalled();

    await advanceTime(300);
    expect(focus).toHaveBeenCalledTimes(1);
  });

  test('fits between the status bar and the keyboard', () => {
    const { maxHeight } = screen.UNSAFE_getByType(Dialog.Container).props.contentStyle;

    expect(maxHeight).toBeLessThan(Dimensions.get('window').height - insets.top - KEYBOARD_HEIGHT);
  });

  test('scrolls its text but not its buttons', () => {
    const scroller = within(screen.UNSAFE_getByType(ScrollView));

    expect(scroller.getByText('Delete account?')).toBeOnTheScreen();
    expect(scroller.queryByText('Cancel')).toBeNull();
  });

  test('scrolls to its input when its height changes', () => {
    const scroller = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scroller, 'layout');

    expect(scroller.instance.scrollToEnd).toHaveBeenCalled();
  });
});
