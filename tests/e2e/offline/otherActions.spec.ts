import { REQUEST_TIMEOUT_MS } from '@/lib/data/timeouts';
import { queryData } from '../../support/testData';
import { confirmDialog, getButton, getField, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  expectNoStoredDrafts,
  expectStoredNotes,
  getLink,
  goOffline,
  isBackendUrl,
  logMoment,
  openJournal,
  openUnsentDraft,
} from './offlineActions';

function getUnreachableAlert(page) {
  return page.getByRole('alert').filter({ hasText: "Heartwood can't be reached" });
}

/** Holds every new backend request unanswered. The returned function lets them all through. */
async function stallBackendRequests(page) {
  let resumeRequests;
  const restoration = new Promise((resolve) => (resumeRequests = resolve));
  await page.route(isBackendUrl, (route) => restoration.then(() => route.continue()));
  return resumeRequests;
}

async function expectNoSpinner(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0, {
    timeout: REQUEST_TIMEOUT_MS / 2,
  });
}

test('offline, no screen keeps loading', async ({ page }) => {
  await openJournal(page, { note: 'Before the trip' });
  await goOffline(page);

  for (const name of ['Calendar', 'Stats', 'Chat']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tabpanel', { name })).toContainText('This needs a connection');
    await expectNoSpinner(page);
  }
  await getButton(page, 'Back').click();
  for (const name of ['Calendar', 'Highlights', 'Profile']) {
    await getLink(page, name).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expectNoSpinner(page);
  }
});

test.describe('on a stalled connection', () => {
  test.beforeEach(({ page }) => page.clock.install());

  test('an action ends with a message', async ({ page }) => {
    await openJournal(page);
    await stallBackendRequests(page);
    await getButton(page, 'Invite').click();
    const request = page.waitForRequest(/\/api$/);
    await getButton(page, 'Create invite link').click();
    await request;

    await page.clock.fastForward(REQUEST_TIMEOUT_MS);

    await expect(getUnreachableAlert(page)).toBeVisible();
    await expect(getButton(page, 'Create invite link')).toBeEnabled();
    await expectNoSpinner(page);
  });

  test('a chat message is marked as not sent, and arrives once when requests resume', async ({
    page,
  }) => {
    const { fixation } = await openJournal(page);
    await page.getByRole('tab', { name: 'Chat' }).click();
    await expect(getText(page, 'No messages yet')).toBeVisible();
    const resumeRequests = await stallBackendRequests(page);
    await getField(page, 'Message').fill('Anyone there?');
    await getButton(page, 'Send').click();
    await expect(getField(page, 'Message')).toHaveValue('');

    await page.clock.fastForward(REQUEST_TIMEOUT_MS);
    await expect(getText(page, 'Not sent.')).toBeVisible();
    resumeRequests();

    await expect(getText(page, 'Not sent.')).toBeHidden();
    expect(await queryData('messages', 'fixationId', fixation.id)).toMatchObject([
      { text: 'Anyone there?' },
    ]);
  });

  test('a moment that is discarded while its request hangs is not published later', async ({
    page,
  }) => {
    const { fixation } = await openJournal(page);
    const resumeRequests = await stallBackendRequests(page);
    await logMoment(page, 'A mistake');
    await logMoment(page, 'Ferry at dawn');
    await expect(getText(page, 'Sending')).toHaveCount(2);

    await openUnsentDraft(page, 'A mistake');
    await getButton(page, 'Discard').click();
    await confirmDialog(page, 'Discard');
    await expect(getText(page, '1 moment left to send')).toBeVisible();
    await page.clock.fastForward(REQUEST_TIMEOUT_MS);
    await expect(getText(page, 'Waiting to send')).toBeVisible();
    resumeRequests();

    await expectNoStoredDrafts(page);
    await expectStoredNotes(fixation, ['Ferry at dawn']);
  });
});

test.describe("offline, on a moment's page", () => {
  test.beforeEach(async ({ page }) => {
    await openJournal(page, { note: 'Before the trip' });
    await goOffline(page);
    await getLink(page, 'Before the trip').click();
  });

  test('a reaction is refused at once', async ({ page }) => {
    await getButton(page, '🔥').click();
    await expect(getUnreachableAlert(page)).toBeVisible();
    await expect(getButton(page, '🔥')).toHaveAttribute('aria-pressed', 'false');
  });

  test('a comment cannot be sent', async ({ page }) => {
    await getField(page, 'Comment').fill('Lovely');
    await expect(getButton(page, 'Send')).toBeDisabled();
  });
});

test('offline, the calendar marks the day of a queued moment', async ({ page }) => {
  await openJournal(page);
  await goOffline(page);
  await logMoment(page, 'Ferry at dawn');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(getButton(page, /, 1 moment$/)).toBeVisible();
});
