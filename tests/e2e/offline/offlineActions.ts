import { PORTS } from '../../../dev/addresses';
import { createAccount, createFixation, createMoment, queryData } from '../../support/testData';
import { getButton, getField, getText, pickFiles, signIn } from '../support/actions';
import { expect } from '../support/fixtures';

const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.media];

export function isBackendUrl(url) {
  return BACKEND_PORTS.includes(Number(url.port));
}

export function getLink(page, text) {
  return page.getByRole('link').filter({ hasText: text });
}

export async function openFixation(page, fixation) {
  await getLink(page, fixation.name).click();
  await expect(page.getByRole('tabpanel', { name: 'Moments' })).toBeVisible();
}

/** Signs a new account in and opens its fixation from Home. With `note`, it holds that moment. */
export async function openJournal(page, { note, homeUrl = '/' } = {}) {
  const account = await createAccount();
  const fixation = await createFixation(account);
  const momentId = note && (await createMoment(fixation, { values: { note } }));
  await signIn(page, account, homeUrl);
  await openFixation(page, fixation);
  if (note) await expect(getText(page, note)).toBeVisible();
  return { account, fixation, momentId };
}

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(getText(page, 'No connection')).toBeVisible();
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  await expect(getText(page, 'No connection')).toBeHidden();
}

export function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

export function getAttachedPhoto(page) {
  return page.getByRole('img', { name: 'Attached photo 1' });
}

/** Starts on the fixation's screen. */
export async function logMoment(page, note, photo) {
  await getButton(page, '+ Log').click();
  await getField(page, 'Note').fill(note);
  if (photo) {
    await pickFiles(page, photo);
    await expect(getAttachedPhoto(page)).toBeVisible();
  }
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Starts on the screen of a moment or a draft. */
export async function editNote(page, note) {
  await getButton(page, 'Edit').click();
  await getField(page, 'Note').fill(note);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Starts on the fixation's screen, and goes through Home and the unsent screen. */
export async function openUnsentDraft(page, note) {
  await getButton(page, 'Back').click();
  await getButton(page, 'View unsent moments').click();
  await getLink(page, note).click();
}

export async function expectStoredNotes(fixation, expectedNotes) {
  await expect
    .poll(async () => {
      const moments = await queryData('moments', 'fixationId', fixation.id);
      return moments.map(({ values }) => values.note).sort();
    })
    .toEqual([...expectedNotes].sort());
}

export async function expectLocalImage(scope) {
  // A placeholder has at most 32 pixels.
  await expect
    .poll(() =>
      scope
        .locator('img[src^="blob:"]')
        .evaluateAll((images) => Math.max(...images.map((image) => image.naturalWidth))),
    )
    .toBeGreaterThan(32);
}

export async function expectNoStoredDrafts(page) {
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('draft:'))),
    )
    .toEqual([]);
}

/** The values in the one object store of the IndexedDB database `databaseName`, as JSON. */
export function readDatabase(page, databaseName) {
  return page.evaluate(async (name) => {
    const awaitRequest = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await awaitRequest(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    return JSON.stringify(
      await awaitRequest(database.transaction(storeName).objectStore(storeName).getAll()),
    );
  }, databaseName);
}
