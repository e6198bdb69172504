import { createCaller, seedInvite } from '../../dev/seed/builders';
import { acceptInvite } from '../../functions/src/members/acceptInvite';
import { createAccount, createMember, createMoment, readData, server } from '../support/testData';
import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';

test('an invited viewer can see, react and comment, but not log', async ({
  page,
  openDevice,
  owner,
  fixation,
}) => {
  await createMoment(fixation);
  await signIn(page, owner, `/fixations/${fixation.id}/invite`);
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await getButton(page, 'Create invite link').click();
  const inviteUrl = await getText(page, /\/invite\//).innerText();

  const viewerPage = await openDevice();
  await signIn(viewerPage, await createAccount('June'), inviteUrl);
  await expect(getText(viewerPage, 'Ada invited you to')).toBeVisible();
  await getButton(viewerPage, 'Accept').click();
  await expect(viewerPage.getByRole('article')).toContainText('A note');
  await expect(getButton(viewerPage, /^(\+ Log|Invite)$/)).toHaveCount(0);
  await viewerPage.getByRole('article').getByRole('link').click();
  await getButton(viewerPage, '❤️').click();
  await getField(viewerPage, 'Comment').fill('Lovely');
  await getButton(viewerPage, 'Send').click();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('article')).toContainText('❤️ 1');
  await expect(page.getByRole('img', { name: '1 comment' })).toBeVisible();
});

test('an accepted invite is no longer valid for a third account', async ({ page, fixation }) => {
  const invite = await seedInvite(server, fixation, 'editor');
  await acceptInvite(server, createCaller((await createAccount('Ben')).id), invite);
  await signIn(page, await createAccount('Cy'), `/invite/${invite.token}`);
  await expect(getText(page, 'This invite is no longer valid')).toBeVisible();
});

test('a member who opens an invite goes straight to the fixation', async ({
  page,
  owner,
  fixation,
}) => {
  await signIn(page, owner, `/invite/${(await seedInvite(server, fixation, 'editor')).token}`);
  await expect(page).toHaveURL(`/fixations/${fixation.id}`);
});

test('declining leaves the invite open', async ({ page, fixation }) => {
  const { token } = await seedInvite(server, fixation, 'editor');
  await signIn(page, await createAccount('Ben'), `/invite/${token}`);
  await getButton(page, 'Decline').click();
  await expect(getText(page, 'Start your first fixation')).toBeVisible();
  expect((await readData(`invites/${token}`)).status).toBe('open');
});

test('the owner revokes an open invite', async ({ page, owner, fixation }) => {
  const { token } = await seedInvite(server, fixation, 'editor');
  await signIn(page, owner, `/fixations/${fixation.id}/invite`);
  await getButton(page, 'Revoke').click();
  await expect(getText(page, 'Open invites')).toBeHidden();
  expect((await readData(`invites/${token}`)).status).toBe('revoked');
});

test('a sixth person is refused and the owner is told', async ({
  page,
  openDevice,
  owner,
  fixation,
}) => {
  for (let count = 0; count < 4; count += 1) await createMember(fixation, 'viewer');
  await signIn(
    page,
    await createAccount('Fay'),
    `/invite/${(await seedInvite(server, fixation, 'editor')).token}`,
  );
  await getButton(page, 'Accept').click();
  await expect(page.getByRole('alert')).toContainText('This fixation is full');
  expect((await readData(`fixations/${fixation.id}`)).memberIds).toHaveLength(5);

  const ownerPage = await openDevice();
  await signIn(ownerPage, owner);
  await expect(
    getText(ownerPage, "Fay couldn't join Date nights because it is full."),
  ).toBeVisible();
});

test.describe("on the member's open screen", () => {
  async function openMemberDialog({ page, openDevice, owner, fixation }) {
    const memberPage = await openDevice();
    await signIn(memberPage, await createMember(fixation), `/fixations/${fixation.id}`);
    await expect(getButton(memberPage, '+ Log')).toBeVisible();
    await signIn(page, owner, `/fixations/${fixation.id}/members`);
    await getButton(page, 'Manage Ben').click();
    return memberPage;
  }

  test('a demotion removes the log button', async ({ page, openDevice, owner, fixation }) => {
    const memberPage = await openMemberDialog({ page, openDevice, owner, fixation });
    await page.getByRole('radio', { name: 'Viewer' }).click();
    await expect(getButton(memberPage, '+ Log')).toBeHidden();
  });

  test('a removal closes the fixation', async ({ page, openDevice, owner, fixation }) => {
    const memberPage = await openMemberDialog({ page, openDevice, owner, fixation });
    await getButton(page, 'Remove from this fixation').click();
    await getButton(page, 'Remove').click();
    await expect(getText(memberPage, 'No access')).toBeVisible();
  });
});

test.describe('after a member leaves', () => {
  async function logAndLeave(page, fixation) {
    const member = await createMember(fixation);
    const momentId = await createMoment(fixation, { authorId: member.id });
    await signIn(page, member, `/fixations/${fixation.id}/members`);
    await getButton(page, 'Leave this fixation').click();
    await getButton(page, 'Leave').click();
    await expect(getText(page, 'Start your first fixation')).toBeVisible();
    return momentId;
  }

  test('their moments stay under their name', async ({ page, openDevice, owner, fixation }) => {
    await logAndLeave(page, fixation);
    const ownerPage = await openDevice();
    await signIn(ownerPage, owner, `/fixations/${fixation.id}`);
    await expect(ownerPage.getByRole('article')).toContainText('Ben');
  });

  test('they can remove their moments from Profile', async ({ page, fixation }) => {
    const momentId = await logAndLeave(page, fixation);
    await page.getByRole('link', { name: 'Profile' }).click();
    await getButton(page, 'Remove what you left in Date nights').click();
    await getButton(page, 'Remove').click();
    await expect.poll(() => readData(`moments/${momentId}`)).toBeUndefined();
  });
});
