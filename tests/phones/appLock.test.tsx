import {
  applyChange,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  setAppState,
} from './support/app';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { router } from 'expo-router';
import * as ScreenCapture from 'expo-screen-capture';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { LOCK_TIMEOUT_MS } from '@/lib/session/runAppLock';
import { useAppLockStore } from '@/lib/stores/appLockStore';
import { ACCOUNT } from './support/fakeAuth';

const [hidePreview, showPreview] = Platform.select({
  ios: [
    ScreenCapture.enableAppSwitcherProtectionAsync,
    ScreenCapture.disableAppSwitcherProtectionAsync,
  ],
  android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
});

const acceptPrompts = () => authenticateAsync.mockResolvedValue({ success: true });
const refusePrompts = (error = 'user_cancel') =>
  authenticateAsync.mockResolvedValue({ success: false, error });
const getLockSwitch = () => screen.getByRole('switch', { name: /App lock/ });
const getContent = () => screen.getByText(ACCOUNT.email, { includeHiddenElements: true });

async function leaveAppFor(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

beforeEach(async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  acceptPrompts();
  await launchApp('/profile');
});

describe('while off', () => {
  test('never prompts', async () => {
    await leaveAppFor(LOCK_TIMEOUT_MS);
    expect(getContent()).toBeVisible();
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  test('stays off when the prompt is cancelled', async () => {
    refusePrompts();
    await pressControl(/App lock/, 'switch');
    expect(getLockSwitch()).not.toBeChecked();
  });

  test('stays off on a phone with no passcode, and says why', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    await pressControl(/App lock/, 'switch');
    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByText(/Set one in the phone's settings/)).toBeVisible();
  });
});

describe('while on', () => {
  beforeEach(async () => {
    await pressControl(/App lock/, 'switch');
    refusePrompts().mockClear();
  });

  test('hides the app switcher preview until it is turned off', async () => {
    expect(hidePreview).toHaveBeenCalledTimes(1);
    expect(showPreview).not.toHaveBeenCalled();
    acceptPrompts();
    await pressControl(/App lock/, 'switch');
    expect(showPreview).toHaveBeenCalledTimes(1);
  });

  test('cannot be turned off without authentication', async () => {
    await pressControl(/App lock/, 'switch');
    expect(getLockSwitch()).toBeChecked();
  });

  test('renders no content before the setting has loaded', async () => {
    await applyChange(() => useAppLockStore.setState(useAppLockStore.getInitialState()));
    expect(screen.queryByText(ACCOUNT.email, { includeHiddenElements: true })).toBeNull();
  });

  test('locks a cold start, then opens its link', async () => {
    await relaunchApp('/moments/ridge');
    expect(screen.getByText('What a day', { includeHiddenElements: true })).not.toBeVisible();
    acceptPrompts();
    await pressControl('Unlock');
    expect(screen.getByText('What a day')).toBeVisible();
  });

  test('covers the content as soon as the app leaves the foreground', async () => {
    await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
    expect(getContent()).not.toBeVisible();
  });

  test('does not lock before the timeout', async () => {
    await leaveAppFor(LOCK_TIMEOUT_MS / 2);
    expect(getContent()).toBeVisible();
  });

  test('locks after the timeout', async () => {
    await leaveAppFor(LOCK_TIMEOUT_MS);
    expect(screen.getByText('Heartwood is locked')).toBeVisible();
    expect(getContent()).not.toBeVisible();
  });

  test('locks when the clock was set back', async () => {
    await leaveAppFor(-LOCK_TIMEOUT_MS);
    expect(getContent()).not.toBeVisible();
  });

  test('does not repeat a cancelled prompt when the app becomes active again', async () => {
    await leaveAppFor(LOCK_TIMEOUT_MS);
    await leaveAppFor(0);
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  test('covers an open dialog and keeps what was typed in it', async () => {
    await pressControl('Edit name');
    await enterText('Display name', 'Ada Love');
    await leaveAppFor(LOCK_TIMEOUT_MS);
    const topLayer = screen
      .UNSAFE_getAllByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal)
      .at(-1);
    expect(within(topLayer).getByText('Heartwood is locked')).toBeVisible();
    acceptPrompts();
    await pressControl('Unlock');
    expect(screen.getByDisplayValue('Ada Love')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('leaves the app on Back, and stays locked', async () => {
      jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      await leaveAppFor(LOCK_TIMEOUT_MS);
      fireEvent(screen.getByText('Heartwood is locked'), 'requestClose');
      expect(BackHandler.exitApp).toHaveBeenCalled();
      expect(getContent()).not.toBeVisible();
    });
  }

  test('turns itself off when the passcode has been removed', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    await leaveAppFor(LOCK_TIMEOUT_MS);
    expect(getLockSwitch()).not.toBeChecked();
  });

  test('after a failure, signing in again opens the app with its draft kept', async () => {
    await applyChange(() => router.push('/fixations/hikes/log'));
    await enterText('Story', 'Not saved yet');
    refusePrompts('lockout');
    await leaveAppFor(LOCK_TIMEOUT_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/didn't unlock/);

    await pressControl('Sign in instead');
    await enterText('Email', ACCOUNT.email);
    await enterText('Password', ACCOUNT.password);
    await pressControl('Sign in');
    await pressControl('Log a moment in Hikes');
    expect(screen.getByDisplayValue('Not saved yet')).toBeVisible();
  });
});
