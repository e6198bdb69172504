import { createFixation, createMember, createMoment, queryData } from '../support/testData';
import { getButton, getText, signIn } from './support/actions';
import { expect, test as baseTest } from './support/ownerFixtures';

const test = baseTest.extend({
  fixation: async ({ owner }, provide) => {
    const fixation = await createFixation(owner, 'study');
    const cards = [
      { id: 'tree', front: 'a árvore', back: 'the tree' },
      { id: 'soup', front: 'a sopa', back: 'the soup' },
    ];
    await createMoment(fixation, { values: { cards } });
    await provide(fixation);
  },
});

test.beforeEach(async ({ page, owner, fixation }) => {
  await signIn(page, owner, `/fixations/${fixation.id}`);
  await getButton(page, 'Review flashcards').click();
});

async function gradeCard(page, grade) {
  await getButton(page, 'Show answer').click();
  await getButton(page, grade).click();
}

test('a card shows its back only after it is flipped', async ({ page }) => {
  await expect(getText(page, 'a árvore')).toBeVisible();
  await expect(getText(page, 'the tree')).toBeHidden();
  await getText(page, 'a árvore').click();
  await expect(getText(page, 'the tree')).toBeVisible();
});

test('a forgotten card returns at the end of the deck', async ({ page }) => {
  await gradeCard(page, 'Again');
  await gradeCard(page, 'Easy');
  await expect(getText(page, 'a árvore')).toBeVisible();
});

test('a schedule is stored for one member only', async ({ page, openDevice, owner, fixation }) => {
  await gradeCard(page, 'Easy');
  await expect.poll(() => queryData('reviews', 'userId', owner.id)).toHaveLength(1);
  await page.reload();
  await expect(getText(page, '1 card to go')).toBeVisible();

  const memberPage = await openDevice();
  await signIn(
    memberPage,
    await createMember(fixation, 'viewer'),
    `/fixations/${fixation.id}/review`,
  );
  await expect(getText(memberPage, '2 cards to go')).toBeVisible();
});
