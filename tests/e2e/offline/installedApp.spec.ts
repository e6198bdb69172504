import { DAY_MS } from '@/lib/domain/days';
import { createHeicPhoto } from '../../fixtures';
import { createAccount, createFixation, createMoment, readData } from '../../support/testData';
import {
  expectStoredImage,
  getButton,
  getField,
  getText,
  signIn,
  submitSignIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  expectLocalImage,
  expectNoStoredDrafts,
  expectStoredNotes,
  getLink,
  goOffline,
  goOnline,
  logMoment,
  openFixation,
  openJournal,
  readDatabase,
  waitForServiceWorker,
} from './offlineActions';
import { NEXT_RELEASE_MARKER, startReleaseHost } from './releaseHost';

test.use({ serviceWorkers: 'allow' });

test('the app is installable and asks for persistent storage', async ({ page, context }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.isPersistenceRequested = true);
  });
  await signIn(page, await createAccount());

  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Playwright's contexts are incognito profiles, which can install nothing.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await session.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Heartwood' },
  });
  await expect.poll(() => page.evaluate(() => window.isPersistenceRequested)).toBe(true);
});

test('a moment saved offline survives a reload a week later and syncs once', async ({ page }) => {
  const { account, fixation } = await openJournal(page);
  await waitForServiceWorker(page);
  await goOffline(page);

  await logMoment(page, 'Ferry at dawn');
  await expect(page.getByRole('article')).toContainText('Waiting to send');
  // The ID token has expired by then, and cannot be refreshed offline.
  await page.clock.setSystemTime(Date.now() + 7 * DAY_MS);
  await page.reload();
  await expect(page.getByRole('article')).toContainText(/Waiting to send.*Ferry at dawn/);
  await goOnline(page);

  await expectNoStoredDrafts(page);
  await expectStoredNotes(fixation, ['Ferry at dawn']);
  await expect(page.getByRole('article')).toHaveCount(1);
  await expect.poll(() => readData(`trees/${account.id}`)).toMatchObject({ totalLogs: 1 });
});

test('a cold offline start shows a fixation that was never opened, and logs a HEIC photo', async ({
  page: firstPage,
  context,
}) => {
  const account = await createAccount();
  const fixation = await createFixation(account);
  await createMoment(fixation, { values: { note: 'Before the trip' } });
  await expect.poll(() => readData(`trees/${account.id}`)).toMatchObject({ totalLogs: 1 });
  await signIn(firstPage, account);
  await waitForServiceWorker(firstPage);
  await expect.poll(() => readDatabase(firstPage, 'heartwood-cache')).toContain('Before the trip');
  await firstPage.close();

  await context.setOffline(true);
  const page = await context.newPage();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto('/');
  await openFixation(page, fixation);
  await expect(getText(page, 'Before the trip')).toBeVisible();
  await logMoment(page, 'No signal here', createHeicPhoto());
  await expectLocalImage(getLink(page, 'No signal here'));

  await goOnline(page);
  await expectNoStoredDrafts(page);
  await page.reload();
  await expectStoredImage(getLink(page, 'No signal here'));
});

test('a new release reaches open tabs and keeps a draft and typed text', async ({
  page,
  context,
}, testInfo) => {
  const host = await startReleaseHost(testInfo.outputPath('build'));
  context.on('close', host.stop);
  const { fixation } = await openJournal(page, { homeUrl: host.homeUrl });
  await waitForServiceWorker(page);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await getField(page, 'Message').fill('See you at');
  await getButton(page, 'Back').click();
  const editorTab = await context.newPage();
  await editorTab.goto(host.homeUrl);
  await openFixation(editorTab, fixation);
  await getButton(editorTab, '+ Log').click();
  await getField(editorTab, 'Note').fill('Half a thought');

  await host.publishRelease();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await getButton(page, 'Update').click();

  await expect(page.locator('html')).toHaveAttribute(NEXT_RELEASE_MARKER);
  await openFixation(page, fixation);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(getField(page, 'Message')).toHaveValue('See you at');

  await expect(editorTab.locator('html')).not.toHaveAttribute(NEXT_RELEASE_MARKER);
  await getButton(editorTab, 'Back').click();
  await expect(getButton(editorTab, '+ Log')).toBeVisible();
  await getButton(editorTab, 'Back').click();
  await getButton(editorTab, 'Update').click();
  await expect(editorTab.locator('html')).toHaveAttribute(NEXT_RELEASE_MARKER);
  await openFixation(editorTab, fixation);
  await getButton(editorTab, '+ Log').click();
  await expect(getField(editorTab, 'Note')).toHaveValue('Half a thought');
});

test('on a server without a service worker, the app registers nothing and logs no error', async ({
  page,
  context,
}, testInfo) => {
  const host = await startReleaseHost(testInfo.outputPath('build'));
  context.on('close', host.stop);
  host.removeServiceWorker();
  const probeResponse = page.waitForResponse(/service-worker\.js$/);

  await page.goto(host.homeUrl);
  await probeResponse;
  await submitSignIn(page, await createAccount());

  await expect(getText(page, 'Start your first fixation')).toBeVisible();
  expect(context.serviceWorkers()).toEqual([]);
});
