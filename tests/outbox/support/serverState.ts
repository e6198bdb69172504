import { existsSync } from 'node:fs';
import { listFileIds } from '@/lib/domain/documentIds';
import { sumNumbers } from '@/lib/domain/numbers';
import { getMediaPath } from '../../../dev/media-server/mediaDirectory';
import { BYTES_PER_PHOTO } from '../../lib/outbox/support/drafts';
import { queryData, readData } from '../../support/testData';
import { waitUntilPassing } from '../../support/waitUntilPassing';

const TRIGGER_TIMEOUT_MS = 45_000;

/** Triggers run after a write returns, so this polls until `readValue` resolves to `expected`. */
function waitUntilEqual(readValue, expected) {
  return waitUntilPassing(
    async () => expect(await readValue()).toEqual(expected),
    TRIGGER_TIMEOUT_MS,
  );
}

export function listMoments(fixation) {
  return queryData('moments', 'fixationId', fixation.id);
}

/** The account is charged for the files of `mediaIds`, and for no other. */
async function expectReservations(account, mediaIds) {
  const fileIds = mediaIds.flatMap(listFileIds);
  await waitUntilEqual(
    async () => {
      const reservations = await queryData('media', 'ownerId', account.id);
      return Object.fromEntries(reservations.map(({ id, status }) => [id, status]));
    },
    Object.fromEntries(fileIds.map((id) => [id, 'ready'])),
  );
  const { storageUsedBytes } = await readData(`users/${account.id}`);
  expect(storageUsedBytes).toBe(mediaIds.length * BYTES_PER_PHOTO);
}

function isFileStored(fileId) {
  return existsSync(getMediaPath(fileId));
}

export function expectTotalLogs(account, totalLogs) {
  return waitUntilEqual(async () => (await readData(`trees/${account.id}`)).totalLogs, totalLogs);
}

export function expectSummaryCount(fixation, momentCount) {
  return waitUntilEqual(async () => {
    const summaries = await queryData('fixationSummaries', 'fixationId', fixation.id);
    return sumNumbers(summaries.flatMap(({ dayCounts }) => Object.values(dayCounts)));
  }, momentCount);
}

/** The device is empty, and of the files that it ever held the server has only those of `mediaIds`. */
export async function expectNoOrphanFiles(device, mediaIds) {
  await expectReservations(device.account, mediaIds);
  expect([...device.disk.savedFileIds].filter(isFileStored).sort()).toEqual(
    mediaIds.flatMap(listFileIds).sort(),
  );
  expect([...device.disk.records.keys(), ...device.disk.files.keys()]).toEqual([]);
}

/** The fixation holds one moment, which every counter counts once. */
export async function expectSingleMoment({ device, fixation }, note, mediaRefs = []) {
  const mediaIds = mediaRefs.map(({ id }) => id);
  expect(await listMoments(fixation)).toMatchObject([
    { authorId: device.account.id, values: { note }, mediaIds },
  ]);
  await expectTotalLogs(device.account, 1);
  await expectSummaryCount(fixation, 1);
  await expectNoOrphanFiles(device, mediaIds);
}
