import { DAY_MS } from '@/lib/domain/days';
import { LIMITS } from '@/lib/schemas/limits';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import {
  buildFixationInput,
  buildInviteInput,
  buildLogTypes,
  createFixation,
  createInvite,
  createMember,
  createUser,
  deleteFixation,
  repeatInSequence,
  setPlan,
} from './support/isolatedData';
import {
  callOperation,
  expectRefusal,
  getOutcome,
  listIds,
  readData,
  resetServer,
  runTriggers,
  server,
  updateData,
} from './support/isolatedServer';
import { buildFile, buildReservation, reserveFile } from './support/mediaFiles';

const STORAGE_BYTES = { free: 2e9, hobby: 50e9, enthusiast: 500e9, pro: 2e12 };

let owner;
let fixation;

const readOwner = () => readData(`users/${owner.id}`);
const buildLogTypesInput = (logTypes) => ({ fixationId: fixation.id, logTypes });
const updateLogTypes = (logTypes) =>
  callOperation(owner, 'updateLogTypes', buildLogTypesInput(logTypes));

beforeEach(async () => {
  await resetServer();
  owner = await createUser();
  fixation = await createFixation(owner, { logTypes: buildLogTypes(10) });
});

test.each(Object.entries(STORAGE_BYTES))('%s stores exactly %d bytes', async (plan, quota) => {
  await setPlan(owner, plan);
  await updateData(`users/${owner.id}`, { storageUsedBytes: quota - 100 });

  await reserveFile(server, owner, fixation, { bytes: 100 });

  expect((await readOwner()).storageUsedBytes).toBe(quota);
  const reservation = buildReservation(fixation, [buildFile({ bytes: 1 })]);
  await expectRefusal(owner, 'reserveMedia', reservation, 'storage-limit');
});

describe('free', () => {
  test('refuses a sixth fixation, counting archived ones', async () => {
    await repeatInSequence(4, () => createFixation(owner));
    await updateData(`fixations/${fixation.id}`, { archived: true });
    await expectRefusal(owner, 'createFixation', buildFixationInput(), 'fixation-limit');
  });

  test('refuses a new fixation with eleven log types', () =>
    expectRefusal(
      owner,
      'createFixation',
      buildFixationInput(buildLogTypes(11)),
      'log-type-limit',
    ));

  test('refuses an eleventh log type', () =>
    expectRefusal(
      owner,
      'updateLogTypes',
      buildLogTypesInput(buildLogTypes(11)),
      'log-type-limit',
    ));

  test('counts stored log types that an update omits', () => {
    const input = buildLogTypesInput(buildLogTypes(11).slice(10));
    return expectRefusal(owner, 'updateLogTypes', input, 'log-type-limit');
  });

  test('does not count a removed log type', async () => {
    const [first, ...rest] = buildLogTypes(11);
    await updateLogTypes([{ ...first, removed: true }, ...rest]);
    expect((await readData(`fixations/${fixation.id}`)).logTypes).toHaveLength(11);
  });
});

test.each(['hobby', 'enthusiast', 'pro'])(
  '%s allows more fixations, people and log types than free',
  async (plan) => {
    await setPlan(owner, plan);

    await repeatInSequence(5, () => createFixation(owner));
    await repeatInSequence(5, () => createMember(fixation));
    await updateLogTypes(buildLogTypes(50));

    const { memberIds, logTypes } = await readData(`fixations/${fixation.id}`);
    expect(await listIds('fixations')).toHaveLength(6);
    expect(memberIds).toHaveLength(6);
    expect(logTypes).toHaveLength(50);
  },
);

describe('technical ceilings on a paid plan', () => {
  beforeEach(() => setPlan(owner, 'pro'));

  test('log types may take 200 kB', () => {
    const input = buildLogTypesInput(buildLogTypes(3_000));
    return expectRefusal(owner, 'updateLogTypes', input, 'log-types-too-large');
  });

  test('a fixation holds 2,000 people', async () => {
    const guestIds = Array.from({ length: LIMITS.peoplePerFixation - 1 }, (_, index) => `${index}`);
    await updateData(`fixations/${fixation.id}`, { memberIds: [owner.id, ...guestIds] });
    const invite = await createInvite(fixation);

    const result = await callOperation(await createUser(), 'acceptInvite', invite);

    expect(result).toEqual({ outcome: 'full' });
    expect(await listIds('memberships')).toHaveLength(1);
  });
});

describe('a downgrade', () => {
  /** Each function exceeds one free limit by one, and resolves to the function that undoes that. */
  const EXCEED_LIMIT = {
    fixations: async () => {
      const [extraFixation] = await repeatInSequence(5, () => createFixation(owner));
      return () => deleteFixation(extraFixation);
    },
    people: async () => {
      const [member] = await repeatInSequence(5, () => createMember(fixation));
      return () => callOperation(member, 'leaveFixation', { fixationId: fixation.id });
    },
    logTypes: async () => {
      const [first, ...rest] = buildLogTypes(11);
      await updateLogTypes([first, ...rest]);
      return () => updateLogTypes([{ ...first, removed: true }, ...rest]);
    },
    storage: async () => {
      await updateData(`users/${owner.id}`, { storageUsedBytes: STORAGE_BYTES.free });
      const fileId = await reserveFile(server, owner, fixation, { bytes: 1 });
      return () => callOperation(owner, 'releaseMedia', { fileIds: [fileId] });
    },
  };

  beforeEach(() => setPlan(owner, 'pro'));

  test.each(Object.keys(EXCEED_LIMIT))('blocks until %s is back at its limit', async (limit) => {
    const reduceUsage = await EXCEED_LIMIT[limit]();
    await setPlan(owner, 'free');
    await runTriggers();
    expect((await readOwner()).exceededLimits).toEqual([limit]);

    await reduceUsage();
    await runTriggers();

    expect((await readOwner()).exceededLimits).toEqual([]);
    expect(await getOutcome(createInvite(fixation))).toBe('ok');
  });

  test('does not block a user who is exactly at a limit', async () => {
    await updateData(`users/${owner.id}`, { storageUsedBytes: STORAGE_BYTES.free });
    await setPlan(owner, 'free');
    expect(await readOwner()).toMatchObject({ planRenewsAt: null, exceededLimits: [] });
  });

  test('blocks between paid plans', async () => {
    await updateData(`users/${owner.id}`, { storageUsedBytes: STORAGE_BYTES.hobby + 1 });
    await setPlan(owner, 'hobby');
    expect((await readOwner()).exceededLimits).toEqual(['storage']);
  });

  describe('that leaves the user over a limit', () => {
    let editor;

    beforeEach(async () => {
      editor = await createMember(fixation);
      await EXCEED_LIMIT.logTypes();
      await setPlan(owner, 'free');
    });

    test.each([
      ['createFixation', () => buildFixationInput()],
      ['updateLogTypes', () => buildLogTypesInput(buildLogTypes(12))],
      ['createInvite', () => buildInviteInput(fixation)],
      ['reserveMedia', () => buildReservation(fixation)],
    ])('refuses %s', (operation, buildInput) =>
      expectRefusal(owner, operation, buildInput(), 'over-limit'),
    );

    test('does not block other members', async () => {
      const fileId = await reserveFile(server, editor, fixation);
      expect(await listIds('media')).toEqual([fileId]);
    });

    test('ends with an upgrade', async () => {
      await setPlan(owner, 'hobby');
      expect((await readOwner()).exceededLimits).toEqual([]);
    });
  });
});

describe('a plan that is not renewed', () => {
  const renewsAt = Date.parse('2026-03-01T12:00:00Z');

  beforeEach(async () => {
    await setPlan(owner, 'hobby', renewsAt);
    await updateLogTypes(buildLogTypes(11));
  });

  test('stays for 7 days', async () => {
    await runScheduledJobs(server, renewsAt + 7 * DAY_MS - 1);
    expect((await readOwner()).plan).toBe('hobby');
  });

  test('is then downgraded to free', async () => {
    await runScheduledJobs(server, renewsAt + 7 * DAY_MS);
    expect(await readOwner()).toMatchObject({
      plan: 'free',
      planRenewsAt: null,
      exceededLimits: ['logTypes'],
    });
  });

  test('stays after a late renewal', async () => {
    await setPlan(owner, 'hobby', renewsAt + 30 * DAY_MS);
    await runScheduledJobs(server, renewsAt + 7 * DAY_MS);
    expect((await readOwner()).plan).toBe('hobby');
  });
});
