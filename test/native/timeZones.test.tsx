import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { NativeModules } from 'react-native';

import { TimePicker } from '@/shared/components/pickers/TimePicker';

import { fillField, openPath, pressButton } from './support/actions';
import { advanceTime, suspendAppUntil, testOnAndroid, testOnIos } from './support/phone';
import { renderApp, TODAY } from './support/renderApp';
import { setTimeZone } from '../support/timeZone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(() => void reloadAppAsync.mockClear());

describe('the time picker, in a zone whose standard offset has changed', () => {
  const PICKED_TIMESTAMP = Date.parse('2024-01-10T21:15Z');
  const onChange = jest.fn();

  beforeEach(() => {
    setTimeZone('Asia/Almaty');
    render(<TimePicker value="07:30" onChange={onChange} />);
  });

  testOnIos('exchanges UTC times with the system', () => {
    const picker = screen.UNSAFE_getByType('RNDateTimePicker');
    fireEvent(picker, 'change', { nativeEvent: { timestamp: PICKED_TIMESTAMP } });

    expect(picker.props).toMatchObject({
      timeZoneName: 'UTC',
      date: Date.parse('2024-01-10T07:30Z'),
    });
    expect(onChange).toHaveBeenCalledWith('21:15');
  });

  testOnAndroid('exchanges UTC times with the system', async () => {
    const { open } = NativeModules.RNCTimePicker;
    open.mockResolvedValue({ action: 'timeSetAction', timestamp: PICKED_TIMESTAMP });
    await userEvent.press(screen.getByRole('button', { name: '07:30' }));

    expect(open.mock.lastCall).toMatchObject([
      { timeZoneName: 'UTC', value: Date.parse('2024-01-10T07:30Z') },
    ]);
    expect(onChange).toHaveBeenCalledWith('21:15');
  });
});

test('a change of time zone reloads the app only once its sheet has closed', async () => {
  const hasChanged = jest.fn(() => false);
  await renderApp({ path: '/settings', services: { timeZoneMonitor: { hasChanged } } });
  await pressButton(/Daily review time/);
  hasChanged.mockReturnValue(true);
  await suspendAppUntil(`${TODAY}T18:00`);
  await advanceTime(1000);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await pressButton('Close');
  await advanceTime(1000);
  expect(reloadAppAsync).toHaveBeenCalled();
});

test("a change of time zone does not reload the app over quick add's text", async () => {
  const hasChanged = jest.fn(() => false);
  await renderApp({ services: { timeZoneMonitor: { hasChanged } } });
  await openPath('/todos');
  await fillField('New to-do', 'Half a thought');

  hasChanged.mockReturnValue(true);
  await suspendAppUntil(`${TODAY}T18:00`);
  await advanceTime(1000);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
