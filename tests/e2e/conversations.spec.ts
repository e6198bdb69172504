import { createPhoto } from '../fixtures';
import { createMember, createMoment, queryData, server } from '../support/testData';
import {
  confirmDialog,
  expectStoredImage,
  getButton,
  getField,
  getText,
  pickFiles,
  signIn,
} from './support/actions';
import { expect, test } from './support/ownerFixtures';

function createMessage(fixation, authorId, text, sentAt = Date.now()) {
  return server.firestore
    .collection('messages')
    .add({ fixationId: fixation.id, authorId, text, imageId: null, sentAt: new Date(sentAt) });
}

async function sendText(page, label, text) {
  await getField(page, label).fill(text);
  await getButton(page, 'Send').click();
}

test("a message with an image appears on the other member's open chat", async ({
  page,
  openDevice,
  owner,
  fixation,
}) => {
  const memberPage = await openDevice();
  await signIn(memberPage, await createMember(fixation), `/fixations/${fixation.id}/chat`);
  await expect(getText(memberPage, 'No messages yet')).toBeVisible();
  await signIn(page, owner, `/fixations/${fixation.id}/chat`);
  await pickFiles(page, await createPhoto(), 'Add a photo');
  await expect(getButton(page, 'Remove the photo')).toBeVisible();
  await sendText(page, 'Message', 'Friday at eight?');

  await expect(getText(memberPage, 'Friday at eight?')).toBeVisible();
  await expectStoredImage(memberPage.getByRole('tabpanel'));
});

test('chat shows Offline and disables sending without a connection', async ({
  page,
  context,
  owner,
  fixation,
}) => {
  await signIn(page, owner, `/fixations/${fixation.id}/chat`);
  await getField(page, 'Message').fill('Hello');
  await context.setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();

  await context.setOffline(false);
  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('older messages load without moving the visible ones', async ({ page, owner, fixation }) => {
  const now = Date.now();
  for (let age = 0; age < 40; age += 1)
    await createMessage(fixation, owner.id, `Message ${age}`, now - age);
  await signIn(page, owner, `/fixations/${fixation.id}/chat`);
  await expect(getText(page, 'Message 0')).toBeInViewport();

  // Delays the request for the second page until the list is scrolled to the top.
  const heldRoutes = [];
  await page.route(/Listen\/channel/, (route) =>
    route.request().method() === 'POST' ? heldRoutes.push(route) : route.continue(),
  );
  await getText(page, 'Message 0').hover();
  await page.mouse.wheel(0, -5000);
  const topMessage = getText(page, 'Message 18');
  await expect(topMessage).toBeInViewport({ ratio: 1 });
  await topMessage.hover();
  const initialBox = await topMessage.boundingBox();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await Promise.allSettled(heldRoutes.map((route) => route.continue()));
  await expect(getText(page, 'Message 20')).toBeAttached();
  await expect.poll(() => topMessage.boundingBox()).toEqual(initialBox);
});

test('an unread message marks Home and the Chat tab until it is read', async ({
  page,
  owner,
  fixation,
}) => {
  await createMessage(fixation, (await createMember(fixation)).id, 'Hello');
  await signIn(page, owner);
  await getText(page, 'New messages').click();
  await page.getByRole('tab', { name: 'Chat, unread' }).click();
  await expect(getText(page, 'Hello')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('link', { name: /Date nights/ })).not.toContainText('New messages');
});

test("the owner deletes a member's message", async ({ page, owner, fixation }) => {
  await createMessage(fixation, (await createMember(fixation)).id, 'Wrong chat');
  await signIn(page, owner, `/fixations/${fixation.id}/chat`);
  await getText(page, 'Wrong chat').click();
  await getButton(page, 'Delete message').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No messages yet')).toBeVisible();
});

test('a second reaction replaces the first', async ({ page, owner, fixation }) => {
  const momentId = await createMoment(fixation);
  await signIn(page, owner, `/moments/${momentId}`);
  await getButton(page, '😂').click();
  await expect(getButton(page, '😂 1')).toBeVisible();
  await getButton(page, '🔥').click();
  await expect
    .poll(() => queryData('reactions', 'momentId', momentId))
    .toMatchObject([{ emoji: '🔥' }]);
});

test('an author deletes their comment', async ({ page, fixation }) => {
  const momentId = await createMoment(fixation);
  await signIn(page, await createMember(fixation, 'viewer'), `/moments/${momentId}`);
  await sendText(page, 'Comment', 'Oops');
  await getButton(page, 'Delete comment').click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => queryData('comments', 'momentId', momentId)).toEqual([]);
});

test.describe('a failed message', () => {
  test.beforeEach(async ({ page, owner, fixation }) => {
    await signIn(page, owner, `/fixations/${fixation.id}/chat`);
    await page.route(/\/files\//, (route) => route.abort(), { times: 1 });
    await pickFiles(page, await createPhoto(), 'Add a photo');
    await expect(getButton(page, 'Remove the photo')).toBeVisible();
    await sendText(page, 'Message', 'Look');
    await expect(page.getByRole('alert')).toContainText('Not sent');
  });

  test('stays across a reload and is sent once on retry', async ({ page, fixation }) => {
    await page.reload();
    await getButton(page, 'Retry').click();
    await expect
      .poll(() => queryData('messages', 'fixationId', fixation.id))
      .toMatchObject([{ text: 'Look' }]);
    await expect(getText(page, 'Look')).toHaveCount(1);
  });

  test('is discarded from the unsent screen after a confirmation', async ({ page }) => {
    await page.goto('/outbox');
    await expect(getText(page, 'Look')).toBeVisible();
    await getButton(page, 'Discard').click();
    await confirmDialog(page, 'Discard');
    await expect(getText(page, 'Everything is sent')).toBeVisible();
  });
});
