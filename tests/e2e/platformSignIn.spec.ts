import { randomUUID } from 'node:crypto';
import { createAccount, readData, server } from '../support/testData';
import { getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';

const EMPTY_HOME_TEXT = 'Start your first fixation';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** `email` is the account that the stand-in answers with, or `cancelled`. */
async function continueWithProvider(page, providerName, email) {
  await page.evaluate((value) => localStorage.setItem('dev.providerEmail', value), email);
  await getButton(page, `Continue with ${providerName}`).click();
}

async function signUpWithProvider(page, providerName, path = '/sign-in') {
  const email = createEmail();
  await page.goto(path);
  await continueWithProvider(page, providerName, email);
  await expect(getText(page, 'One last step')).toBeVisible();
  await getButton(page, 'Create account').click();
  await expect(getText(page, EMPTY_HOME_TEXT)).toBeVisible();
  return { email, id: (await server.auth.getUserByEmail(email)).uid };
}

for (const providerName of ['Google', 'Apple']) {
  test(`a first sign-in with ${providerName} records the referral link's code`, async ({
    page,
  }) => {
    const referrer = await createAccount();
    const { referralCode } = await readData(`users/${referrer.id}`);

    const account = await signUpWithProvider(
      page,
      providerName,
      `/sign-up?referral=${referralCode}`,
    );

    expect(await readData(`users/${account.id}`)).toMatchObject({
      displayName: 'Robin Vale',
      referredBy: referrer.id,
    });
  });
}

test('a return sign-in on another device opens the same account', async ({ page, openDevice }) => {
  const account = await signUpWithProvider(page, 'Google');
  const { referralCode } = await readData(`users/${account.id}`);

  const otherPage = await openDevice();
  await otherPage.goto('/profile');
  await continueWithProvider(otherPage, 'Google', account.email);

  await expect(getText(otherPage, referralCode)).toBeVisible();
});

test('cancelling keeps the form as it was, with no error', async ({ page }) => {
  await page.goto('/sign-in');
  await getField(page, 'Email').fill('ada@example.com');

  await continueWithProvider(page, 'Apple', 'cancelled');

  await expect(getButton(page, 'Continue with Apple')).toBeEnabled();
  await expect(getField(page, 'Email')).toHaveValue('ada@example.com');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an email that already has an account is refused, and the account is unchanged', async ({
  page,
}) => {
  const account = await createAccount();
  await page.goto('/sign-in');

  await continueWithProvider(page, 'Google', account.email);

  await expect(page.getByRole('alert')).toHaveText(
    'That email already has an account. Sign in the way you did the first time.',
  );
  const { providerData } = await server.auth.getUser(account.id);
  expect(providerData.map(({ providerId }) => providerId)).toEqual(['password']);
});

test('signing in again with the provider allows account deletion', async ({ page }) => {
  const account = await signUpWithProvider(page, 'Apple');
  await page.goto('/delete-account');
  await expect(page.getByRole('button', { name: /^Continue/ })).toHaveText(['Continue with Apple']);

  await continueWithProvider(page, 'Apple', account.email);
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect
    .poll(async () => (await server.auth.getUsers([{ uid: account.id }])).users)
    .toEqual([]);
});

test('signing in again as another person does not allow account deletion', async ({ page }) => {
  await signUpWithProvider(page, 'Google');
  await page.goto('/delete-account');

  await continueWithProvider(page, 'Google', createEmail());

  await expect(page.getByRole('alert')).toContainText('That is a different account.');
  await expect(getButton(page, 'Delete my account')).toBeHidden();
});
