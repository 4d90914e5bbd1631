import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { waitForRequests } from './inProcessServer';
import { appStateModule, netInfoModule } from './platformModules';

export const testOnIos = Platform.OS === 'ios' ? test : () => {};
export const testOnAndroid = Platform.OS === 'android' ? test : () => {};

/** Runs the timers that fall due, and waits for the server's answers, which take real time. */
export async function advanceTime(durationMs) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
    await waitForRequests();
  });
}

export async function setAirplaneMode(isEnabled) {
  await act(async () => netInfoModule.changeConnection(!isEnabled));
  await advanceTime(0);
}

/** Suspends the app, so that no timer fires, and resumes it at a local date and time. */
export async function suspendAppUntil(localDateTime) {
  await act(async () => appStateModule.changeState('background'));
  jest.setSystemTime(new Date(localDateTime));
  await act(async () => appStateModule.changeState('active'));
  await advanceTime(0);
}

/** Android sends Back to the topmost modal, and to `BackHandler` only if there is none. */
export async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  await act(async () => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}
