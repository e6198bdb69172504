import { existsSync } from 'node:fs';
import { getMediaPath } from '../../dev/media-server/mediaDirectory';
import { createMember, createMoment, readData } from '../support/testData';
import { expectStoredImage, getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createPhotoMoment } from './support/storedData';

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

test('scrolling loads older moments', async ({ page, owner, fixation }) => {
  const now = Date.now();
  for (let index = 0; index < 20; index += 1)
    await createMoment(fixation, { values: { note: `Moment ${index}` }, occurredAt: now - index });
  await signIn(page, owner, `/fixations/${fixation.id}`);
  await getText(page, 'Moment 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(getText(page, 'Moment 19')).toBeInViewport({ timeout: 300 });
  }).toPass();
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
