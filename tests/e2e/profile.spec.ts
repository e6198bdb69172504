import { createPhoto } from '../fixtures';
import { createMember, createMoment, readData, server } from '../support/testData';
import {
  expectStoredImage,
  getButton,
  getField,
  getText,
  pickFiles,
  signIn,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/ownerFixtures';

test("a new name and avatar reach another member's screen", async ({
  page,
  openDevice,
  owner,
  fixation,
}) => {
  const memberPage = await openDevice();
  await signIn(memberPage, await createMember(fixation), `/fixations/${fixation.id}/members`);
  await signIn(page, owner, '/profile');
  await pickFiles(page, await createPhoto(), 'Add photo');
  await getButton(page, 'Edit name').click();
  await getField(page, 'Display name').fill('Ada Lovelace');
  await getButton(page, 'Save').click();

  await expect(getText(memberPage, 'Ada Lovelace')).toBeVisible();
  await expectStoredImage(memberPage.getByRole('main'));
});

test('a notification toggle is stored', async ({ page, owner }) => {
  await signIn(page, owner, '/profile');
  await page.getByRole('switch', { name: 'Chat messages' }).click();
  await expect
    .poll(() => readData(`users/${owner.id}`))
    .toMatchObject({ notificationSettings: { chat: false, moments: true } });
});

test('sharing the referral code gives a sign-up link', async ({ page, context, owner }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { referralCode } = await readData(`users/${owner.id}`);
  await signIn(page, owner, '/profile');
  await getButton(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/sign-up?referral=${referralCode}`);
});

test.describe('account deletion', () => {
  async function reauthenticate(page, password) {
    await getField(page, 'Password').fill(password);
    await getButton(page, 'Continue').click();
  }

  test('needs the right password', async ({ page, owner }) => {
    await signIn(page, owner, '/delete-account');
    await reauthenticate(page, 'wrong password');
    await expect(page.getByRole('alert')).toHaveText('That email or password is not right.');
    await expect(getButton(page, 'Delete my account')).toBeHidden();
  });

  test('passes the fixation to the longest-standing editor, without the old content', async ({
    page,
    owner,
    fixation,
  }) => {
    const viewer = await createMember(fixation, 'viewer', 'January');
    const heir = await createMember(fixation, 'editor', 'February');
    const editor = await createMember(fixation, 'editor', 'March');
    await createMoment(fixation, { values: { note: 'By Ada' } });
    const momentId = await createMoment(fixation, {
      authorId: editor.id,
      values: { note: 'By March' },
    });
    for (const { id, displayName } of [owner, viewer, heir, editor]) {
      await server.firestore.collection('comments').add({
        fixationId: fixation.id,
        momentId,
        authorId: id,
        text: `From ${displayName}`,
        createdAt: new Date(),
      });
    }

    await signIn(page, owner, '/delete-account');
    await reauthenticate(page, owner.password);
    await expect(getText(page, 'Passes to February')).toBeVisible();
    await getButton(page, 'Delete my account').click();

    await submitSignIn(page, heir);
    await page.getByRole('link', { name: /Date nights 3 members/ }).click();
    await expect(getButton(page, 'Invite')).toBeVisible();
    await expect(page.getByRole('article')).toHaveText([/By March/]);
    await page.getByRole('article').getByRole('link').click();
    await expect(getText(page, /^From /)).toHaveText([
      'From January',
      'From February',
      'From March',
    ]);
  });
});
