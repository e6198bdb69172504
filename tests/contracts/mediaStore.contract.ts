import { randomBytes, randomUUID } from 'node:crypto';
import { buildMomentDocument, createCaller } from '../../dev/seed/builders';
import { reserveMedia } from '../../functions/src/media/reserveMedia';
import { leaveFixation } from '../../functions/src/members/manageMembers';
import { buildFile, reserveFile } from '../functions/support/mediaFiles';
import {
  createAccount,
  createFixation,
  createMember,
  createMoment,
  readData,
  server,
} from '../support/testData';

const CONTENT = randomBytes(20_000);
const NO_ACCESS = { name: 'AppError', code: 'no-access' };

/**
 * What every MediaStore must do. The adapter supplies:
 * - `createStore(account)`: the app's store for `{ email, password }`, or signed out for null
 * - `createSource(buffer)`: the `FileSource` of those bytes
 * - `serverStore`: the store that the functions receive
 */
export function describeMediaStoreContract(adapterName, adapter) {
  const { createStore, createSource, serverStore } = adapter;

  describe(`${adapterName} as a MediaStore`, () => {
    let uploader, member, stranger;
    let uploaderStore, memberStore, strangerStore;
    let fixation;
    let fileId;

    function uploadContent(store, id, content = CONTENT, onProgress = () => undefined) {
      const source = createSource(content);
      return store.upload(
        { id, contentType: 'image/jpeg', bytes: content.length, source },
        onProgress,
      );
    }

    async function expectContent(store, id) {
      const response = await fetch(await store.getUrl(id));
      expect(response.headers.get('Content-Type')).toBe('image/jpeg');
      expect(CONTENT.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    }

    const expectNotStored = (id) =>
      expect(uploaderStore.getUrl(id)).rejects.toMatchObject(NO_ACCESS);

    async function attachToMoment(id) {
      const { parent } = await readData(`media/${id}`);
      const moment = buildMomentDocument(fixation, { authorId: uploader.id, values: {} });
      await server.firestore.doc(`moments/${parent.id}`).create({ ...moment, mediaIds: [id] });
    }

    async function uploadAvatar() {
      const file = buildFile({ bytes: CONTENT.length });
      const parent = { kind: 'avatar', id: uploader.id };
      await reserveMedia(server, createCaller(uploader.id), {
        fixationId: null,
        parent,
        files: [file],
      });
      await uploadContent(uploaderStore, file.id);
      await server.firestore.doc(`users/${uploader.id}`).update({ avatarId: file.id });
      return file.id;
    }

    beforeAll(async () => {
      uploader = await createAccount();
      fixation = await createFixation(uploader);
      member = await createMember(fixation, 'viewer');
      stranger = await createAccount();
      [uploaderStore, memberStore, strangerStore] = await Promise.all(
        [uploader, member, stranger].map((account) => createStore(account)),
      );
    });

    beforeEach(async () => {
      fileId = await reserveFile(server, uploader, fixation, { bytes: CONTENT.length });
    });

    describe('upload', () => {
      test('reports progress that rises to 1', async () => {
        const fractions = [0];
        await uploadContent(uploaderStore, fileId, CONTENT, (fraction) => fractions.push(fraction));
        expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
        expect(fractions.at(-1)).toBe(1);
      });

      test('can be repeated, and never replaces a stored file', async () => {
        await uploadContent(uploaderStore, fileId);
        await uploadContent(uploaderStore, fileId, randomBytes(CONTENT.length));
        await expectContent(uploaderStore, fileId);
      });

      test('refuses an id without a reservation', async () => {
        const id = randomUUID();
        await expect(uploadContent(uploaderStore, id)).rejects.toMatchObject(NO_ACCESS);
        await reserveFile(server, uploader, fixation, { id, bytes: CONTENT.length });
        await expectNotStored(id);
      });

      test("refuses another user's reservation", async () => {
        await expect(uploadContent(memberStore, fileId)).rejects.toMatchObject(NO_ACCESS);
        await expectNotStored(fileId);
      });

      test('refuses a signed-out caller', async () => {
        const upload = uploadContent(await createStore(null), fileId);
        await expect(upload).rejects.toMatchObject({ name: 'AppError', code: 'signed-out' });
        await expectNotStored(fileId);
      });

      test.each([1, -1])(
        'refuses a size that differs from the reservation by %d',
        async (delta) => {
          const upload = uploadContent(uploaderStore, fileId, randomBytes(CONTENT.length + delta));
          await expect(upload).rejects.toMatchObject({ name: 'AppError', code: 'invalid-input' });
          await expectNotStored(fileId);
        },
      );

      test('refuses an uploader who has left since the reservation', async () => {
        const editor = await createMember(fixation);
        const id = await reserveFile(server, editor, fixation, { bytes: CONTENT.length });
        await leaveFixation(server, createCaller(editor.id), { fixationId: fixation.id });

        await expect(uploadContent(await createStore(editor), id)).rejects.toMatchObject(NO_ACCESS);
        await expectNotStored(id);
      });
    });

    test('getUrl refuses a member a file whose moment is not saved yet', async () => {
      await uploadContent(uploaderStore, fileId);
      await expect(memberStore.getUrl(fileId)).rejects.toMatchObject(NO_ACCESS);
    });

    describe('getUrl', () => {
      beforeEach(async () => {
        await uploadContent(uploaderStore, fileId);
        await attachToMoment(fileId);
      });

      test('gives a member a URL that needs no headers', () => expectContent(memberStore, fileId));

      test('gives a URL that serves ranges', async () => {
        const url = await memberStore.getUrl(fileId);
        const response = await fetch(url, { headers: { Range: 'bytes=100-199' } });
        expect(response.status).toBe(206);
        expect(Buffer.from(await response.arrayBuffer())).toEqual(CONTENT.subarray(100, 200));
      });

      test('refuses a stranger, even one whose moment, cover and avatar name the id', async () => {
        const ownFixation = await createFixation(stranger);
        const momentId = await createMoment(ownFixation);
        await server.firestore.doc(`moments/${momentId}`).update({ mediaIds: [fileId] });
        await server.firestore.doc(`fixations/${ownFixation.id}`).update({ coverId: fileId });
        await server.firestore.doc(`users/${stranger.id}`).update({ avatarId: fileId });

        await expect(strangerStore.getUrl(fileId)).rejects.toMatchObject(NO_ACCESS);
      });

      test('refuses a former member', async () => {
        const editor = await createMember(fixation);
        await leaveFixation(server, createCaller(editor.id), { fixationId: fixation.id });
        await expect((await createStore(editor)).getUrl(fileId)).rejects.toMatchObject(NO_ACCESS);
      });

      test('shows an avatar only to those who share a fixation with its user', async () => {
        const avatarId = await uploadAvatar();
        await expectContent(memberStore, avatarId);
        await expect(strangerStore.getUrl(avatarId)).rejects.toMatchObject(NO_ACCESS);
      });
    });

    describe('remove', () => {
      const readUsedBytes = async () => (await readData(`users/${uploader.id}`)).storageUsedBytes;

      beforeEach(() => uploadContent(uploaderStore, fileId));

      test('deletes an unattached file and returns its bytes once', async () => {
        const usedBytes = await readUsedBytes();
        await uploaderStore.remove(fileId);
        await uploaderStore.remove(fileId);
        await expectNotStored(fileId);
        expect(await readUsedBytes()).toBe(usedBytes - CONTENT.length);
      });

      test('keeps an attached file', async () => {
        const avatarId = await uploadAvatar();
        await uploaderStore.remove(avatarId);
        await expectContent(uploaderStore, avatarId);
      });

      test("keeps another user's file", async () => {
        await memberStore.remove(fileId);
        await expectContent(uploaderStore, fileId);
      });

      test('on the server ends URLs that were already issued, and can be repeated', async () => {
        const url = await uploaderStore.getUrl(fileId);
        await serverStore.remove(fileId);
        await serverStore.remove(fileId);
        expect((await fetch(url)).ok).toBe(false);
      });
    });
  });
}
