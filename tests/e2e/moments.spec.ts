import { existsSync } from 'node:fs';
import { getMediaPath } from '../../dev/media-server/mediaDirectory';
import { createMember, createMoment, readData } from '../support/testData';
import { confirmDialog, expectStoredImage, getButton, getText, signIn } from './support/actions';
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
  await expect(getButton(page, 'Delete')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
  await getButton(page, 'Delete').click();
  await confirmDialog(page, 'Delete');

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

test('a malformed moment id shows No access', async ({ page, owner }) => {
  await signIn(page, owner);
  await page.goto('/moments/a%2Fb');
  await expect(getText(page, 'No access')).toBeVisible();
});
