import { createMoment, server } from '../support/testData';
import { getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';

/** More than one page. */
const NOTES = Array.from({ length: 20 }, (_, index) => `Moment ${index}`);

let momentIds;
let oldestMoment;

/** Enlarges the window until the list renders every row, and compares their notes. */
async function expectAllNotes(page, expectedNotes) {
  await page.setViewportSize({ width: 390, height: 4000 });
  await expect(page.getByRole('article').getByText(/^Moment /)).toHaveText(expectedNotes);
}

test.beforeEach(async ({ page, owner, fixation }) => {
  const now = Date.now();
  momentIds = [];
  for (const [index, note] of NOTES.entries())
    momentIds.push(await createMoment(fixation, { values: { note }, occurredAt: now - index }));

  await signIn(page, owner, `/fixations/${fixation.id}`);
  await getText(page, NOTES[0]).hover();
  oldestMoment = getText(page.getByRole('article'), NOTES.at(-1));
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(oldestMoment).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('scrolling loads older moments, in order', ({ page }) => expectAllNotes(page, NOTES));

test('a new moment leaves no gap between two pages', async ({ page, fixation }) => {
  await createMoment(fixation, { values: { note: 'Moment new' } });
  await expectAllNotes(page, ['Moment new', ...NOTES]);
});

test('a deleted moment leaves no overlap between two pages', async ({ page }) => {
  await server.firestore.doc(`moments/${momentIds[0]}`).delete();
  await expectAllNotes(page, NOTES.slice(1));
});

test('a new moment does not move a scrolled list', async ({ page, fixation }) => {
  await oldestMoment.hover();
  const { y: initialY } = await oldestMoment.boundingBox();

  await createMoment(fixation, { values: { note: 'Moment new' } });
  await expect(page.locator(`[data-index="${NOTES.length}"]`)).toBeAttached();

  await expect.poll(async () => (await oldestMoment.boundingBox()).y).toBe(initialY);
});

test('going back returns to the same position in the list', async ({ page }) => {
  await oldestMoment.click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await page.goBack();
  await expect(oldestMoment).toBeInViewport();
});
