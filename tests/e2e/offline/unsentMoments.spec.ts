import { randomUUID } from 'node:crypto';
import { createCaller } from '../../../dev/seed/builders';
import { deleteContent } from '../../../functions/src/deletion/deleteContent';
import { createPhoto } from '../../fixtures';
import { readData, server } from '../../support/testData';
import { confirmDialog, getButton, getText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  editNote,
  expectNoStoredDrafts,
  expectStoredNotes,
  getLink,
  goOffline,
  goOnline,
  logMoment,
  openJournal,
  openUnsentDraft,
  readDatabase,
} from './offlineActions';

async function editMomentOffline(page) {
  const journal = await openJournal(page, { note: 'Original' });
  await goOffline(page);
  await getLink(page, 'Original').click();
  await editNote(page, 'Edited here');
  return journal;
}

for (const [buttonName, expectedNote] of [
  ['Keep my version', 'Edited here'],
  ['Keep the other version', 'Edited elsewhere'],
]) {
  test(`an edit of a stale copy shows both versions: ${buttonName}`, async ({ page }) => {
    const { fixation, momentId } = await editMomentOffline(page);
    await server.firestore
      .doc(`moments/${momentId}`)
      .update({ 'values.note': 'Edited elsewhere', revision: randomUUID() });
    await goOnline(page);

    await getLink(page, 'Choose which version to keep').click();
    await expect(getText(page, 'Edited here')).toBeVisible();
    await expect(getText(page, 'Edited elsewhere')).toBeVisible();
    await getButton(page, buttonName).click();

    await expectNoStoredDrafts(page);
    await expectStoredNotes(fixation, [expectedNote]);
    await expect(getText(page, /^Edited /)).toHaveText(expectedNote);
  });
}

test('a deletion wins over an edit, which can be saved as a new moment', async ({ page }) => {
  const { account, fixation, momentId } = await editMomentOffline(page);
  await deleteContent(server, createCaller(account.id), { collection: 'moments', id: momentId });
  await goOnline(page);

  await expect(getText(page, /This moment was deleted/)).toBeVisible();
  await expectStoredNotes(fixation, []);
  await getButton(page, 'Save as a new moment').click();

  await expectStoredNotes(fixation, ['Edited here']);
  expect(await readData(`moments/${momentId}`)).toBeUndefined();
  await expect(page.getByRole('article')).toHaveText([/Edited here/]);
});

test('a queued moment that is edited on the unsent screen is sent once, as edited', async ({
  page,
}) => {
  const { fixation } = await openJournal(page);
  await goOffline(page);
  await logMoment(page, 'First wording');

  await openUnsentDraft(page, 'First wording');
  await editNote(page, 'Second wording');
  await goOnline(page);

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  await expectStoredNotes(fixation, ['Second wording']);
});

test('a queued moment that is discarded on the unsent screen is never sent', async ({ page }) => {
  const { fixation } = await openJournal(page);
  await goOffline(page);
  await logMoment(page, 'A mistake', await createPhoto());

  await openUnsentDraft(page, 'A mistake');
  await getButton(page, 'Discard').click();
  await confirmDialog(page, 'Discard');
  await expect.poll(() => readDatabase(page, 'heartwood-files')).toBe('[]');
  await goOnline(page);

  await expectNoStoredDrafts(page);
  await expectStoredNotes(fixation, []);
});

test('a failed draft shows its error, and Retry on the unsent screen sends it', async ({
  page,
}) => {
  const { fixation } = await openJournal(page);
  const fixationDocument = server.firestore.doc(`fixations/${fixation.id}`);
  await goOffline(page);
  await logMoment(page, 'Ferry at dawn');
  await fixationDocument.update({ archived: true });
  await goOnline(page);
  await openUnsentDraft(page, 'Ferry at dawn');
  await expect(getText(page, /^Not sent\. This fixation is archived/)).toBeVisible();

  await fixationDocument.update({ archived: false });
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  await expectStoredNotes(fixation, ['Ferry at dawn']);
});
