import { act, render } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import App from '../../App';
import { ListenerSet } from '../../dev/fakes/ListenerSet';
import { fakes, resetFakes } from './fakes';
import { deviceStorage, resetStores, seedSettings } from './storage';

/** Thursday 7 January 2027, 15:00 in Amsterdam. */
const START_TIME = new Date('2027-01-07T14:00:00Z');
const MAX_SPLASH_DURATION_MS = 1500;
const LAUNCH_STEP_MS = 100;
const DEFAULT_INTERVAL_MS = 30_000;
const SYNC_DEBOUNCE_MS = 2000;

const appStateListeners = new ListenerSet<AppStateStatus>();
const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');
let unmountApp: (() => void) | undefined;

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((_type, listener) => ({
    remove: appStateListeners.addListener(listener),
  }));

// Each test starts online, with permission granted and the onboarding done.
beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  AppState.currentState = 'active';
  resetFakes();
  await deviceStorage.clear();
  await seedSettings();
});

afterEach(async () => {
  await terminateApp();
  expect([...consoleError.mock.calls, ...consoleWarn.mock.calls]).toEqual([]);
});

/** React renders only between the steps, when `act` ends. */
export async function advanceTime(durationMs: number, stepMs = 2000) {
  let remainingMs = durationMs;
  do {
    const nextStepMs = Math.min(remainingMs, stepMs);
    await act(() => jest.advanceTimersByTimeAsync(nextStepMs));
    remainingMs -= nextStepMs;
  } while (remainingMs > 0);
}

export async function advanceToNextPoll() {
  await advanceTime(DEFAULT_INTERVAL_MS);
}

/** Waits for the debounce, and returns the record that the server then has. */
export async function getSyncedSubscription() {
  await advanceTime(SYNC_DEBOUNCE_MS);
  return fakes.server.subscription;
}

/** Runs `action`, then every promise and render that needs no time to pass. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    action();
  });
  await advanceTime(0);
}

/** Starts the app and returns during the splash. */
export async function startApp() {
  AppState.currentState = 'active';
  unmountApp = render(<App dependencies={fakes} />).unmount;
  await advanceTime(0);
}

/** Starts the app and returns after the splash, 1.5 s after the first poll. */
export async function launchApp() {
  await startApp();
  await advanceTime(MAX_SPLASH_DURATION_MS, LAUNCH_STEP_MS);
}

/** Ends the app as a killed process: only the storage remains. */
export async function terminateApp() {
  unmountApp?.();
  unmountApp = undefined;
  await resetStores();
}

export async function relaunchApp(downtimeMs = 0) {
  await terminateApp();
  jest.setSystemTime(Date.now() + downtimeMs);
  await launchApp();
}

export async function changeAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await runAction(() => appStateListeners.emitEvent(appState));
}

export async function setAirplaneMode(isEnabled: boolean) {
  fakes.server.isReachable = !isEnabled;
  await runAction(() => fakes.networkMonitor.emitConnectionChange(!isEnabled));
}
