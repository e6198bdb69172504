import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { seedInvite } from '../../dev/seed/builders';
import { createAccount, createFixation, createMember, server } from '../support/testData';
import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createLogTypes, createPhotoMoment } from './support/storedData';

async function expectNoSeriousViolations(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, page.url()).toEqual([]);
}

async function createFilledFixation(owner) {
  const logTypes = createLogTypes().map((logType) =>
    logType.kind === 'media' ? { ...logType, id: 'photos' } : logType,
  );
  const fixation = await createFixation(owner, null, { logTypes });
  const authorId = (await createMember(fixation)).id;
  const values = {
    note: 'A [link](https://example.com)\n- and a list',
    rating: 4,
    timer: 90,
    count: 2,
    number: 1.5,
    date: '2026-01-01',
    choice: ['yes'],
    checklist: [{ text: 'Item', checked: true }],
    flashcard: [{ id: 'card', front: 'Front', back: 'Back' }],
  };
  const { id: momentId, photos } = await createPhotoMoment(fixation, {
    photoCount: 2,
    values,
    tags: ['picnic'],
  });
  const post = { fixationId: fixation.id, authorId, text: 'Hello' };
  await server.firestore.collection('comments').add({ ...post, momentId, createdAt: new Date() });
  await server.firestore.collection('messages').add({ ...post, imageId: null, sentAt: new Date() });
  await server.firestore.doc(`highlights/${owner.id}_2026-01`).set({
    userId: owner.id,
    month: '2026-01',
    photoIds: [photos[0].id],
    stats: { logs: 1, fixations: 1, streak: 1, topTag: null },
  });
  return { fixationPath: `/fixations/${fixation.id}`, momentId };
}

async function createInvitePath() {
  const host = await createAccount('Host');
  const { token } = await seedInvite(server, await createFixation(host), 'viewer');
  return `/invite/${token}`;
}

async function checkPaths(page, paths) {
  for (const path of paths) {
    await page.goto(path);
    await expectNoSeriousViolations(page);
  }
}

test.describe('axe finds no serious violation', () => {
  test.slow();

  test('while signed out', ({ page }) =>
    checkPaths(page, ['/sign-in', '/sign-up', '/reset-password', '/no-such-page']));

  test("on a fixation's screens", async ({ page, owner }) => {
    const { fixationPath, momentId } = await createFilledFixation(owner);
    await signIn(page, owner);
    const suffixes = [
      '',
      '?tab=calendar',
      '?tab=stats',
      '?tab=chat',
      '/invite',
      '/members',
      '/settings',
      '/design',
      '/review',
    ];
    await checkPaths(page, [
      ...suffixes.map((suffix) => fixationPath + suffix),
      `/moments/${momentId}`,
      `/moments/${momentId}/edit`,
    ]);
  });

  test("on the account's screens, at desktop width", async ({ page, owner }) => {
    await createFilledFixation(owner);
    await page.setViewportSize({ width: 1440, height: 900 });
    await signIn(page, owner);
    await checkPaths(page, [
      '/',
      '/calendar',
      '/highlights',
      '/highlights/2026-01',
      '/profile',
      '/plans',
      '/search?text=link',
      '/outbox',
      '/export',
      '/delete-account',
      await createInvitePath(),
    ]);
  });

  test('in a sheet, an expanded log type and a dialog', async ({ page, owner }) => {
    await signIn(page, owner);
    await getButton(page, 'New fixation').click();
    await expectNoSeriousViolations(page);
    await getButton(page.getByRole('dialog'), 'Date nights').click();
    await getButton(page, 'Edit What we did').click();
    await getField(page, 'Name').fill('Changed');
    await expectNoSeriousViolations(page);
    await getButton(page, 'Back').click();
    await expectNoSeriousViolations(page);
  });
});

test('the main journey works by keyboard alone', async ({ page }) => {
  async function focusWithTab(locator) {
    await expect(locator).toBeVisible();
    for (let pressCount = 0; pressCount < 40; pressCount += 1) {
      if (await locator.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(locator).toBeFocused();
  }
  async function pressKeyOn(locator, key = 'Enter') {
    await focusWithTab(locator);
    await page.keyboard.press(key);
  }
  async function typeInto(label, text) {
    await focusWithTab(getField(page, label));
    await page.keyboard.insertText(text);
  }

  await page.goto('/');
  await pressKeyOn(page.getByRole('link', { name: 'Create account' }));
  await typeInto('Display name', 'Ada');
  await typeInto('Email', `${randomUUID()}@example.com`);
  await typeInto('Password', 'correct horse');
  await page.keyboard.press('Enter');
  await pressKeyOn(getButton(page, 'Date nights'));
  await pressKeyOn(getButton(page, 'Create fixation'));
  await pressKeyOn(getButton(page, '+ Log'));
  await pressKeyOn(page.getByRole('radio', { name: '4 stars' }), 'Space');
  await typeInto('Note', 'No mouse');
  await pressKeyOn(getButton(page, 'Save'));
  await expect(page.getByRole('article').getByRole('img', { name: '4 stars' })).toBeVisible();
  await pressKeyOn(getButton(page, 'Invite'));
  await pressKeyOn(getButton(page, 'Create invite link'));
  await expect(getText(page, /\/invite\//)).toBeVisible();
});

test('a crash in one screen shows a way back to Home', async ({ page, owner, consoleErrors }) => {
  await signIn(page, owner);
  await page.evaluate(() => {
    // Profile formats the storage figure with this, and Home does not use it.
    Math.log10 = () => {
      throw new Error('Injected render failure');
    };
  });
  await page.getByRole('link', { name: 'Profile' }).click();
  await getButton(page, 'Go to Home').click();

  await expect(getText(page, 'Start your first fixation')).toBeVisible();
  const unexpectedErrors = consoleErrors
    .splice(0)
    .filter((message) => !message.includes('Injected render failure'));
  expect(unexpectedErrors).toEqual([]);
});
