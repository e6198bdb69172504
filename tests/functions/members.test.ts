import { DAY_MS } from '@/lib/domain/days';
import { LIMITS } from '@/lib/schemas/limits';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import {
  addMember,
  buildInviteInput,
  createFixation,
  createInvite,
  createMember,
  createUser,
  deleteFixation,
  repeatInSequence,
  setPlan,
  writeMoment,
} from './support/isolatedData';
import {
  callOperation,
  expectNoWrites,
  expectRefusal,
  listData,
  listIds,
  readData,
  resetServer,
  runTriggers,
  sentNotifications,
  server,
  updateData,
} from './support/isolatedServer';

jest.mock('firebase-functions/logger');

let owner;
let guest;
let fixation;
let invite;

const acceptInvite = (user = guest) => callOperation(user, 'acceptInvite', invite);
const readMembership = (user) => readData(`memberships/${fixation.id}_${user.id}`);
const readMemberIds = async () => (await readData(`fixations/${fixation.id}`)).memberIds;

beforeEach(async () => {
  await resetServer();
  owner = await createUser('Ada');
  guest = await createUser('Gus');
  fixation = await createFixation(owner);
  invite = await createInvite(fixation, 'viewer');
});

describe('an invite', () => {
  test('has a 21-character token', () => {
    expect(invite.token).toMatch(/^[A-Za-z0-9]{21}$/);
  });

  test('expires after 7 days', async () => {
    await runScheduledJobs(server, Date.now() + 6.9 * DAY_MS);
    expect((await readData(`invites/${invite.token}`)).status).toBe('open');
    await runScheduledJobs(server, Date.now() + 7 * DAY_MS);
    expect((await readData(`invites/${invite.token}`)).status).toBe('expired');
  });

  test('is created once when the request is retried', async () => {
    const input = buildInviteInput(fixation);
    const firstResult = await callOperation(owner, 'createInvite', input);
    await expectNoWrites(async () => {
      expect(await callOperation(owner, 'createInvite', input)).toEqual(firstResult);
    });
  });

  test('is refused when 100 are open', async () => {
    const storedInvite = await readData(`invites/${invite.token}`);
    const batch = server.firestore.batch();
    for (let index = 1; index < LIMITS.openInvitesPerFixation; index += 1)
      batch.set(server.firestore.doc(`invites/${index}`), storedInvite);
    await batch.commit();
    await expectRefusal(owner, 'createInvite', buildInviteInput(fixation), 'invite-limit');
  });

  test('has a preview that shows only names and the role, and does not use it up', () =>
    expectNoWrites(async () => {
      expect(await callOperation(guest, 'previewInvite', invite)).toEqual({
        outcome: 'open',
        fixationName: fixation.name,
        templateKey: 'food-spots',
        ownerName: 'Ada',
        role: 'viewer',
      });
    }));

  test('admits the guest with its role', async () => {
    expect(await acceptInvite()).toEqual({ outcome: 'joined', fixationId: fixation.id });
    expect(await readMembership(guest)).toMatchObject({ role: 'viewer', displayName: 'Gus' });
    expect(await readMemberIds()).toEqual([owner.id, guest.id]);
  });

  test('leads a member to the fixation even after it is used', async () => {
    await acceptInvite();
    await expectNoWrites(async () => {
      expect(await acceptInvite()).toEqual({ outcome: 'already-member', fixationId: fixation.id });
    });
  });

  test.each([
    ['accepted', async () => acceptInvite(await createUser())],
    ['revoked', () => callOperation(owner, 'revokeInvite', invite)],
    ['past expiresAt', () => updateData(`invites/${invite.token}`, { expiresAt: new Date() })],
    ['for a fixation that is being deleted', () => deleteFixation(fixation)],
    ['for an archived fixation', () => updateData(`fixations/${fixation.id}`, { archived: true })],
  ])('is invalid once it is %s', async (_state, invalidateInvite) => {
    await invalidateInvite();
    await expectNoWrites(async () => {
      expect(await callOperation(guest, 'previewInvite', invite)).toEqual({ outcome: 'invalid' });
      expect(await acceptInvite()).toEqual({ outcome: 'invalid' });
    });
  });
});

describe('a full fixation', () => {
  beforeEach(() => repeatInSequence(4, () => createMember(fixation, 'viewer')));

  test("refuses a sixth person, whatever the guest's plan", async () => {
    await setPlan(guest, 'pro');
    expect(await acceptInvite()).toEqual({ outcome: 'full' });
    expect(await readMembership(guest)).toBeUndefined();
    expect(await readMemberIds()).toHaveLength(5);
  });

  test('tells the owner once about repeated attempts', async () => {
    await acceptInvite();
    await acceptInvite();
    expect(await listData('notices')).toMatchObject([{ userId: owner.id, guestName: 'Gus' }]);
    expect(sentNotifications).toMatchObject([
      { userId: owner.id, topic: 'invites', link: `/fixations/${fixation.id}/members` },
    ]);
  });

  test('still answers the guest when the push service fails', async () => {
    jest.spyOn(server.pushService, 'notify').mockRejectedValue(new Error('unavailable'));
    expect(await acceptInvite()).toEqual({ outcome: 'full' });
  });

  test('admits the guest with the same invite once there is room', async () => {
    await acceptInvite();
    await setPlan(owner, 'hobby');
    expect((await acceptInvite()).outcome).toBe('joined');
    expect(await listIds('notices')).toEqual([]);
  });
});

describe('a member', () => {
  const buildInput = (user) => ({ fixationId: fixation.id, userId: user.id });

  beforeEach(() => acceptInvite());

  test('gets the role that the owner sets', async () => {
    await callOperation(owner, 'changeRole', { ...buildInput(guest), role: 'editor' });
    expect((await readMembership(guest)).role).toBe('editor');
  });

  test('who is the owner cannot be demoted', () =>
    expectRefusal(owner, 'changeRole', { ...buildInput(owner), role: 'viewer' }, 'no-access'));

  test('who is the owner cannot be removed', () =>
    expectRefusal(owner, 'removeMember', buildInput(owner), 'no-access'));

  test.each([
    ['is removed', () => callOperation(owner, 'removeMember', buildInput(guest))],
    ['leaves', () => callOperation(guest, 'leaveFixation', { fixationId: fixation.id })],
  ])(
    'who %s loses access, and their moments stay under their name',
    async (_how, endMembership) => {
      const momentId = await writeMoment(fixation, guest);

      await endMembership();
      await runTriggers();

      expect(await readMembership(guest)).toBeUndefined();
      expect(await readMemberIds()).toEqual([owner.id]);
      expect(await listIds('moments')).toEqual([momentId]);
      expect(await listData('formerMembers')).toMatchObject([{ displayName: 'Gus' }]);
    },
  );

  test('has a new name and avatar in every fixation', async () => {
    await addMember(await createFixation(owner), guest);
    await runTriggers();
    const profile = { displayName: 'Augustus', avatarId: 'portrait' };

    await updateData(`users/${guest.id}`, profile);
    await runTriggers();

    const memberships = (await listData('memberships')).filter(({ userId }) => userId === guest.id);
    expect(memberships).toMatchObject([profile, profile]);
  });
});
