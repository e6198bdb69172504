import { createCaller } from '../../../dev/seed/builders';
import { removeMember } from '../../../functions/src/members/manageMembers';
import { createPhoto } from '../../fixtures';
import {
  createAccount,
  createFixation,
  createMember,
  createMoment,
  queryData,
  server,
} from '../../support/testData';
import {
  confirmDialog,
  getButton,
  getField,
  getText,
  signIn,
  submitSignIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  expectNoStoredDrafts,
  getLink,
  goOffline,
  goOnline,
  logMoment,
  openFixation,
  openJournal,
  openUnsentDraft,
  readDatabase,
} from './offlineActions';

test('signing out warns of a queued moment, and the next account neither sees nor sends it', async ({
  page,
}) => {
  const { fixation } = await openJournal(page);
  const member = await createMember(fixation);
  await goOffline(page);
  await logMoment(page, 'Private thought', await createPhoto());
  await getButton(page, 'Back').click();

  await getLink(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('has not been sent');
  await confirmDialog(page, 'Sign out');
  await expect(getField(page, 'Email')).toBeVisible();
  await expectNoStoredDrafts(page);
  expect(await readDatabase(page, 'heartwood-files')).toBe('[]');

  await goOnline(page);
  await submitSignIn(page, member);
  await openFixation(page, fixation);
  await logMoment(page, 'My own moment');
  await expectNoStoredDrafts(page);
  await expect(page.getByRole('article')).toHaveText([/My own moment/]);
  expect(await queryData('moments', 'fixationId', fixation.id)).toMatchObject([
    { authorId: member.id, values: { note: 'My own moment' }, mediaIds: [] },
  ]);
});

test('an editor who was removed while offline loses the fixation and keeps the draft', async ({
  page,
}) => {
  const owner = await createAccount();
  const fixation = await createFixation(owner);
  const editor = await createMember(fixation);
  await createMoment(fixation, { values: { note: 'For members only' } });
  await page.clock.install();
  await signIn(page, editor);
  await openFixation(page, fixation);
  await expect(getText(page, 'For members only')).toBeVisible();
  await goOffline(page);
  await logMoment(page, 'Ferry at dawn');

  await removeMember(server, createCaller(owner.id), {
    fixationId: fixation.id,
    userId: editor.id,
  });
  await goOnline(page);

  await expect(getText(page, 'No access')).toBeVisible();
  await expect
    .poll(() => readDatabase(page, 'heartwood-cache'))
    .not.toMatch(new RegExp(`For members only|${fixation.name}`));
  await openUnsentDraft(page, 'Ferry at dawn');
  await expect(
    getText(page, 'Not sent. You no longer have access to this fixation.'),
  ).toBeVisible();

  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.clock.fastForward('02:00');
  await page.reload();
  await expect(getText(page, 'Ferry at dawn')).toBeVisible();
  expect(requestUrls.filter((url) => /documents:(batchGet|commit)/.test(url))).toEqual([]);
});

test.describe('an unsaved draft', () => {
  let journal;

  test.beforeEach(async ({ page }) => {
    journal = await openJournal(page);
    await getButton(page, '+ Log').click();
    await getField(page, 'Note').fill('Half a thought');
  });

  test("is kept when the user's document is unreadable", async ({ page }) => {
    const { account, fixation } = journal;
    await server.firestore.doc(`users/${account.id}`).update({ plan: 'plan-of-a-newer-release' });
    // Listeners report in order, so the new name shows that the app has seen the change above.
    await server.firestore.doc(`fixations/${fixation.id}`).update({ name: 'Renamed' });
    await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
    await page.reload();
    await expect(getField(page, 'Note')).toHaveValue('Half a thought');
  });

  test('is erased when the account is deleted', async ({ page }) => {
    await server.firestore.doc(`users/${journal.account.id}`).delete();
    await expect(getField(page, 'Email')).toBeVisible();
    await expectNoStoredDrafts(page);
  });
});
