import { createPhoto } from '../../fixtures';
import { confirmDialog, getButton, getField, getText, pickFiles } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { expectStoredNotes, getAttachedPhoto, getLink, openJournal } from './offlineActions';

const DISK_FULL_MESSAGE = /This device has no space left/;

function fillLocalStorage() {
  let filler = '';
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.setItem('filler', filler + 'x'.repeat(length));
      filler += 'x'.repeat(length);
    } catch {
      // The quota has no room for `length` more characters, so the loop tries half as many.
    }
  }
}

test('a full disk refuses Save and keeps the text until there is space', async ({ page }) => {
  const { fixation } = await openJournal(page);
  await page.evaluate(fillLocalStorage);
  await getButton(page, '+ Log').click();
  await getField(page, 'Note').fill('Ferry at dawn');
  await expect(getText(page, DISK_FULL_MESSAGE)).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeEnabled();
  await expectStoredNotes(fixation, []);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await getButton(page, 'Save').click();
  await expectStoredNotes(fixation, ['Ferry at dawn']);
});

test('a photo that does not fit on the disk is refused when it is picked', async ({
  page,
  context,
  baseURL,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 100_000 });
  await openJournal(page);
  await getButton(page, '+ Log').click();

  await pickFiles(page, await createPhoto({ width: 2000, height: 1500, hasNoise: true }));

  await expect(getText(page, DISK_FULL_MESSAGE)).toBeVisible();
  await expect(getAttachedPhoto(page)).toBeHidden();
});

test('an unreadable draft is kept beside the other drafts until it is discarded', async ({
  page,
}) => {
  const { account } = await openJournal(page);
  await getButton(page, '+ Log').click();
  await getField(page, 'Note').fill('Still readable');
  const damagedKey = `draft:${account.id}:damaged`;
  await page.evaluate((key) => localStorage.setItem(key, '{"formatVersion":1,"id'), damagedKey);

  await page.goto('/outbox');
  const notice = getText(page, /^1 draft can't be opened/);
  await expect(notice).toBeVisible();
  await getButton(page, 'Discard').click();
  await confirmDialog(page, 'Discard');

  await expect(notice).toBeHidden();
  await expect(getLink(page, 'Still readable')).toBeVisible();
});
