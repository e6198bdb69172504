import { DAY_MS } from '@/lib/domain/days';
import { createCaller } from '../../dev/seed/builders';
import { changePlan } from '../../functions/src/accounts/plans';
import { deleteFixation } from '../../functions/src/fixations/fixationOperations';
import { createFixation, queryData, readData, server } from '../support/testData';
import { getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createLogTypes } from './support/storedData';

async function createFixations(owner, count) {
  const fixations = [];
  while (fixations.length < count) fixations.push(await createFixation(owner));
  return fixations;
}

test('New fixation opens Plans for a Free user who owns five', async ({ page, owner }) => {
  await createFixations(owner, 5);
  await signIn(page, owner);
  await getButton(page, 'New fixation').click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Plans');
  await expect(page.getByRole('status')).toContainText('includes 5 fixations');
  expect(await queryData('fixations', 'ownerId', owner.id)).toHaveLength(5);
});

test('a purchase at the fixation limit continues to the templates', async ({ page, owner }) => {
  await createFixations(owner, 5);
  await signIn(page, owner);
  await getButton(page, 'New fixation').click();
  await getButton(page, 'Choose Hobby').click();
  await getButton(page, 'Study').click();
  await getButton(page, 'Create fixation').click();
  await expect(getText(page, 'No moments yet')).toBeVisible();
});

test('a purchase at the log type limit returns to the unsaved design', async ({ page, owner }) => {
  const fixation = await createFixation(owner, null, { logTypes: createLogTypes() });
  await signIn(page, owner, `/fixations/${fixation.id}/design`);
  await getButton(page, 'Add log type').click();
  await getButton(page, 'Rating').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('10 log types');

  await getButton(page, 'Choose Pro').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, '11 in use')).toBeVisible();
});

for (const outcome of ['cancelled', 'failed']) {
  test(`a ${outcome} purchase changes nothing and says so`, async ({ page, owner }) => {
    await signIn(page, owner, '/plans');
    await page.evaluate((value) => localStorage.setItem('dev.purchaseOutcome', value), outcome);
    await getButton(page, 'Choose Hobby').click();
    await expect(page.getByRole('alert')).toContainText('Your plan is unchanged');
    expect((await readData(`users/${owner.id}`)).plan).toBe('free');
  });
}

test('Restore brings back a purchased plan', async ({ page, owner }) => {
  await signIn(page, owner, '/plans');
  const planCard = page.getByRole('group', { name: 'Enthusiast' });
  await getButton(page, 'Choose Enthusiast').click();
  await expect(planCard).toContainText('Your plan');
  await changePlan(server, owner.id, 'free', null);
  await expect(planCard).not.toContainText('Your plan');

  await getButton(page, 'Restore purchases').click();
  await expect(planCard).toContainText('Your plan');
});

test('a downgrade blocks logging until the user is back under the limit', async ({
  page,
  owner,
}) => {
  await changePlan(server, owner.id, 'hobby', Date.now() + DAY_MS);
  const [first, second] = await createFixations(owner, 6);
  await changePlan(server, owner.id, 'free', null);
  await signIn(page, owner, `/fixations/${first.id}/log`);
  await expect(page.getByRole('status')).toContainText('delete fixations until you own 5');
  await expect(getButton(page, 'Save')).toBeHidden();

  await deleteFixation(server, createCaller(owner.id), {
    fixationId: second.id,
    typedName: second.name,
  });
  await expect(getButton(page, 'Save')).toBeVisible();
});
