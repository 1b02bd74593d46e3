import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { join } from 'node:path';
import { AppState } from 'react-native';
import { queryClient } from '@/services/queryCache';
import { phone } from './phone';

/** Lets timers and replies run for a while. */
export async function wait(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the whole app on the phone as it is now. */
export async function launch(path = '/') {
  const now = Date.now();
  const app = renderRouter(join(__dirname, '../app'), { initialUrl: path });
  jest.setSystemTime(now);
  // The first wait lets the app read its storage and draw, and the second lets it fetch.
  await wait();
  await wait();
  return app;
}

/** Quits and starts again, keeping only what is in the phone's storage. */
export async function relaunch(path = '/') {
  screen.unmount();
  queryClient.clear();
  return launch(path);
}

/** Makes the next launch that of a member who signed in earlier. */
export async function signedInEarlier(token = 'token-1') {
  const identity = { state: { deviceId: '00000000-0000-4000-8000-000000000001' }, version: 1 };
  await AsyncStorage.setItem('state.device.identity', JSON.stringify(identity));
  phone.keychain.set('session.token', token);
}

/** Presses the one control with this accessible name. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

/** Moves the phone's clock, as time passing would, without running every timer in between. */
export async function timeIs(instant: string) {
  jest.setSystemTime(Date.parse(instant));
  await wait(0);
  await setAppState('active');
}

const appStateListeners = new Set<(state: string) => void>();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await wait();
}

beforeEach(() => {
  AppState.currentState = 'active';
});
