import sharp from 'sharp';
import { addMonths } from '@/lib/domain/days';
import { getFunctionsUrl } from '../../dev/addresses';
import { readData, server } from '../support/testData';
import { confirmDialog, getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/ownerFixtures';
import { createPhotoMoment } from './support/storedData';

const currentMonth = new Date().toISOString().slice(0, 7);
const lastMonth = addMonths(currentMonth, -1);

test.beforeEach(async ({ page, request, owner, fixation }) => {
  await createPhotoMoment(fixation, {
    occurredAt: Date.parse(`${lastMonth}-15T12:00Z`),
    tags: ['picnic'],
  });
  // The state of an account that already existed last month, once the 1st has passed.
  await server.firestore
    .doc(`users/${owner.id}`)
    .update({ nextHighlightAt: new Date(`${currentMonth}-01T00:00Z`) });
  await request.post(`${getFunctionsUrl()}/devScheduler`, { failOnStatusCode: true });

  await signIn(page, owner, '/highlights');
  await page.getByRole('link', { name: /1 moment, 1 fixation, 1-day streak, #picnic/ }).click();
});

test("Share opens the share sheet with last month's card", async ({ page }) => {
  await page.evaluate(() => {
    navigator.share = async ({ files }) => {
      window.sharedFiles = files.map(({ name, type }) => ({ name, type }));
    };
  });
  await getButton(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => window.sharedFiles))
    .toEqual([{ name: `heartwood-${lastMonth}.png`, type: 'image/png' }]);
});

test('without a share sheet, Share downloads a 1080 × 1350 image of the card', async ({ page }) => {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const { data, info } = await sharp(await (await download).path())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  function countPixels(color) {
    let count = 0;
    for (let offset = 0; offset < data.length; offset += 3) {
      if (color.every((level, channel) => Math.abs(level - data[offset + channel]) < 12))
        count += 1;
    }
    return count;
  }
  const [photoRed, photoBlue, figureGold, gradientViolet] = [
    [208, 48, 48],
    [48, 48, 208],
    [245, 217, 124],
    [67, 32, 107],
  ];
  expect(info).toMatchObject({ width: 1080, height: 1350 });
  expect(countPixels(photoRed)).toBeGreaterThan(100_000);
  expect(countPixels(photoBlue)).toBeGreaterThan(100_000);
  expect(countPixels(gradientViolet)).toBeGreaterThan(10_000);
  expect(countPixels(figureGold)).toBeGreaterThan(1_000);
});

test('Delete removes the card', async ({ page, owner }) => {
  await getButton(page, 'Delete').click();
  await confirmDialog(page, 'Delete');
  await expect(getText(page, 'Your next card comes on the 1st')).toBeVisible();
  expect(await readData(`highlights/${owner.id}_${lastMonth}`)).toBeUndefined();
});
