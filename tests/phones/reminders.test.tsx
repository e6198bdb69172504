import {
  applyChange,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  setAppState,
} from './support/app';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { useAppLockStore } from '@/lib/stores/appLockStore';
import { ACCOUNT, resetAuth } from './support/fakeAuth';
import { firestoreModule, listDocuments, writeDocument } from './support/fakeFirestore';
import {
  listPendingRequests,
  notificationCenter,
  tapNotification,
} from './support/fakeNotifications';
import { seedFixation } from './support/journalData';
import { createDeviceDate, pickDateTime } from './support/pickers';

const TONIGHT = createDeviceDate('2026-06-17T20:00');
const TOMORROW_NIGHT = createDeviceDate('2026-06-18T20:00');

const listDueDates = () => listPendingRequests().map(({ trigger }) => new Date(trigger.date));
const toggleReminder = () => pressControl(/Remind me/, 'switch');
const openRoute = (path: string) => applyChange(() => router.push(path));

async function saveRating() {
  await openRoute('/fixations/hikes/log');
  await pressControl('4 stars', 'radio');
  await pressControl('Save');
}

describe('a reminder', () => {
  beforeEach(async () => {
    await launchApp('/fixations/hikes/settings');
    await toggleReminder();
  });

  test('is due on the chosen weekdays at the chosen time', async () => {
    await pressControl('Friday', 'checkbox');
    await pickDateTime('Reminder time', '2026-06-17T07:45');
    expect(listDueDates().slice(0, 2)).toEqual([
      createDeviceDate('2026-06-18T07:45'),
      createDeviceDate('2026-06-20T07:45'),
    ]);
  });

  test('shares the 64 pending notifications with other fixations', async () => {
    await applyChange(() => seedFixation('study', 'Study'));
    await openRoute('/fixations/study/settings');
    await toggleReminder();
    const titles = listPendingRequests().map(({ content }) => content.title);
    expect(titles).toHaveLength(64);
    expect(titles.filter((title) => title === 'Study')).toHaveLength(32);
  });

  test('is scheduled again at a cold start', async () => {
    notificationCenter.requestsByIdentifier.clear();
    await relaunchApp();
    expect(listDueDates()[0]).toEqual(TONIGHT);
  });

  test('is skipped after a log from another device', async () => {
    const dayCountsByFixation = { hikes: { '2026-06-17': 1 } };
    await applyChange(() => writeDocument('userSummaries/ada_2026', { dayCountsByFixation }));
    expect(listDueDates()[0]).toEqual(TOMORROW_NIGHT);
  });

  test('is not skipped after a log in another fixation', async () => {
    const dayCountsByFixation = { study: { '2026-06-17': 1 } };
    await applyChange(() => writeDocument('userSummaries/ada_2026', { dayCountsByFixation }));
    expect(listDueDates()[0]).toEqual(TONIGHT);
  });

  test('is skipped while a moment waits in the outbox', async () => {
    firestoreModule.runTransaction.mockRejectedValueOnce({ code: 'unavailable' });
    await saveRating();
    expect(listDocuments('moments')).toHaveLength(1);
    expect(listDueDates()[0]).toEqual(TOMORROW_NIGHT);
  });

  test('stays skipped between sending a moment and receiving its summary', async () => {
    await saveRating();
    expect(listDocuments('moments')).toHaveLength(2);
    expect(listDueDates()[0]).toEqual(TOMORROW_NIGHT);
  });

  test('is not skipped for an unsaved draft', async () => {
    await openRoute('/fixations/hikes/log');
    await enterText('Story', 'Half a thought');
    expect(listDueDates()[0]).toEqual(TONIGHT);
  });

  test('opens the log editor when tapped', async () => {
    await applyChange(() => tapNotification(listPendingRequests()[0].content));
    expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
  });

  test("omits the fixation's name while the app lock is on", async () => {
    await applyChange(() => useAppLockStore.setState({ isEnabled: true, isAuthenticated: true }));
    const titles = listPendingRequests().map(({ content }) => content.title);
    expect(new Set(titles)).toEqual(new Set(['Heartwood']));
  });

  test.each([
    ['leaving', 'fixations/hikes', { memberIds: ['ben'] }],
    ['archiving', 'fixations/hikes', { archived: true }],
    ['demotion', 'memberships/hikes_ada', { role: 'viewer' }],
  ])('is cancelled by %s', async (_cause, path, fields) => {
    await applyChange(() => writeDocument(path, fields));
    expect(listPendingRequests()).toEqual([]);
  });

  test('is cancelled by its switch', async () => {
    await toggleReminder();
    expect(listPendingRequests()).toEqual([]);
  });

  test('is cancelled by signing out', async () => {
    await openRoute('/profile');
    await pressControl('Sign out');
    expect(listPendingRequests()).toEqual([]);
  });
});

describe('after the permission is denied', () => {
  beforeEach(async () => {
    notificationCenter.grantsOnRequest = false;
    await launchApp('/fixations/hikes/settings');
    await toggleReminder();
  });

  test('the screen explains it and links to Settings', async () => {
    expect(screen.getByText(/Notifications are off for Heartwood/)).toBeVisible();
    await pressControl('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the reminder starts once it is granted in Settings', async () => {
    expect(listPendingRequests()).toEqual([]);
    await setAppState('background');
    notificationCenter.isGranted = true;
    await setAppState('active');
    expect(listDueDates()[0]).toEqual(TONIGHT);
  });
});

test('a viewer is offered no reminder', async () => {
  writeDocument('memberships/hikes_ada', { role: 'viewer' });
  await launchApp('/fixations/hikes/settings');
  expect(screen.getByText('Mute')).toBeVisible();
  expect(screen.queryByText('Remind me')).toBeNull();
});

describe("a notification's link", () => {
  test('opens after a cold start', async () => {
    tapNotification({ data: { link: '/fixations/hikes/chat' } });
    await launchApp();
    expect(screen.getByText('Saturday at six?')).toBeVisible();
  });

  test('opens after sign-in', async () => {
    resetAuth(false);
    await launchApp();
    await applyChange(() => tapNotification({ data: { link: '/moments/ridge' } }));
    await enterText('Email', ACCOUNT.email);
    await enterText('Password', ACCOUNT.password);
    await pressControl('Sign in');
    expect(screen.getByText('What a day')).toBeVisible();
  });

  test.each(['https://example.com', '//example.com', 7])(
    'is ignored when it is %p',
    async (link) => {
      await launchApp();
      await applyChange(() => tapNotification({ data: { link } }));
      expect(Linking.openURL).not.toHaveBeenCalled();
      expect(screen.getByText('Fixations')).toBeVisible();
    },
  );
});
