// Import this module first: it replaces Firebase and the native modules.
import './mockModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { AppState, Dimensions } from 'react-native';
import { setAppConfig } from '@/lib/services/appConfig';
import { startSession } from '@/lib/session/startSession';
import { useAppLockStore } from '@/lib/stores/appLockStore';
import { useConfirmationStore } from '@/lib/stores/confirmationStore';
import { useJournalStore } from '@/lib/stores/journalStore';
import { useReminderStore } from '@/lib/stores/reminderStore';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { auth, resetAuth } from './fakeAuth';
import { documentsByPath } from './fakeFirestore';
import { resetNotifications } from './fakeNotifications';
import { NOW, seedJournal } from './journalData';
// Loaded here, so that compiling the screens does not count against the first test's timeout.
import '@/components/shell/deferredComponents';

/** Together, longer than the search debounce and shorter than a toast. */
const SETTLE_STEP_MS = 125;
const SETTLE_STEP_COUNT = 4;

const routeContext = Object.assign((path: string) => require(resolve('app', path)), {
  keys: () =>
    readdirSync('app', { recursive: true })
      .filter((path) => path.endsWith('.tsx'))
      .map((path) => `./${path}`),
});
routeContext.keys().forEach(routeContext);

const appStateListeners = new Set<(appState: string) => void>();
export const subscriptionService = { purchase: jest.fn(), restore: jest.fn() };
export const pushService = {
  register: jest.fn(async () => undefined),
  unregister: jest.fn(async () => undefined),
};

/** Runs pending promises, renders and short timers. */
async function flushPendingUpdates() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1)
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
}

/** Applies a change from outside the app, such as a write by the server. */
export async function applyChange(change: () => unknown) {
  await act(async () => change());
  await flushPendingUpdates();
}

export async function launchApp(location = '/') {
  setAppConfig({
    auth,
    appUrl: 'https://heartwood.example',
    signInProviders: [],
    mediaStore: { getUrl: async (id) => `https://media.example/${id}` },
    subscriptionService,
    pushService,
  });
  await startSession();
  await Promise.all([useAppLockStore, useReminderStore].map(({ persist }) => persist.rehydrate()));
  render(<ExpoRoot context={routeContext} location={location} />);
  await flushPendingUpdates();
}

function resetStores() {
  [
    useSessionStore,
    useJournalStore,
    useAppLockStore,
    useReminderStore,
    useConfirmationStore,
  ].forEach((store) => store.setState(store.getInitialState()));
}

/** A cold start: the stores lose what AsyncStorage does not hold. */
export async function relaunchApp(location = '/') {
  screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedEntries);
  await launchApp(location);
}

export function setAppState(appState: 'active' | 'inactive' | 'background') {
  return applyChange(() => {
    AppState.currentState = appState;
    appStateListeners.forEach((notify) => notify(appState));
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushPendingUpdates();
}

export function enterText(label: string, text: string) {
  const input = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  return applyChange(() => fireEvent.changeText(input, text));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  ['log', 'warn', 'error'].forEach((level) => jest.spyOn(console, level));
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  resetStores();
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
  resetAuth(true);
  resetNotifications();
  documentsByPath.clear();
  seedJournal();
});

afterEach(() => {
  // NativeWind uses `console.log` to report a class that remounts its component.
  expect(console.log).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
