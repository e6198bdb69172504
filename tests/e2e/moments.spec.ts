import { existsSync, readFileSync } from 'node:fs';
import { getMediaPath } from '../../dev/media-server/mediaDirectory';
import { createMember, createMoment, readData } from '../support/testData';
import { expectStoredImage, getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createPhotoMoment, readStoredFile } from './support/storedData';

test("another member's moment appears at the top of an open list", async ({
  page,
  owner,
  fixation,
}) => {
  const member = await createMember(fixation);
  await createMoment(fixation, { values: { note: 'Earlier' } });
  await signIn(page, owner, `/fixations/${fixation.id}`);
  await expect(getText(page, 'Earlier')).toBeVisible();

  await createMoment(fixation, { authorId: member.id, values: { note: 'Later' } });
  await expect(page.getByRole('article')).toHaveText([/Ben.*Later/, /Ada.*Earlier/]);
});

/** Fills the fixation with more than a page of moments, and scrolls until the oldest is rendered. */
async function scrollToOldestMoment(page, owner, fixation) {
  const now = Date.now();
  for (let age = 0; age < 20; age += 1) {
    await createMoment(fixation, { values: { note: `Moment ${age}` }, occurredAt: now - age });
  }
  await signIn(page, owner, `/fixations/${fixation.id}`);
  await getText(page, 'Moment 0').hover();
  const oldestMoment = getText(page.getByRole('article'), 'Moment 19');
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(oldestMoment).toBeInViewport({ timeout: 300 });
  }).toPass();
  return oldestMoment;
}

test('scrolling loads older moments, in order', async ({ page, owner, fixation }) => {
  await scrollToOldestMoment(page, owner, fixation);
  const notes = await getText(page, /^Moment \d+$/).allInnerTexts();
  expect(notes.slice(-7)).toEqual([13, 14, 15, 16, 17, 18, 19].map((age) => `Moment ${age}`));
});

test('a list fetches thumbnails only', async ({ page, owner, fixation }) => {
  const { photos } = await createPhotoMoment(fixation);
  const fetchedIds = new Set();
  page.on(
    'request',
    (request) =>
      request.url().includes('/files/') &&
      fetchedIds.add(new URL(request.url()).pathname.split('/').at(-1)),
  );
  await signIn(page, owner, `/fixations/${fixation.id}`);
  await expectStoredImage(page.getByRole('article'));
  expect([...fetchedIds]).toEqual([photos[0].thumbnailId]);
});

test('the full-screen view opens on the current photo of the carousel', async ({
  page,
  owner,
  fixation,
}) => {
  const { id, photos } = await createPhotoMoment(fixation, { photoCount: 3 });
  await signIn(page, owner, `/moments/${id}`);
  await getButton(page, 'Next').click();
  await getButton(page, 'View photo 2 full screen').click();
  await expect(page.getByRole('dialog').locator(`img[src*="${photos[1].id}?"]`)).toBeInViewport();
});

test('a photo that is taken off a moment is removed from storage', async ({
  page,
  owner,
  fixation,
}) => {
  const { id, photos } = await createPhotoMoment(fixation, { photoCount: 2 });
  await signIn(page, owner, `/moments/${id}/edit`);
  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => photos.map((photo) => existsSync(getMediaPath(photo.id))))
    .toEqual([false, true]);
});

test("the owner can delete a member's moment but not edit it", async ({
  page,
  owner,
  fixation,
}) => {
  const momentId = await createMoment(fixation, { authorId: (await createMember(fixation)).id });
  await signIn(page, owner, `/moments/${momentId}`);
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Edit')).toBeHidden();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getText(page, 'No moments yet')).toBeVisible();
  expect(await readData(`moments/${momentId}`)).toBeUndefined();
});

test('a malformed moment does not break the list', async ({ page, owner, fixation }) => {
  await createMoment(fixation, { values: { note: 'Malformed' }, tags: ['a'.repeat(500)] });
  await createMoment(fixation, {
    values: { note: 'Readable', rating: 'five', photos: [{ id: 7 }] },
  });
  await signIn(page, owner, `/fixations/${fixation.id}`);
  await expect(page.getByRole('article')).toHaveText([/Readable/]);
});

test('going back returns to the same position in the list', async ({ page, owner, fixation }) => {
  const oldestMoment = await scrollToOldestMoment(page, owner, fixation);
  await oldestMoment.click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await page.goBack();
  await expect(oldestMoment).toBeInViewport();
});

test('a malformed moment id shows No access', async ({ page, owner }) => {
  await signIn(page, owner);
  await page.goto('/moments/a%2Fb');
  await expect(getText(page, 'No access')).toBeVisible();
});

test('the full-screen view downloads the stored photo', async ({ page, owner, fixation }) => {
  const { id, photos } = await createPhotoMoment(fixation);
  await signIn(page, owner, `/moments/${id}`);
  await getButton(page, 'View photo 1 full screen').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save or share this photo').click();
  expect(readFileSync(await (await download).path())).toEqual(await readStoredFile(photos[0].id));
});
