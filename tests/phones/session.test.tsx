import {
  applyChange,
  enterText,
  launchApp,
  pressControl,
  pushService,
  relaunchApp,
} from './support/app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { signOutOfFirebase } from '@/lib/data/auth';
import { resetAuth } from './support/fakeAuth';
import { notificationCenter } from './support/fakeNotifications';

const CHAT_PATH = '/fixations/hikes?tab=chat';

async function signInAgain() {
  resetAuth(true);
  await relaunchApp(CHAT_PATH);
}

describe('a typed message', () => {
  beforeEach(async () => {
    await launchApp(CHAT_PATH);
    await enterText('Message', 'Half a thought');
  });

  test('is kept when the login ends without a sign-out', async () => {
    await applyChange(signOutOfFirebase);
    await signInAgain();
    expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
  });

  test('is erased by a confirmed sign-out', async () => {
    await relaunchApp('/profile');
    await pressControl('Sign out');
    const confirmButton = screen.getAllByRole('button', { name: 'Sign out' }).at(-1);
    await applyChange(() => fireEvent.press(confirmButton));
    expect(await AsyncStorage.getItem('composer')).not.toContain('Half a thought');
  });

  test('stored under a bare thread id is restored', async () => {
    const record = { version: 1, state: { hikes: 'From version 1' } };
    await AsyncStorage.setItem('composer', JSON.stringify(record));
    await relaunchApp(CHAT_PATH);
    expect(screen.getByDisplayValue('From version 1')).toBeVisible();
  });
});

test('a start while signed out unregisters the device from push', async () => {
  resetAuth(false);
  await launchApp();
  expect(pushService.unregister).toHaveBeenCalled();
});

test('a start while signed in keeps the push registration', async () => {
  await launchApp();
  expect(pushService.unregister).not.toHaveBeenCalled();
});

test('signing out deletes the copies of shared files', async () => {
  await launchApp('/profile');
  const sharedFile = new File(Paths.cache, 'shared', 'heartwood-photo.jpg');
  sharedFile.create({ intermediates: true });
  await pressControl('Sign out');
  expect(sharedFile.exists).toBe(false);
});

describe('Profile, without the notification permission', () => {
  beforeEach(() => launchApp('/profile'));

  test('hides its banner once the permission is granted', async () => {
    await pressControl('Allow notifications');
    expect(screen.queryByText('Notifications are off on this device.')).toBeNull();
  });

  test('links to Settings after a denial', async () => {
    notificationCenter.grantsOnRequest = false;
    await pressControl('Allow notifications');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });
});
