import { createPhoto } from '../fixtures';
import { createFixation, createMoment } from '../support/testData';
import {
  expectStoredImage,
  getButton,
  getField,
  getText,
  pickFiles,
  selectRating,
  signIn,
} from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createLogTypes, waitForStoredMoment } from './support/storedData';

test('a logged moment shows in the list, marks today and grows the tree', async ({
  page,
  owner,
  fixation,
}) => {
  await signIn(page, owner, `/fixations/${fixation.id}`);
  await getButton(page, '+ Log').click();
  await selectRating(page, '4 stars');
  await getField(page, 'Note').fill('Noodles by the river');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('article')).toContainText('Noodles by the river');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  const today = new Date().toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' });
  await expect(getButton(page, `${today}, 1 moment`)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, '1 log')).toBeVisible();
});

test('a rating-only moment takes three taps from Home', async ({ page, owner, fixation }) => {
  await signIn(page, owner);
  await getButton(page, 'Log a moment in Date nights').click();
  await selectRating(page, '5 stars');
  await getButton(page, 'Save').click();
  expect((await waitForStoredMoment(fixation)).values).toEqual({ rating: 5 });
});

test('a moment with all ten kinds survives an edit and a reload', async ({ page, owner }) => {
  const fixation = await createFixation(owner, null, { logTypes: createLogTypes() });
  await signIn(page, owner, `/fixations/${fixation.id}/log`);
  await pickFiles(page, await createPhoto());
  await getField(page, 'Note').fill('A **good** day');
  await selectRating(page, '3 stars');
  await getField(page, 'Timer, minutes').fill('25');
  await getButton(page, 'Increase Count').click();
  await getButton(page, 'Add card').click();
  await getField(page, 'Front of card 1').fill('a árvore');
  await getField(page, 'Back of card 1').fill('the tree');
  await getButton(page, 'Add item').click();
  await getField(page, 'Item 1').fill('Pack lunch');
  await page.getByRole('checkbox', { name: 'Pack lunch' }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await getField(page, 'Date').fill('2030-02-28');
  await getField(page, 'Number').fill('3,4');
  await getButton(page, 'Save').click();

  await page.getByRole('article').getByRole('link').click();
  await getButton(page, 'Edit').click();
  await selectRating(page, '5 stars');
  await getButton(page, 'Increase Count').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, /edited$/)).toBeVisible();
  await page.reload();

  for (const text of [
    'A good day',
    '25 min',
    '2',
    'a árvore',
    'the tree',
    'Pack lunch',
    'Yes',
    'February 28, 2030',
    '3.4',
  ]) {
    await expect(getText(page, text)).toBeVisible();
  }
  await expect(page.getByRole('img', { name: '5 stars' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Done', exact: true })).toBeVisible();
  await expectStoredImage(page.getByRole('main'));
});

test('a note, a rating and a photo come back after the app is killed', async ({
  page,
  owner,
  fixation,
}) => {
  await signIn(page, owner, `/fixations/${fixation.id}/log`);
  await getField(page, 'Note').fill('Not saved yet');
  await selectRating(page, '4 stars');
  await pickFiles(page, await createPhoto());
  await expect(page.getByRole('img', { name: 'Attached photo 1' })).toBeVisible();
  await page.reload();

  await getButton(page, 'Save').click();
  expect((await waitForStoredMoment(fixation)).values).toMatchObject({
    note: 'Not saved yet',
    rating: 4,
    photos: [{ kind: 'photo' }],
  });
});

test('a timer keeps counting while the app is closed', async ({ page, owner }) => {
  const fixation = await createFixation(owner, null, { logTypes: createLogTypes(['timer']) });
  const startedAt = Date.now();
  await signIn(page, owner, `/fixations/${fixation.id}/log`);
  await page.clock.setFixedTime(startedAt);
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Stop')).toBeVisible();

  await page.clock.setFixedTime(startedAt + 25 * 60_000);
  await page.reload();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Save').click();
  expect((await waitForStoredMoment(fixation)).values).toEqual({ timer: 1500 });
});

test('a malformed number gets a message and keeps the draft', async ({ page, owner }) => {
  const fixation = await createFixation(owner, 'trips');
  await signIn(page, owner, `/fixations/${fixation.id}/log`);
  await getField(page, 'Note').fill('Kept');
  await getField(page, 'Distance').fill('3,4,5');
  await getButton(page, 'Save').click();

  await expect(getText(page, /isn't a number/)).toBeVisible();
  await expect(getField(page, 'Distance')).toHaveValue('3,4,5');
  await expect(getField(page, 'Note')).toHaveValue('Kept');
});

test('1,234 is a decimal on a German device', async ({ openDevice, owner }) => {
  const fixation = await createFixation(owner, 'trips');
  const page = await openDevice({ locale: 'de-DE' });
  await signIn(page, owner, `/fixations/${fixation.id}/log`);
  await getField(page, 'Distance').fill('1,234');
  await getButton(page, 'Save').click();
  expect((await waitForStoredMoment(fixation)).values).toEqual({ distance: 1.234 });
});

test('the toolbar formats the selected text of a note', async ({ page, owner, fixation }) => {
  await signIn(page, owner, `/fixations/${fixation.id}/log`);
  await getField(page, 'Note').fill('A good day');
  for (let count = 0; count < 'day'.length; count += 1)
    await page.keyboard.press('Shift+ArrowLeft');
  await getButton(page, 'Bold').click();
  await page.keyboard.type('night');
  await expect(getField(page, 'Note')).toHaveValue('A good **night**');
});

test("the fixation's tags are suggested", async ({ page, owner, fixation }) => {
  await createMoment(fixation, { tags: ['Picnic', 'rain'] });
  await signIn(page, owner, `/fixations/${fixation.id}/log`);
  await getField(page, 'Tags').fill('pi');
  await expect(getButton(page, /^Add tag/)).toHaveText(['#Picnic']);
});
