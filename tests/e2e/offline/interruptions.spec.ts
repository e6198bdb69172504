import { NOTIFICATIONS_COLLECTION } from '../../../dev/functions/services';
import { createPhoto } from '../../fixtures';
import { createMember, queryData, readData, server } from '../../support/testData';
import { getButton, getField, getText, pickFiles, selectRating } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  expectLocalImage,
  expectNoStoredDrafts,
  expectStoredNotes,
  getAttachedPhoto,
  goOffline,
  goOnline,
  logMoment,
  openFixation,
  openJournal,
} from './offlineActions';

test('a save whose reply is lost counts once after a restart', async ({ page, context }) => {
  const { account, fixation } = await openJournal(page);
  const member = await createMember(fixation);
  await server.firestore.doc(`trees/${account.id}`).update({ totalLogs: 8 });
  // The request reaches the server, and the page never gets the response.
  const commitResponse = new Promise((resolve) => {
    void page.route(/documents:commit/, (route) => resolve(route.fetch()));
  });

  await logMoment(page, 'Ferry at dawn', await createPhoto());
  await expect(await commitResponse).toBeOK();
  await page.close();
  const restartedPage = await context.newPage();
  await restartedPage.goto('/');
  await expectNoStoredDrafts(restartedPage);

  await expectStoredNotes(fixation, ['Ferry at dawn']);
  await expect.poll(() => readData(`trees/${account.id}`)).toMatchObject({ totalLogs: 9 });
  await expect
    .poll(() => queryData(NOTIFICATIONS_COLLECTION, 'userId', member.id))
    .toMatchObject([{ payload: { topic: 'moments' } }]);
  const files = await queryData('media', 'ownerId', account.id);
  expect(files).toHaveLength(2);
  expect(await readData(`users/${account.id}`)).toMatchObject({
    storageUsedBytes: files[0].bytes + files[1].bytes,
  });
});

test('a note, a rating and a photo come back after the app is killed before Save', async ({
  page,
  context,
}) => {
  const { fixation } = await openJournal(page);
  await getButton(page, '+ Log').click();
  await getField(page, 'Note').fill('Half a thought');
  await selectRating(page, '4 stars');
  await pickFiles(page, await createPhoto());
  await expect(getAttachedPhoto(page)).toBeVisible();

  await page.close();
  const restartedPage = await context.newPage();
  await restartedPage.goto(`/fixations/${fixation.id}/log`);

  await expect(getField(restartedPage, 'Note')).toHaveValue('Half a thought');
  await expect(restartedPage.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await expectLocalImage(getAttachedPhoto(restartedPage));
});

test('a failed upload keeps the draft and offers Retry until it is sent', async ({ page }) => {
  const { fixation } = await openJournal(page);
  await page.route('**/files/*', (route) => route.abort());
  await logMoment(page, 'Ferry at dawn', await createPhoto());
  await expect(getText(page, "Not sent yet. The upload didn't finish.")).toBeVisible();
  await expectStoredNotes(fixation, []);

  // In the opposite order, an automatic retry could remove the button before the click.
  await getButton(page, 'Retry').click();
  await page.unrouteAll();

  await expectStoredNotes(fixation, ['Ferry at dawn']);
  await expect(page.getByRole('article')).toHaveText([/Ferry at dawn/]);
});

test('a moment sent during a short connection is still listed offline', async ({ page }) => {
  const { fixation } = await openJournal(page, { note: 'Before the trip' });
  await goOffline(page);
  await logMoment(page, 'Ferry at dawn', await createPhoto());
  await getButton(page, 'Back').click();

  await goOnline(page);
  await expectNoStoredDrafts(page);
  await goOffline(page);
  await openFixation(page, fixation);

  await expect(page.getByRole('article')).toContainText(['Ferry at dawn', 'Before the trip']);
});
