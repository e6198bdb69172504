import { createMemoryDisk } from './support/memoryDisk';
import { openOutbox } from './support/openOutbox';

// Devices hold records like these. Never change them: a new format adds its own literal.
const VERSION_1_DRAFT = `{
  "formatVersion": 1, "id": "moment-1", "userId": "user-1", "fixationId": "fixation-1",
  "logTypes": [
    { "id": "photos", "kind": "media", "label": "Photos", "config": {}, "order": 0, "removed": false },
    { "id": "note", "kind": "note", "label": "Note", "config": {}, "order": 1, "removed": false }
  ],
  "form": {
    "savedValues": { "note": "Ferry at dawn" }, "inputs": { "note": "Ferry at dawn, in fog" },
    "tags": ["sea"], "tagText": "isl", "occurrence": null, "suggestedOccurrence": null
  },
  "submission": {
    "revision": "revision-3", "savedAt": 1788226200000, "blockedBy": null,
    "content": {
      "occurredAt": 1788226200000, "day": "2026-08-31", "timeZone": "America/New_York",
      "tags": ["sea"],
      "values": {
        "note": "Ferry at dawn",
        "photos": [{
          "id": "file-1", "thumbnailId": "file-1-thumb", "kind": "photo",
          "width": 2560, "height": 1920, "durationSec": null, "placeholder": null
        }]
      }
    }
  },
  "baseRevision": "revision-1", "supersededRevisions": ["revision-2"],
  "files": [{
    "id": "file-1", "kind": "photo", "contentType": "image/jpeg", "bytes": 812345,
    "width": 2560, "height": 1920, "durationSec": null
  }],
  "reservedFileIds": ["file-1"], "sentFileIds": [], "updatedAt": 1788226260000
}`;

const VERSION_1_POST = `{
  "formatVersion": 1, "id": "post-1", "authorId": "user-1", "fixationId": "fixation-1",
  "momentId": null, "text": "We are at the pier", "imageId": "file-2",
  "files": [{
    "id": "file-2", "kind": "photo", "contentType": "image/jpeg", "bytes": 40960,
    "width": 800, "height": 600, "durationSec": null
  }],
  "createdAt": 1788226200000
}`;

const DRAFT_KEY = 'draft:user-1:moment-1';
const UNREADABLE_KEY = 'draft:user-1:moment-2';

let disk;
beforeEach(() => {
  disk = createMemoryDisk();
  disk.records.set(DRAFT_KEY, VERSION_1_DRAFT);
});

test('a version 1 draft opens with every field', async () => {
  const outbox = await openOutbox(disk);
  expect(outbox.drafts.getState().items).toEqual([JSON.parse(VERSION_1_DRAFT)]);
});

test('a version 1 pending post opens with every field', async () => {
  disk.records.set('post:user-1:post-1', VERSION_1_POST);
  const outbox = await openOutbox(disk);
  expect(outbox.posts.getState().items).toEqual([JSON.parse(VERSION_1_POST)]);
});

test("another account's outbox does not load the draft", async () => {
  const outbox = await openOutbox(disk, { userId: 'user-2' });
  expect(outbox.drafts.getState()).toMatchObject({ items: [], unreadableKeys: [] });
});

test.each([
  ['truncated JSON', VERSION_1_DRAFT.slice(0, 100)],
  ['a newer format', VERSION_1_DRAFT.replace('"formatVersion": 1', '"formatVersion": 2')],
])('a draft with %s is reported and kept, and the others load', async (_name, json) => {
  disk.records.set(UNREADABLE_KEY, json);
  const outbox = await openOutbox(disk);

  expect(outbox.drafts.getState()).toMatchObject({
    items: [{ id: 'moment-1' }],
    unreadableKeys: [UNREADABLE_KEY],
  });
  expect(disk.records.get(UNREADABLE_KEY)).toBe(json);
});

test('an unreadable draft that another tab removes is no longer reported', async () => {
  disk.records.set(UNREADABLE_KEY, '{');
  const outbox = await openOutbox(disk);

  disk.records.delete(UNREADABLE_KEY);
  await outbox.reloadKey(UNREADABLE_KEY);

  expect(outbox.drafts.getState().unreadableKeys).toEqual([]);
});

test('discarding unreadable drafts keeps the readable ones', async () => {
  disk.records.set(UNREADABLE_KEY, '{');
  const outbox = await openOutbox(disk);

  await outbox.discardUnreadableDrafts();

  expect([...disk.records.keys()]).toEqual([DRAFT_KEY]);
});
