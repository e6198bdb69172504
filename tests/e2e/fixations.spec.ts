import { createPhoto } from '../fixtures';
import {
  createAccount,
  createMember,
  createMoment,
  queryData,
  readData,
} from '../support/testData';
import {
  expectStoredImage,
  getButton,
  getField,
  getText,
  pickFiles,
  signIn,
} from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createPhotoMoment } from './support/storedData';

test('a fixation from a template has 1 member and the log types of the template', async ({
  page,
  owner,
}) => {
  await signIn(page, owner);
  await getButton(page, 'New fixation').click();
  await getButton(page.getByRole('dialog'), 'Date nights').click();
  await getButton(page, 'Create fixation').click();
  await expect(getText(page, 'No moments yet')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('link', { name: /Date nights/ })).toContainText('1 member');
  const [fixation] = await queryData('fixations', 'ownerId', owner.id);
  expect(fixation.logTypes.map(({ label }) => label)).toEqual([
    'Photos',
    'Rating',
    'Note',
    'What we did',
  ]);
});

test('a cover that is picked at creation is uploaded', async ({ page, owner }) => {
  await signIn(page, owner, '/fixations/new?template=trips');
  await pickFiles(page, await createPhoto(), 'Add cover');
  await expect(getButton(page, 'Change cover')).toBeVisible();
  await getButton(page, 'Create fixation').click();
  await getButton(page, 'Settings').click();
  await expectStoredImage(page.getByRole('main'));
});

test('a name of 61 characters is refused and kept', async ({ page, owner }) => {
  await signIn(page, owner, '/fixations/new?template=trips');
  await getField(page, 'Name').fill('a'.repeat(61));
  await getButton(page, 'Create fixation').click();

  await expect(getText(page, 'A name can have up to 60 characters.')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('a'.repeat(61));
});

test('leaving a changed form asks first', async ({ page, owner }) => {
  await signIn(page, owner);
  await getButton(page, 'Blank').click();
  await getField(page, 'Name').fill('Sunday walks');
  await getButton(page, 'Back').click();
  await getButton(page.getByRole('dialog'), 'Cancel').click();
  await expect(getField(page, 'Name')).toHaveValue('Sunday walks');
});

test('a non-member who has the links sees neither the fixation nor its moment', async ({
  page,
  fixation,
}) => {
  const momentId = await createMoment(fixation);
  await signIn(page, await createAccount('Stranger'), `/fixations/${fixation.id}`);
  await expect(getText(page, 'No access')).toBeVisible();

  await page.goto(`/moments/${momentId}`);
  await expect(getText(page, 'No access')).toBeVisible();
});

test('a new name shows on the fixation', async ({ page, owner, fixation }) => {
  await signIn(page, owner, `/fixations/${fixation.id}/settings`);
  await getButton(page, /^Rename/).click();
  await getField(page, 'Name').fill('Fridays');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Fridays');
});

test('an archived fixation moves to its own section and takes no logs', async ({
  page,
  owner,
  fixation,
}) => {
  await signIn(page, owner, `/fixations/${fixation.id}/settings`);
  await page.getByRole('switch', { name: /^Archive/ }).click();
  await getButton(page, 'Back').click();
  await expect(getText(page, /archived, so it is read-only/)).toBeVisible();
  await expect(getButton(page, '+ Log')).toBeHidden();

  await getButton(page, 'Back').click();
  await expect(getText(page, 'Archived')).toBeVisible();
});

test("the delete dialog counts other people's moments", async ({ page, owner, fixation }) => {
  await createMoment(fixation);
  await createMoment(fixation, { authorId: (await createMember(fixation)).id });
  await signIn(page, owner, `/fixations/${fixation.id}/settings`);
  await getButton(page, 'Delete fixation').click();
  await expect(page.getByRole('dialog')).toContainText('1 moment was logged by other people.');
});

test('typing the name deletes the fixation and returns its bytes', async ({
  page,
  owner,
  fixation,
}) => {
  await createPhotoMoment(fixation);
  await signIn(page, owner, `/fixations/${fixation.id}/settings`);
  await getButton(page, 'Delete fixation').click();
  await expect(getButton(page, 'Delete')).toBeDisabled();
  await getField(page, 'Type its name to confirm').fill('date nights ');
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Start your first fixation')).toBeVisible();
  await expect.poll(() => readData(`users/${owner.id}`)).toMatchObject({ storageUsedBytes: 0 });
});

test('a retry after a lost reply makes one fixation with the latest name', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/fixations/new?template=trips');
  await page.route(/\/api$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Create fixation').click();
  await expect(page.getByRole('alert')).toContainText("can't be reached");

  await getField(page, 'Name').fill('Road trips');
  await expect(getText(page, 'No connection')).toBeHidden();
  await getButton(page, 'Create fixation').click();
  await expect(getText(page, 'No moments yet')).toBeVisible();
  expect(await queryData('fixations', 'ownerId', owner.id)).toMatchObject([{ name: 'Road trips' }]);
});
