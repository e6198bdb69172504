import path from 'node:path';
import { writeFile, truncate } from 'node:fs/promises';
import sharp from 'sharp';
import {
  CAMERA_MODEL,
  createEmptyFile,
  createFourMinuteVideo,
  createHeicPhoto,
  createPhoto,
  createTextFileNamedJpg,
  createTransparentPng,
  createTruncatedJpeg,
  createVideo,
  isPatternUpright,
  VIDEO_LOCATION,
} from '../fixtures';
import { getButton, getField, getText, pickFiles, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { readStoredFile, waitForStoredMoment } from './support/storedData';

test.beforeEach(({ page, owner, fixation }) =>
  signIn(page, owner, `/fixations/${fixation.id}/log`),
);

/** Saves the moment, and resolves to the stored bytes of each of its photos and videos. */
async function saveAndReadFiles(page, fixation) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('article')).toBeVisible({ timeout: 90_000 });
  return Promise.all((await waitForStoredMoment(fixation)).mediaIds.map(readStoredFile));
}

test('a photo is stored upright in each of the eight EXIF orientations', async ({
  page,
  fixation,
}) => {
  await pickFiles(
    page,
    await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => createPhoto({ orientation }))),
  );
  const files = await saveAndReadFiles(page, fixation);
  expect(await Promise.all(files.map(isPatternUpright))).toEqual(Array(8).fill(true));
});

test('a large photo is reduced to 2560 px and a small one keeps its size', async ({
  page,
  fixation,
}) => {
  await pickFiles(page, [
    await createPhoto({ width: 4000, height: 3000 }),
    await createPhoto({ width: 400, height: 300 }),
  ]);
  const files = await saveAndReadFiles(page, fixation);
  expect(await Promise.all(files.map((file) => sharp(file).metadata()))).toMatchObject([
    { width: 2560, height: 1920 },
    { width: 400, height: 300 },
  ]);
});

test('stored photos and videos hold no location or camera tags', async ({ page, fixation }) => {
  await pickFiles(page, [await createPhoto({ hasLocation: true }), createVideo()]);
  const [photo, video] = await saveAndReadFiles(page, fixation);
  expect((await sharp(photo).metadata()).exif).toBeUndefined();
  expect(photo.includes(CAMERA_MODEL)).toBe(false);
  expect(video.includes(VIDEO_LOCATION)).toBe(false);
});

test('the transparent area of a PNG is stored as white', async ({ page, fixation }) => {
  await pickFiles(page, await createTransparentPng());
  const [file] = await saveAndReadFiles(page, fixation);
  expect([...(await sharp(file).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('a HEIC photo is stored as a JPEG', async ({ page, fixation }) => {
  await pickFiles(page, createHeicPhoto());
  const [file] = await saveAndReadFiles(page, fixation);
  expect((await sharp(file).metadata()).format).toBe('jpeg');
});

test("a photo's capture time is offered as the moment's date", async ({ page, fixation }) => {
  await pickFiles(
    page,
    await createPhoto({
      captureTime: { localDateTime: '2022-08-14T01:12:00', utcOffset: '+03:00' },
    }),
  );
  await getButton(page, /^Use the photo's date/).click();
  await getButton(page, 'Save').click();
  const { day, occurredAt } = await waitForStoredMoment(fixation);
  expect([day, occurredAt.toDate().toISOString()]).toEqual([
    '2022-08-14',
    '2022-08-13T22:12:00.000Z',
  ]);
});

test('a stored video plays', async ({ page, fixation }) => {
  await pickFiles(page, createVideo());
  await saveAndReadFiles(page, fixation);
  await page.getByRole('article').getByRole('link').click();
  await getButton(page, 'Play video 1').click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a video that only a queued draft holds can be saved', async ({ page }) => {
  await pickFiles(page, createVideo());
  await page.route(/\/files\//, (route) => route.abort());
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await page.getByRole('article').getByRole('link').click();
  await getButton(page, 'Play video 1').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Save or share this video').click();
  expect((await download).suggestedFilename()).toBe('heartwood-video.mp4');
});

test('each unreadable file gets its own message, and the rest of the draft is kept', async ({
  page,
  fixation,
}) => {
  await getField(page, 'Note').fill('Kept');
  await pickFiles(page, [
    createEmptyFile(),
    createTextFileNamedJpg(),
    await createTruncatedJpeg(),
    createFourMinuteVideo(),
    await createPhoto(),
  ]);
  await expect(page.getByRole('alert')).toHaveText(
    "empty.jpg: That file is empty. notes.jpg: That file isn't a photo or video that Heartwood can read. cut-off.jpg: That photo is cut off or damaged. four-minutes.mp4: A video can be up to 3 minutes long.",
  );
  await getButton(page, 'Save').click();
  expect((await waitForStoredMoment(fixation)).values).toMatchObject({
    note: 'Kept',
    photos: [{ kind: 'photo' }],
  });
});

test('a photo over 100 MB and a video over 1 GB are refused', async ({ page }, testInfo) => {
  async function createSparseFile({ name, buffer }, bytes) {
    const filePath = testInfo.outputPath(name);
    await writeFile(filePath, buffer);
    await truncate(filePath, bytes);
    return filePath;
  }
  await pickFiles(page, [
    await createSparseFile(await createPhoto(), 100_000_001),
    await createSparseFile(createVideo(), 1_000_000_001),
  ]);
  await expect(page.getByRole('alert')).toHaveText(/up to 100 MB\.\s.*up to 1 GB/);
});

test('the 31st photo is refused and 30 are kept', async ({ page }) => {
  await pickFiles(page, Array(31).fill(await createPhoto({ width: 40, height: 30 })));
  await expect(getText(page, 'A moment can hold 30 photos and videos.')).toBeVisible();
  await expect(getButton(page, /^Remove photo/)).toHaveCount(30);
});

for (const eventType of ['drop', 'paste']) {
  test(`a photo is attached by a ${eventType}`, async ({ page }) => {
    await expect(getField(page, 'Note')).toBeVisible();
    await page.evaluate(
      ([type, bytes]) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([new Uint8Array(bytes)], 'photo.jpg'));
        const options = {
          bubbles: true,
          cancelable: true,
          dataTransfer,
          clipboardData: dataTransfer,
        };
        document.body.dispatchEvent(
          type === 'drop' ? new DragEvent(type, options) : new ClipboardEvent(type, options),
        );
      },
      [eventType, [...(await createPhoto()).buffer]],
    );
    await expect(page.getByRole('img', { name: 'Attached photo 1' })).toBeVisible();
  });
}

test.describe('public camera samples', () => {
  test.skip(!process.env.PHOTO_SAMPLES, 'PHOTO_SAMPLES does not name a directory of samples');
  const getSamplePath = (fileName) => path.join(process.env.PHOTO_SAMPLES, fileName);

  /** The mean difference of two images' grey levels, from 0 to 255. */
  async function measureDifference(...images) {
    const [first, second] = await Promise.all(
      images.map((image) =>
        sharp(image).autoOrient().resize(32, 32, { fit: 'fill' }).greyscale().raw().toBuffer(),
      ),
    );
    return (
      first.reduce((sum, level, index) => sum + Math.abs(level - second[index]), 0) / first.length
    );
  }

  test('each orientation sample is stored upright at its own size', async ({ page, fixation }) => {
    const paths = [
      ...[1, 2, 3, 4, 5, 6, 7, 8].map((index) => `Landscape_${index}.jpg`),
      'Portrait_6.jpg',
    ].map(getSamplePath);
    await pickFiles(page, paths);
    const files = await saveAndReadFiles(page, fixation);
    for (const [index, samplePath] of paths.entries()) {
      expect(await sharp(files[index]).metadata()).toMatchObject(
        index < 8 ? { width: 1800, height: 1200 } : { width: 1200, height: 1800 },
      );
      expect(await measureDifference(files[index], samplePath)).toBeLessThan(4);
    }
  });

  test("a phone's JPEG offers its capture time and is stored without tags", async ({
    page,
    fixation,
  }) => {
    await pickFiles(page, getSamplePath('HMD_Nokia_8.3_5G.jpg'));
    await expect(getButton(page, /Aug 14, 2022, 2:12\sPM/)).toBeVisible();
    const [file] = await saveAndReadFiles(page, fixation);
    const { width, height, exif } = await sharp(file).metadata();
    expect({ width, height, exif }).toEqual({ width: 2560, height: 1098, exif: undefined });
  });

  test("an iPhone's HEIC is stored as a portrait JPEG", async ({ page, fixation }) => {
    await pickFiles(page, getSamplePath('iphone_13_pro_max.HEIC'));
    const [file] = await saveAndReadFiles(page, fixation);
    expect(await sharp(file).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1920,
      height: 2560,
    });
  });
});
