import { createMoment, readData } from '../support/testData';
import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';

async function saveDesign(page) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

async function readLogTypeIds(fixation) {
  return (await readData(`fixations/${fixation.id}`)).logTypes.map(({ id }) => id);
}

test('a blank fixation logs the log type that was designed for it', async ({ page, owner }) => {
  await signIn(page, owner, '/fixations/new');
  await getButton(page, 'Blank').click();
  await getField(page, 'Name').fill('Swims');
  await getButton(page, 'Add log type').click();
  await getButton(page, 'Number').click();
  await getField(page, 'Label').fill('Water');
  await getField(page, 'Unit').fill('°C');
  await getField(page, 'Maximum').fill('30,5');
  await getButton(page, 'Create fixation').click();

  await getButton(page, '+ Log').click();
  await getField(page, 'Water').fill('31');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'The maximum is 30.5 °C.')).toBeVisible();
});

test('a log type is reordered by dragging its handle', async ({ page, owner, fixation }) => {
  await signIn(page, owner, `/fixations/${fixation.id}/design`);
  const handles = page.getByTestId('drag-handle');
  const target = await handles.nth(2).boundingBox();
  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2 + 10, {
    steps: 30,
  });
  await page.mouse.up();
  await expect(getButton(page, /^Edit /).first()).toHaveAccessibleName('Edit Rating');

  await saveDesign(page);
  expect(await readLogTypeIds(fixation)).toEqual(['rating', 'note', 'photos', 'activity']);
});

test('a log type is reordered with the keyboard', async ({ page, owner, fixation }) => {
  await signIn(page, owner, `/fixations/${fixation.id}/design`);
  await getButton(page, 'Edit Photos').press('Enter');
  await getButton(page, 'Move Photos down').press('Enter');
  await expect(getText(page, '2 of 4')).toBeVisible();
  await page.keyboard.press('Enter');

  await saveDesign(page);
  expect(await readLogTypeIds(fixation)).toEqual(['rating', 'note', 'photos', 'activity']);
});

test('a chosen option survives changes to the options, removal of the field and an edit', async ({
  page,
  owner,
  fixation,
}) => {
  const momentId = await createMoment(fixation, { values: { activity: ['option-1'] } });
  await signIn(page, owner, `/fixations/${fixation.id}/design`);
  await getButton(page, 'Edit What we did').click();
  await getButton(page, 'Remove option 1').click();
  await expect(getField(page, 'Option 1')).toHaveValue('Dinner');
  await getField(page, 'Option 1').fill('Supper');
  await getButton(page, 'Remove What we did').click();
  await saveDesign(page);

  await page.goto(`/moments/${momentId}/edit`);
  await getField(page, 'Note').fill('Edited later');
  await getButton(page, 'Save').click();
  await expect(getText(page, /edited$/)).toBeVisible();
  await expect(getText(page, 'Supper')).toBeVisible();
});
