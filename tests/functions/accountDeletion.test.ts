import { DAY_MS } from '@/lib/domain/days';
import { COLLECTION_SCHEMAS } from '@/lib/schemas/collections';
import { runDeletionJob } from '../../functions/src/deletion/runDeletionJob';
import { generateDueHighlights } from '../../functions/src/highlights/highlightCards';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import {
  addMember,
  createFixation,
  createInvite,
  createLogin,
  createMember,
  createUser,
  repeatInSequence,
  writeAllContentKinds,
  writeComment,
  writeMoment,
  writePhotoMoment,
  writeReaction,
} from './support/isolatedData';
import {
  callOperation,
  collectEvents,
  deliverEvents,
  expectRefusal,
  listData,
  listIds,
  readData,
  resetServer,
  runTriggers,
  server,
  updateData,
} from './support/isolatedServer';
import {
  listPhotoFileIds,
  listStoredFileIds,
  PHOTO_BYTES,
  uploadPhoto,
} from './support/mediaFiles';
import { findDocumentsContaining } from './support/projects';

const PRIVATE_TEXT = 'Private text';

let user;
let fixation;

const deleteAccount = (account = user) => callOperation(account, 'deleteAccount');
const findUserDocuments = () =>
  findDocumentsContaining(server.firestore, [user.id, user.displayName, user.email, PRIVATE_TEXT]);

async function createMemberSince(day, role, displayName = 'Ben') {
  const member = await createMember(fixation, role, displayName);
  await updateData(`memberships/${fixation.id}_${member.id}`, { joinedAt: new Date(day) });
  return member;
}

async function expectOwner(heir) {
  expect((await readData(`fixations/${fixation.id}`)).ownerId).toBe(heir.id);
  expect((await readData(`memberships/${fixation.id}_${heir.id}`)).role).toBe('owner');
}

beforeEach(async () => {
  await resetServer();
  user = await createUser('Odile Varga');
  fixation = await createFixation(user);
});

test('requires a recent sign-in', () => {
  const staleSession = { ...user, authenticatedAt: Date.now() - 11 * 60_000 };
  return expectRefusal(staleSession, 'deleteAccount', {}, 'recent-sign-in-required');
});

test('has a preview of what is removed and who inherits', async () => {
  await createMember(fixation, 'editor', 'Hana');
  const personalFixation = await createFixation(user, { name: 'Diary' });
  await writeAllContentKinds(fixation, user);

  expect(await callOperation(user, 'previewAccountDeletion')).toEqual({
    momentCount: 1,
    commentCount: 1,
    messageCount: 1,
    bytes: 2 * PHOTO_BYTES,
    ownedFixations: expect.arrayContaining([
      { id: fixation.id, name: fixation.name, heirName: 'Hana' },
      { id: personalFixation.id, name: 'Diary', heirName: null },
    ]),
  });
});

test('cannot be undone by signing up again before the job runs', async () => {
  await deleteAccount();
  const input = { displayName: 'Odile', timeZone: 'UTC', referralCode: '' };
  await expectRefusal(user, 'completeSignUp', input, 'account-deleted');
});

describe('a shared fixation', () => {
  test("passes to the longest-standing editor, with the other members' content", async () => {
    const marchEditor = await createMemberSince('2026-03-01', 'editor');
    const januaryViewer = await createMemberSince('2026-01-01', 'viewer');
    const februaryEditor = await createMemberSince('2026-02-01', 'editor');
    const members = [marchEditor, januaryViewer, februaryEditor];
    const keptMomentId = await writeMoment(fixation, marchEditor);
    for (const momentId of [keptMomentId, await writeMoment(fixation, user)])
      for (const author of [user, ...members]) await writeComment(fixation, author, momentId);
    await runTriggers();

    await deleteAccount();
    await runTriggers();

    const memberIds = members.map(({ id }) => id);
    await expectOwner(februaryEditor);
    expect((await readData(`fixations/${fixation.id}`)).memberIds).toEqual(memberIds);
    expect(await listData('moments')).toMatchObject([
      { authorId: marchEditor.id, commentCount: 3 },
    ]);
    const commenterIds = (await listData('comments')).map(({ authorId }) => authorId);
    expect(commenterIds.sort()).toEqual(memberIds.sort());
  });

  test('passes to the longest-standing viewer when no editor is left', async () => {
    await createMemberSince('2026-03-01', 'viewer');
    const februaryViewer = await createMemberSince('2026-02-01', 'viewer');
    await deleteAccount(await createMemberSince('2026-01-01', 'editor'));

    await deleteAccount();

    await expectOwner(februaryViewer);
  });

  test('passes to an heir who already owns five, without blocking them', async () => {
    const heir = await createMember(fixation);
    await repeatInSequence(5, () => createFixation(heir));
    await runTriggers();

    await deleteAccount();
    await runTriggers();

    await expectOwner(heir);
    expect((await readData(`users/${heir.id}`)).exceededLimits).toEqual([]);
  });

  test('has its open invites revoked before the job runs', async () => {
    await createMember(fixation);
    const { token } = await createInvite(fixation);
    await deleteAccount();
    expect((await readData(`invites/${token}`)).status).toBe('revoked');
  });
});

describe('nothing of the user is left', () => {
  let keptMoment;

  async function seedFormerMembership(friend) {
    const formerFixation = await createFixation(friend);
    await addMember(formerFixation, user);
    await writeAllContentKinds(formerFixation, user, PRIVATE_TEXT);
    await callOperation(user, 'leaveFixation', { fixationId: formerFixation.id });
    // An attempt to rejoin the full fixation leaves a notice with the user's name.
    await repeatInSequence(4, () => createMember(formerFixation));
    await callOperation(user, 'acceptInvite', await createInvite(formerFixation));
  }

  async function expectAccountRemoved() {
    expect(await findUserDocuments()).toEqual([]);
    expect(listStoredFileIds()).toEqual(listPhotoFileIds(keptMoment.photo));
    expect(await listIds('moments')).toEqual([keptMoment.id]);
    expect(await listIds('fixations')).toHaveLength(2);
    expect((await server.auth.getUsers([{ email: user.email }])).users).toHaveLength(0);
  }

  beforeEach(async () => {
    const friend = await createMember(fixation);
    keptMoment = await writePhotoMoment(fixation, friend);
    await writeComment(fixation, user, keptMoment.id, PRIVATE_TEXT);
    await writeReaction(fixation, user, keptMoment.id);
    await uploadPhoto(server, user, fixation.id, { kind: 'moment', id: 'unsent-draft' });
    const cover = await uploadPhoto(server, user, fixation.id, { kind: 'cover', id: fixation.id });
    await updateData(`fixations/${fixation.id}`, { coverId: cover.id });
    const avatar = await uploadPhoto(server, user, null, { kind: 'avatar', id: user.id });
    await updateData(`users/${user.id}`, { avatarId: avatar.id });
    await writePhotoMoment(await createFixation(user, { name: PRIVATE_TEXT }), user);
    await seedFormerMembership(friend);
    const { referralCode } = await readData(`users/${user.id}`);
    const signUpInput = { displayName: 'Referred', timeZone: 'UTC', referralCode };
    await callOperation(await createLogin(), 'completeSignUp', signUpInput);
    await generateDueHighlights(server, Date.now() + 32 * DAY_MS);
  });

  test('after an uninterrupted deletion', async () => {
    await runTriggers();
    const collectionNames = new Set((await findUserDocuments()).map((path) => path.split('/')[0]));
    const unusedNames = Object.keys(COLLECTION_SCHEMAS).filter(
      (name) => !collectionNames.has(name),
    );
    expect(unusedNames).toEqual(['fixationSummaries', 'deliveries', 'jobs']);

    await deleteAccount();
    await runTriggers();

    await expectAccountRemoved();
  });

  test('except files, while the media store is unavailable', async () => {
    await runTriggers();
    await deleteAccount();
    jest.spyOn(server.mediaStore, 'remove').mockRejectedValue(new Error('unavailable'));

    await expect(runDeletionJob(server, `account_${user.id}`)).rejects.toThrow();

    for (const collectionName of ['formerMembers', 'highlights', 'notices'])
      expect((await listIds(collectionName)).join()).not.toContain(user.id);
  });

  test('after the scheduler resumes an interrupted deletion', async () => {
    await runTriggers();
    await deleteAccount();
    const jobEvents = (await collectEvents()).filter(({ after }) =>
      after.id.startsWith('account_'),
    );
    jest.spyOn(server.mediaStore, 'remove').mockRejectedValue(new Error('unavailable'));
    await expect(deliverEvents(jobEvents)).rejects.toThrow();
    expect(await listIds('jobs')).toContain(`account_${user.id}`);

    jest.restoreAllMocks();
    await runScheduledJobs(server, Date.now() + 15 * 60_000);
    await runTriggers();

    await expectAccountRemoved();
  });

  test('after events from before the deletion arrive late', async () => {
    const lateEvents = await collectEvents();
    await deleteAccount();
    await runTriggers();

    await deliverEvents(lateEvents);

    await expectAccountRemoved();
  });
});
