import { randomUUID } from 'node:crypto';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { fetchDocument } from '@/lib/data/documents';
import { callOperation } from '@/lib/data/operations';
import { getErrorCode } from '@/lib/domain/errors';
import { parseDocuments } from '@/lib/schemas/collections';
import { CONTENDED_MOMENT_COUNT, DRAFT_COMMANDS } from './draftCommands';
import { expectMomentsToMatch } from './invariants';

async function fetchMoments({ client }, fixation) {
  const momentsQuery = query(
    collection(client.firestore, 'moments'),
    where('fixationId', '==', fixation.id),
  );
  return parseDocuments('moments', (await getDocsFromServer(momentsQuery)).docs);
}

async function expectNoAccess(request) {
  expect(await request.then(() => 'allowed', getErrorCode)).toBe('no-access');
}

function isOnlineMember({ role, isOffline }) {
  return role !== null && !isOffline;
}

function listManageableGuests({ model, user }) {
  if (user.role !== 'owner' || user.isOffline) return [];
  return model.users.filter(({ role }) => role === 'editor' || role === 'viewer');
}

/**
 * A command applies one action to both the model and the real system. It is enabled while
 * `listSubjects` returns something to act on, and is chosen in proportion to `weight`.
 */
export const COMMANDS = [
  ...DRAFT_COMMANDS,
  {
    name: 'read as a member',
    weight: 4,
    listSubjects: ({ user, fixation }) => (isOnlineMember(user) ? [fixation] : []),
    run: async ({ model, device, cache, pickRandom }, fixation) => {
      const moments = await fetchMoments(device, fixation);
      expectMomentsToMatch(model, moments);
      cache.moments = model
        .listMoments()
        .map(({ id }) => moments.find((moment) => moment.id === id));
      const mediaId = pickRandom(cache.moments.flatMap(({ mediaIds }) => mediaIds));
      if (mediaId)
        await expect(device.client.mediaStore.getUrl(mediaId)).resolves.toContain(mediaId);
    },
  },
  {
    name: 'read as a non-member',
    weight: 8,
    listSubjects: ({ model, user }) =>
      user.role === null && !user.isOffline
        ? model.listMoments(({ authorId }) => authorId !== user.id)
        : [],
    run: async ({ device, fixation }, { id, mediaIds }) => {
      await expectNoAccess(fetchMoments(device, fixation));
      await expectNoAccess(fetchDocument('moments', id, device.client));
      for (const mediaId of mediaIds)
        await expectNoAccess(device.client.mediaStore.getUrl(mediaId));
    },
  },
  {
    name: 'delete a moment',
    weight: 2,
    listSubjects: ({ model, user }) =>
      isOnlineMember(user)
        ? model
            .listMoments(({ authorId }) => authorId === user.id || user.role === 'owner')
            .slice(-CONTENDED_MOMENT_COUNT)
        : [],
    run: async ({ model, device }, { id }) => {
      model.deleteMoment(id);
      await callOperation('deleteContent', { collection: 'moments', id }, device.client);
    },
  },
  {
    name: 'go offline',
    weight: 1,
    listSubjects: ({ user }) => (user.isOffline ? [] : [user]),
    run: async ({ device }, user) => {
      user.isOffline = true;
      device.isOffline = true;
    },
  },
  {
    name: 'reconnect',
    weight: 7,
    listSubjects: ({ user }) => (user.isOffline ? [user] : []),
    run: async ({ device }, user) => {
      user.isOffline = false;
      await device.recoverAndFlush();
    },
  },
  {
    name: 'restart',
    weight: 2,
    listSubjects: ({ device }) => [device],
    run: (_context, device) => device.restartApp(),
  },
  {
    name: 'accept an invite',
    weight: 12,
    listSubjects: ({ user }) =>
      user.role === null && !user.isOffline ? ['editor', 'editor', 'viewer'] : [],
    run: async ({ user, device, ownerDevice, fixation }, role) => {
      user.role = role;
      const input = { fixationId: fixation.id, requestId: randomUUID(), role };
      const invite = await callOperation('createInvite', input, ownerDevice.client);
      expect(await callOperation('acceptInvite', invite, device.client)).toMatchObject({
        outcome: 'joined',
      });
    },
  },
  {
    name: 'demote or promote a member',
    weight: 3,
    listSubjects: listManageableGuests,
    run: async ({ device, fixation }, guest) => {
      guest.role = guest.role === 'editor' ? 'viewer' : 'editor';
      const input = { fixationId: fixation.id, userId: guest.id, role: guest.role };
      await callOperation('changeRole', input, device.client);
    },
  },
  {
    name: 'remove a member',
    weight: 3,
    listSubjects: listManageableGuests,
    run: async ({ device, fixation }, guest) => {
      guest.role = null;
      await callOperation(
        'removeMember',
        { fixationId: fixation.id, userId: guest.id },
        device.client,
      );
    },
  },
];
