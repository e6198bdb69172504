import { DAY_MS } from '@/lib/domain/days';
import { createCaller } from '../../dev/seed/builders';
import { changePlan } from '../../functions/src/accounts/plans';
import { leaveFixation } from '../../functions/src/members/manageMembers';
import { createFixation, createMember, createMoment, queryData, server } from '../support/testData';
import { getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';

test('word beginnings find a three-year-old moment, whatever the case or accents', async ({
  page,
  owner,
  fixation,
}) => {
  await createMoment(fixation, {
    values: { note: 'Crème brûlée by the harbour' },
    occurredAt: Date.now() - 1100 * DAY_MS,
  });
  await createMoment(fixation, { values: { note: 'Coffee by the harbour' } });
  await signIn(page, owner);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('harb CREME');
  await expect(page.getByRole('article')).toHaveText([/Crème brûlée/]);
});

test('results from more than ten fixations come newest first', async ({ page, owner }) => {
  await changePlan(server, owner.id, 'pro', Date.now() + DAY_MS);
  const now = Date.now();
  for (let age = 0; age < 12; age += 1) {
    await createMoment(await createFixation(owner), {
      values: { note: `東京へ旅行 ${age}` },
      occurredAt: now - age * DAY_MS,
    });
  }
  await page.setViewportSize({ width: 820, height: 1800 });
  await signIn(page, owner, '/search?text=旅行');
  await expect(getText(page, /^東京へ旅行/)).toHaveText(
    Array.from({ length: 12 }, (_, age) => `東京へ旅行 ${age}`),
  );
});

for (const [filter, option] of [
  ['Tag', '#picnic'],
  ['Person', 'Ben'],
  ['Rating', '4 stars or more'],
]) {
  test(`the ${filter} filter narrows the results`, async ({ page, owner, fixation }) => {
    await createMoment(fixation, {
      authorId: (await createMember(fixation)).id,
      values: { note: 'Park, sunny', rating: 5 },
      tags: ['picnic'],
    });
    await createMoment(fixation, { values: { note: 'Park, raining', rating: 2 } });
    await expect.poll(() => queryData('tagSummaries', 'fixationId', fixation.id)).toHaveLength(1);
    await signIn(page, owner, '/search?text=park');
    await expect(page.getByRole('article')).toHaveCount(2);

    await getButton(page, new RegExp(`^${filter}:`)).click();
    await page.getByRole('radio', { name: option }).click();
    await expect(page.getByRole('article')).toHaveText([/sunny/]);
  });
}

test("a tag on a card opens that tag's moments", async ({ page, owner, fixation }) => {
  await createMoment(fixation, { values: { note: 'Tagged' }, tags: ['50% & more?'] });
  await createMoment(fixation, { values: { note: 'Untagged' } });
  await signIn(page, owner, `/fixations/${fixation.id}`);
  await page.getByRole('link', { name: '#50% & more?' }).click();
  await expect(getButton(page, 'Tag: #50% & more?')).toBeVisible();
  await expect(page.getByRole('article')).toHaveText([/Tagged/]);
});

test('results disappear when the user leaves their fixation', async ({ page, fixation }) => {
  const member = await createMember(fixation);
  await createMoment(fixation, { values: { note: 'A secret' } });
  await signIn(page, member, '/search?text=secret');
  await expect(page.getByRole('article')).toHaveCount(1);

  await leaveFixation(server, createCaller(member.id), { fixationId: fixation.id });
  await expect(getText(page, 'Nothing matches')).toBeVisible();
});

test('a repeated parameter in the URL is read as its first value', async ({ page, owner }) => {
  await signIn(page, owner, '/search?text=first&text=second');
  await expect(page.getByRole('searchbox')).toHaveValue('first');
});
