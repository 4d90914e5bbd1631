import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { appStateModule, netInfoModule } from './platformModules';

export const testOnIos = Platform.OS === 'ios' ? test : () => {};
export const testOnAndroid = Platform.OS === 'android' ? test : () => {};

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAirplaneMode(isEnabled) {
  await act(async () => netInfoModule.changeConnection(!isEnabled));
}

/** Suspends the app, so that no timer fires, and resumes it at a local date and time. */
export async function suspendAppUntil(localDateTime) {
  await act(async () => appStateModule.changeState('background'));
  jest.setSystemTime(new Date(localDateTime));
  await act(async () => appStateModule.changeState('active'));
}

/** Android sends Back to the topmost modal, and to `BackHandler` only if there is none. */
export async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  await act(async () => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}
