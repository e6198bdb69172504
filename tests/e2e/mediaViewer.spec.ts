import { readFileSync } from 'node:fs';
import { getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createPhotoMoment, readStoredFile } from './support/storedData';

const VIEWPORT_WIDTH = 390;
const ZOOMED_WIDTH = 2.5 * VIEWPORT_WIDTH;

let photos;
let viewer;

function measurePhoto(name = 'Photo 2') {
  return viewer.getByRole('img', { name }).boundingBox();
}

async function zoomIn() {
  await viewer.dblclick();
  await expect.poll(measurePhoto).toMatchObject({ width: ZOOMED_WIDTH });
}

/** Longer than one page, so that the result does not depend on the velocity at release. */
async function dragLeft(page) {
  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(-150, 300, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ page, owner, fixation }) => {
  const moment = await createPhotoMoment(fixation, { photoCount: 3 });
  photos = moment.photos;
  await signIn(page, owner, `/moments/${moment.id}`);
  await getButton(page, 'Next').click();
  await getButton(page, 'View photo 2 full screen').click();
  viewer = page.getByRole('dialog');
  await expect(viewer.locator(`img[src*="${photos[1].id}?"]`)).toBeInViewport();
});

test('the viewer downloads the photo that the carousel was showing', async ({ page }) => {
  const download = page.waitForEvent('download');
  await getButton(page, 'Save or share this photo').click();
  expect(readFileSync(await (await download).path())).toEqual(await readStoredFile(photos[1].id));
});

test('a drag shows the next photo', async ({ page }) => {
  await dragLeft(page);
  await expect(getText(viewer, '3 / 3')).toBeVisible();
});

test('a drag pans a zoomed photo', async ({ page }) => {
  await zoomIn();
  const { x: initialX } = await measurePhoto();
  await dragLeft(page);

  await expect.poll(async () => (await measurePhoto()).x).toBeLessThan(initialX - 100);
  await expect(getText(viewer, '2 / 3')).toBeVisible();
});

test('a pinch zooms the photo', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offset) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-offset, offset].map((x, id) => ({ id, x: VIEWPORT_WIDTH / 2 + x, y: 300 })),
    });

  await dispatchTouches('touchStart', 20);
  for (let offset = 30; offset <= 150; offset += 10) await dispatchTouches('touchMove', offset);

  await expect.poll(async () => (await measurePhoto()).width).toBeGreaterThan(2 * VIEWPORT_WIDTH);
});

test('the next photo opens without the zoom', async () => {
  await zoomIn();
  await getButton(viewer, 'Next').click();
  await expect.poll(() => measurePhoto('Photo 3')).toMatchObject({ width: VIEWPORT_WIDTH });
});
