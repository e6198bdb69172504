import { randomUUID } from 'node:crypto';
import { getServiceUrl, PROJECT_ID } from '../../dev/addresses';
import { queryData, readData } from '../support/testData';
import {
  getButton,
  getField,
  getText,
  signIn,
  submitSignIn,
  submitSignUp,
} from './support/actions';
import { expect, test } from './support/ownerFixtures';

function createSignUp() {
  return { displayName: 'Ben', email: `${randomUUID()}@example.com`, password: 'correct horse' };
}

test('a new account opens on the empty state, the templates and a sprout', async ({ page }) => {
  await page.goto('/sign-up');
  await submitSignUp(page, createSignUp());

  await expect(getText(page, 'Start your first fixation')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Templates' }).getByRole('button')).toHaveCount(7);
  await expect(page.getByRole('region', { name: 'Your tree' })).toContainText('Sprout0 logs');
});

test('the user stays signed in after a reload', async ({ page, owner }) => {
  await signIn(page, owner, '/profile');
  await page.reload();
  await expect(getText(page, owner.email)).toBeVisible();
});

test('an email with capitals and spaces signs in', async ({ page, owner }) => {
  await signIn(page, { ...owner, email: ` ${owner.email.toUpperCase()} ` });
  await expect(getText(page, 'Start your first fixation')).toBeVisible();
});

test('a wrong password shows on the form', async ({ page, owner }) => {
  await page.goto('/');
  await submitSignIn(page, { ...owner, password: 'wrong password' });
  await expect(page.getByRole('alert')).toHaveText('That email or password is not right.');
});

test('an unreachable server offers a retry', async ({ page, owner }) => {
  await page.goto('/');
  await page.route(/signInWithPassword/, (route) => route.abort(), { times: 1 });
  await submitSignIn(page, owner);
  await expect(page.getByRole('alert')).toContainText("can't be reached");

  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Start your first fixation')).toBeVisible();
});

test('a password reset sends a link', async ({ page, owner, request }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Forgot password' }).click();
  await getField(page, 'Email').fill(owner.email);
  await getButton(page, 'Send reset link').click();
  await expect(page.getByRole('status')).toContainText('on its way');

  const response = await request.get(
    `${getServiceUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: owner.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a sign-up that is cut off completes on the next start', async ({ page }) => {
  await page.goto('/sign-up');
  await page.route(/\/api$/, (route) => route.abort(), { times: 1 });
  await submitSignUp(page, createSignUp());
  await expect(getButton(page, 'Try again')).toBeVisible();

  await page.goto('/profile');
  await expect(getText(page, 'Ben')).toBeVisible();
});

test('a referral link fills in the code, and sign-up records it', async ({ page, owner }) => {
  const { referralCode } = await readData(`users/${owner.id}`);
  await page.goto(`/sign-up?referral=${referralCode}`);
  await submitSignUp(page, createSignUp());
  await expect.poll(() => queryData('users', 'referredBy', owner.id)).toHaveLength(1);
});

test('an unknown referral code can be skipped', async ({ page }) => {
  await page.goto('/sign-up?referral=NOSUCH00');
  await submitSignUp(page, createSignUp());
  await expect(page.getByRole('alert')).toContainText("don't know that referral code");

  await getButton(page, 'Skip the code').click();
  await expect(getText(page, 'Start your first fixation')).toBeVisible();
});

test('the next sign-in after a sign-out starts on Home', async ({ page, owner }) => {
  await signIn(page, owner, '/profile');
  await getButton(page, 'Sign out').click();
  await submitSignIn(page, owner);
  await expect(getText(page, 'Start your first fixation')).toBeVisible();
});
