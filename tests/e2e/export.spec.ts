import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { createLogType } from '@/lib/domain/logTypes';
import { getMediaPath } from '../../dev/media-server/mediaDirectory';
import { buildMomentDocument } from '../../dev/seed/builders';
import { seedPhoto } from '../../dev/seed/seedPhoto';
import { openArchive } from '../lib/export/archive';
import {
  createAccount,
  createFixation,
  createMember,
  createMoment,
  queryData,
  readData,
  server,
} from '../support/testData';
import { getButton, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

const OCCURRED_AT = Date.parse('2026-08-31T12:00:00Z');
const NOTE = '=1+1 <script>document.title = "ran"</script> 旅行';
const LOG_TYPES = [
  createLogType('photos', 'media', 'Photos'),
  createLogType('note', 'note', 'Note'),
  createLogType('low', 'number', 'Low', { unit: '°C' }),
];

async function seedRandomPhoto(ownerId, fixationId, parent) {
  const background = `#${randomUUID().slice(0, 6)}`;
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background } });
  return seedPhoto(server, { ownerId, fixationId, parent }, await image.jpeg().toBuffer());
}

/** A fixation named `../x`, whose directory is `x`, with one moment that has a photo. */
async function createJournal() {
  const owner = await createAccount();
  const fixation = await createFixation(owner, null, { name: '../x', logTypes: LOG_TYPES });
  const momentId = randomUUID();
  const photo = await seedRandomPhoto(owner.id, fixation.id, { kind: 'moment', id: momentId });
  const values = { photos: [photo], note: NOTE, low: -3.5 };
  const seed = { authorId: owner.id, values, tags: ['sea'], occurredAt: OCCURRED_AT };
  await server.firestore.doc(`moments/${momentId}`).create(buildMomentDocument(fixation, seed));
  return { owner, fixation, momentId, photo, exportPath: `/export?fixationId=${fixation.id}` };
}

async function addConversation({ fixation: { id: fixationId }, momentId }, userId) {
  const messageId = randomUUID();
  const image = await seedRandomPhoto(userId, fixationId, { kind: 'message', id: messageId });
  const post = { fixationId, authorId: userId, text: '<b>Cold</b>' };
  const documents = {
    [`reactions/${momentId}_${userId}`]: { fixationId, momentId, userId, emoji: '🔥' },
    [`comments/${randomUUID()}`]: { ...post, momentId, createdAt: new Date() },
    [`messages/${messageId}`]: { ...post, imageId: image.id, sentAt: new Date() },
  };
  for (const [documentPath, data] of Object.entries(documents))
    await server.firestore.doc(documentPath).create(data);
  return image;
}

/** The stored documents as JSON holds them, without the fields that are derived from others. */
async function readStoredDocuments(collectionName, fixationId) {
  const derivedFields = ['searchTerms', 'reactionCounts', 'commentCount'];
  const documents = await queryData(collectionName, 'fixationId', fixationId);
  const convertValue = (key, value) =>
    derivedFields.includes(key) ? undefined : (value?.toDate?.().toISOString() ?? value);
  return JSON.parse(JSON.stringify(documents, convertValue));
}

async function downloadExport(page) {
  await getButton(page, 'Start export').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save ZIP').click();
  return openArchive(await readFile(await (await download).path()));
}

async function extractArchive(archive, outputDirectory) {
  for (const entryPath of archive.paths) {
    const outputPath = path.join(outputDirectory, entryPath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, archive.readBytes(entryPath));
  }
}

function countTemporaryFiles(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return (await Array.fromAsync((await root.getDirectoryHandle('exports')).keys())).length;
  });
}

test("a viewer's export, read back, equals what is stored", async ({ page }) => {
  const journal = await createJournal();
  const { owner, fixation, photo } = journal;
  const viewer = await createMember(fixation, 'viewer');
  const chatImage = await addConversation(journal, viewer.id);
  const cover = await seedRandomPhoto(owner.id, fixation.id, { kind: 'cover', id: fixation.id });
  const logTypes = LOG_TYPES.map((logType) => ({ ...logType, removed: logType.id === 'low' }));
  await server.firestore.doc(`fixations/${fixation.id}`).update({ coverId: cover.id, logTypes });

  await signIn(page, viewer, journal.exportPath);
  const archive = await downloadExport(page);

  const exported = archive.readJson('x/journal.json');
  const [storedMoment] = await readStoredDocuments('moments', fixation.id);
  expect(exported.fixation).toMatchObject({ name: '../x', coverId: cover.id, logTypes });
  expect(exported.people.map(({ displayName }) => displayName)).toEqual(['Ada', 'Ben']);
  expect(exported.moments).toMatchObject([storedMoment]);
  expect(exported.moments[0].reactions).toEqual(
    await readStoredDocuments('reactions', fixation.id),
  );
  expect(exported.moments[0].comments).toEqual(await readStoredDocuments('comments', fixation.id));
  expect(exported.messages).toEqual(await readStoredDocuments('messages', fixation.id));
  expect(exported.media.map(({ id }) => id)).toEqual([cover.id, photo.id, chatImage.id]);
  for (const file of exported.media)
    expect(archive.readBytes(`x/${file.path}`)).toEqual(await readFile(getMediaPath(file.id)));
  expect(archive.readCsv('x/moments.csv')).toMatchObject([
    { Day: '2026-08-31', Author: 'Ada', Note: `'${NOTE}`, 'Low (°C, removed)': '-3.5' },
  ]);
});

test('the album opens from disk with its photo, and shows markup as text', async ({
  page,
}, testInfo) => {
  const { owner, exportPath } = await createJournal();
  await signIn(page, owner, exportPath);
  await extractArchive(await downloadExport(page), testInfo.outputDir);

  await page.goto(pathToFileURL(testInfo.outputPath('x/album.html')).href);

  await expect(page).toHaveTitle('../x');
  await expect(page.getByRole('article')).toContainText(NOTE);
  await page.getByAltText('Photo').scrollIntoViewIfNeeded();
  await expect(page.getByAltText('Photo')).toHaveJSProperty('naturalWidth', 64);
});

test("an account's export has the profile, tree, highlights and the user's fixations only", async ({
  page,
}) => {
  const { owner, fixation } = await createJournal();
  await createFixation(owner, 'trips', { name: 'Private' });
  const member = await createMember(fixation);
  await createMoment(await createFixation(member, 'trips'), { values: { note: 'My own' } });
  const avatar = await seedRandomPhoto(member.id, null, { kind: 'avatar', id: member.id });
  await server.firestore.doc(`users/${member.id}`).update({ avatarId: avatar.id });
  const stats = { logs: 3, fixations: 1, streak: 2, topTag: 'sea' };
  const highlight = { userId: member.id, month: '2020-01', photoIds: [], stats };
  await server.firestore.doc(`highlights/${member.id}_2020-01`).create(highlight);
  await signIn(page, member, '/export');
  await expect.poll(() => readData(`trees/${member.id}`)).toMatchObject({ totalLogs: 1 });

  const archive = await downloadExport(page);

  expect(archive.readJson('account.json')).toMatchObject({
    profile: { id: member.id, displayName: 'Ben', plan: 'free' },
    tree: { totalLogs: 1, stage: 'sprout' },
    highlights: [highlight],
  });
  const { fixations } = archive.readJson('manifest.json');
  expect(fixations.map(({ name }) => name).sort()).toEqual(['../x', 'Trips']);
  expect(archive.readJson('Trips/journal.json').moments).toMatchObject([
    { values: { note: 'My own' } },
  ]);
  expect(archive.readBytes('media/avatar.jpg')).toEqual(await readFile(getMediaPath(avatar.id)));
  expect(archive.readText('index.html')).toContain('href="x/album.html"');
});

test('a file that cannot be fetched is reported on screen and in the manifest', async ({
  page,
}) => {
  const { owner, photo, exportPath } = await createJournal();
  await rm(getMediaPath(photo.id));
  await signIn(page, owner, exportPath);

  const archive = await downloadExport(page);

  await expect(getText(page, "1 file couldn't be fetched")).toBeVisible();
  await expect(getText(page, 'Photo from August 31, 2026 in ../x')).toBeVisible();
  expect(archive.readJson('manifest.json').missingFiles).toMatchObject([
    { id: photo.id, reason: 'not-found' },
  ]);
});

test('cancelling aborts the download and leaves no temporary file', async ({ page }) => {
  const { owner, photo, exportPath } = await createJournal();
  await signIn(page, owner, exportPath);
  const isPhotoUrl = (url) => url.pathname.endsWith(photo.id);
  await page.route(isPhotoUrl, () => {});
  const photoRequest = page.waitForRequest((request) => isPhotoUrl(new URL(request.url())));
  await getButton(page, 'Start export').click();
  const stalledRequest = await photoRequest;
  await expect(page.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();
  expect(await countTemporaryFiles(page)).toBe(1);

  await getButton(page, 'Cancel export').click();

  await expect(getButton(page, 'Start export')).toBeVisible();
  await expect.poll(() => stalledRequest.failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect.poll(() => countTemporaryFiles(page)).toBe(0);
});

test('a full disk is reported and leaves no temporary file', async ({ page }) => {
  const { owner, exportPath } = await createJournal();
  await signIn(page, owner, exportPath);
  await page.evaluate(() => {
    FileSystemWritableFileStream.prototype.write = () =>
      Promise.reject(new DOMException('No space', 'QuotaExceededError'));
  });

  await getButton(page, 'Start export').click();

  await expect(page.getByRole('alert').filter({ hasText: 'no space left' })).toBeVisible();
  expect(await countTemporaryFiles(page)).toBe(0);
});
