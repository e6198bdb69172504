import { expect } from '@playwright/test';

// Screens lower in the stack stay in the DOM, hidden. These locators match visible elements only.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function submitSignIn(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens `path` signed out and signs in, after which the app resumes `path`. */
export async function signIn(page, account, path = '/') {
  await page.goto(path);
  await submitSignIn(page, account);
  await expect(getField(page, 'Email')).toBeHidden();
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

export async function submitSignUp(page, { displayName, email, password }) {
  await getField(page, 'Display name').fill(displayName);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}

export async function pickFiles(page, files, buttonName = 'Add photos or videos') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export function selectRating(page, label) {
  return page.getByRole('radio', { name: label, exact: true }).click();
}

/** Waits until an image inside `scope` has been downloaded from the media server and decoded. */
export async function expectStoredImage(scope) {
  const image = scope.locator('img[src*="/files/"]').first();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

export function confirmDialog(page, buttonName) {
  return getButton(page.getByRole('dialog'), buttonName).click();
}
