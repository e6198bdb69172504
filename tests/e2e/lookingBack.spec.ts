import { DAY_MS } from '@/lib/domain/days';
import { changePlan } from '../../functions/src/accounts/plans';
import { createFixation, createMember, createMoment, server } from '../support/testData';
import { getButton, getField, getText, selectRating, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createLogTypes, waitForStoredMoment } from './support/storedData';

function getStatistic(page, name) {
  return page.getByRole('group', { name, exact: true });
}

test('a dry sapling recovers with one log and keeps its stage', async ({
  page,
  owner,
  fixation,
}) => {
  await server.firestore
    .doc(`trees/${owner.id}`)
    .update({ totalLogs: 12, stage: 'sapling', lastLogAt: new Date(Date.now() - 15 * DAY_MS) });
  await signIn(page, owner);
  const tree = page.getByRole('region', { name: 'Your tree' });
  await expect(getText(tree, 'Dry')).toBeVisible();

  await getButton(page, `Log a moment in ${fixation.name}`).click();
  await selectRating(page, '4 stars');
  await getButton(page, 'Save').click();
  await expect(tree).toContainText('Sapling13 logs');
  await expect(getText(tree, 'Dry')).toBeHidden();
});

test('a late evening in New York is the same day for a member in Tokyo', async ({
  openDevice,
  owner,
  fixation,
}) => {
  const authorPage = await openDevice({ timezoneId: 'America/New_York' });
  await signIn(authorPage, owner, `/fixations/${fixation.id}/log`);
  await selectRating(authorPage, '4 stars');
  await getField(authorPage, 'Moment date').fill('2026-08-31');
  await getField(authorPage, 'Moment time').fill('21:30');
  await getButton(authorPage, 'Save').click();
  const moment = await waitForStoredMoment(fixation);
  expect(moment.occurredAt.toDate().toISOString()).toBe('2026-09-01T01:30:00.000Z');

  const memberPage = await openDevice({ timezoneId: 'Asia/Tokyo' });
  await signIn(memberPage, await createMember(fixation), `/moments/${moment.id}`);
  await expect(getText(memberPage, /Aug 31, 2026, 9:30\sPM/)).toBeVisible();
  await memberPage.goto(`/fixations/${fixation.id}?tab=stats`);
  await memberPage.getByRole('radio', { name: '2026' }).click();
  await expect(
    memberPage.getByRole('img', { name: /August 2026: 1, September 2026: 0/ }),
  ).toBeVisible();
});

test('the calendar covers 40 fixations and filters to one', async ({ page, owner }) => {
  await changePlan(server, owner.id, 'pro', Date.now() + DAY_MS);
  for (let index = 1; index <= 40; index += 1) {
    const fixation = await createFixation(owner, 'trips', { name: `Trip ${index}` });
    if (index % 5 === 0) await createMoment(fixation, { values: { note: `Note ${index}` } });
  }
  await signIn(page, owner, '/calendar');
  await getButton(page, /, 8 moments$/).click();
  await expect(page.getByRole('article')).toHaveCount(8);

  await getButton(page, 'Fixation: All fixations').click();
  await page.getByRole('radio', { name: 'Trip 40' }).click();
  await expect(page.getByRole('article')).toHaveText([/Note 40/]);
});

test('the calendar jumps to a month of an earlier year', async ({ page, owner, fixation }) => {
  const lastYear = new Date().getUTCFullYear() - 1;
  await createMoment(fixation, {
    values: { note: 'Last March' },
    occurredAt: Date.UTC(lastYear, 2, 14),
  });
  await signIn(page, owner, '/calendar');
  await getButton(page, /^Jump to a month/).click();
  await getButton(page, 'Previous year').click();
  await getButton(page, `March ${lastYear}`).click();
  await getButton(page, `March 14, ${lastYear}, 1 moment`).click();
  await expect(page.getByRole('article')).toContainText('Last March');
});

test('Stats shows a total or average for each log type', async ({ page, owner }) => {
  const fixation = await createFixation(owner, null, { logTypes: createLogTypes() });
  await createMoment(fixation, {
    values: { rating: 4, count: 2, number: 0.1, timer: 1500, choice: ['yes'] },
  });
  await createMoment(fixation, {
    values: { rating: 5, count: 3, number: 0.2, timer: 2700, choice: ['yes'] },
  });
  await createMoment(fixation, { values: { choice: ['no'] } });
  await signIn(page, owner, `/fixations/${fixation.id}?tab=stats`);

  for (const [label, figure] of Object.entries({
    Rating: '4.5 / 5',
    Count: '5',
    Number: '0.3',
    Timer: '1 h 10 min',
  })) {
    await expect(getText(getStatistic(page, label), figure)).toBeVisible();
  }
  await expect(getStatistic(page, 'Choice')).toContainText('Yes2No1');
});

test("streaks count only the user's own days", async ({ page, owner, fixation }) => {
  for (const daysAgo of [0, 1, 3, 4, 5])
    await createMoment(fixation, { occurredAt: Date.now() - daysAgo * DAY_MS });
  await createMoment(fixation, {
    authorId: (await createMember(fixation)).id,
    occurredAt: Date.now() - 2 * DAY_MS,
  });
  await signIn(page, owner, `/fixations/${fixation.id}?tab=stats`);

  await expect(getStatistic(page, 'Logged')).toContainText('6 moments');
  await expect(getStatistic(page, 'Current streak')).toContainText('2 days');
  await expect(getStatistic(page, 'Longest streak')).toContainText('3 days');
});

test('top tags count every spelling of a tag as one', async ({ page, owner, fixation }) => {
  for (const tags of [['Café', '旅行', "l'été"], ['CAFÉ', '旅行'], ['cafe\u0301']])
    await createMoment(fixation, { tags });
  await signIn(page, owner, `/fixations/${fixation.id}?tab=stats`);
  await expect(getStatistic(page, 'Top tags')).toHaveText(
    /^Top tags#caf(é|e\u0301)3#旅行2#l'été1$/i,
  );
});

test('On this day prefers an earlier year to a month ago', async ({ page, owner, fixation }) => {
  await createMoment(fixation, {
    values: { note: 'Two summers back' },
    occurredAt: Date.parse('2024-06-15T12:00Z'),
  });
  await createMoment(fixation, {
    values: { note: 'Last month' },
    occurredAt: Date.parse('2026-05-15T12:00Z'),
  });
  await page.clock.setSystemTime(new Date('2026-06-15T12:00Z'));
  await signIn(page, owner);
  await expect(page.getByRole('region', { name: 'On this day' })).toHaveText(
    /2 years ago.*Two summers back/,
  );
});

test.describe('with only a moment from a month ago, On this day', () => {
  let card;

  test.beforeEach(async ({ page, owner, fixation }) => {
    await createMoment(fixation, {
      values: { note: 'Last month' },
      occurredAt: Date.parse('2026-05-15T12:00Z'),
    });
    await page.clock.install({ time: new Date('2026-06-15T23:50Z') });
    await signIn(page, owner);
    card = page.getByRole('region', { name: 'On this day' });
    await card.waitFor();
  });

  test('shows that moment', () => expect(card).toHaveText(/A month ago.*Last month/));

  test('hides on the next day', async ({ page }) => {
    await page.clock.fastForward('15:00');
    await expect(card).toBeHidden();
  });
});

test("the calendar's card shows a new comment count after Back", async ({
  page,
  owner,
  fixation,
}) => {
  const momentId = await createMoment(fixation);
  await signIn(page, owner, '/calendar');
  await page.getByRole('article').getByRole('link').click();
  await getField(page, 'Comment').waitFor();
  await server.firestore
    .doc(`moments/${momentId}`)
    .update({ commentCount: 1, editedAt: new Date() });
  await getText(page, /edited$/).waitFor();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('img', { name: '1 comment' })).toBeVisible();
});
