import { randomUUID } from 'node:crypto';
import { createPhoto } from '../fixtures';
import {
  expectStoredImage,
  getButton,
  getField,
  getText,
  pickFiles,
  selectRating,
  submitSignUp,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function signUp(page, path, displayName) {
  await page.goto(path);
  await page.getByRole('link', { name: 'Create account' }).click();
  await submitSignUp(page, {
    displayName,
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
  });
}

test('a person who signs up through an invite link sees the moment and its photo', async ({
  page,
  openDevice,
}) => {
  await signUp(page, '/', 'Ada');
  await getButton(page, 'Date nights').click();
  await getButton(page, 'Create fixation').click();
  await getButton(page, '+ Log').click();
  await selectRating(page, '4 stars');
  await getField(page, 'Note').fill('Noodles by the river');
  await pickFiles(page, await createPhoto({ orientation: 6 }));
  await getButton(page, 'Save').click();
  await getButton(page, 'Invite').click();
  await getButton(page, 'Create invite link').click();
  const inviteUrl = await getText(page, /\/invite\//).innerText();

  const guestPage = await openDevice();
  await signUp(guestPage, inviteUrl, 'Ben');
  await getButton(guestPage, 'Accept').click();

  const card = guestPage.getByRole('article');
  await expect(card).toContainText('Ada');
  await expect(card).toContainText('Noodles by the river');
  await expect(card.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expectStoredImage(card);
});
