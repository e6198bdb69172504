import fc from 'fast-check';
import { rebuildSummaries } from '../../functions/src/summaries/rebuildSummaries';
import {
  addMember,
  createFixation,
  createMember,
  createUser,
  writeMoment,
} from './support/isolatedData';
import {
  callOperation,
  collectEvents,
  deleteData,
  deliverEvents,
  listData,
  readData,
  resetServer,
  runTriggers,
  server,
  updateData,
} from './support/isolatedServer';
import { expectSummariesToEqualRecount } from './support/recount';

const MAY_FIRST = Date.parse('2025-05-01T12:00:00Z');

let owner;
let editor;
let fixation;
let otherFixation;

async function seedFixations() {
  await resetServer();
  owner = await createUser();
  fixation = await createFixation(owner);
  otherFixation = await createFixation(owner);
  editor = await createMember(fixation);
  await addMember(otherFixation, editor);
  await collectEvents();
}

const readTree = (user) => readData(`trees/${user.id}`);

beforeEach(seedFixations);

describe('after any run of writes, with events repeated and reordered', () => {
  const contentArbitrary = fc.record({
    occurredAt: fc
      .constantFrom('2024-12-31T20:00:00Z', '2025-01-01T02:00:00Z', '2025-06-15T12:00:00Z')
      .map(Date.parse),
    timeZone: fc.constantFrom('America/New_York', 'Asia/Tokyo'),
    tags: fc.subarray(['Café', 'CAFÉ', 'cafe\u0301', '旅行', 'a/b']),
    values: fc.record(
      {
        rating: fc.integer({ min: 1, max: 5 }),
        bill: fc.constantFrom(0, 0.1, 0.2, -3.4, 1234.56),
        meal: fc.constantFrom(['option-0'], ['option-1']),
      },
      { requiredKeys: [], noNullPrototype: true },
    ),
  });
  const stepArbitrary = fc.record({
    momentIndex: fc.nat(3),
    // Null deletes the moment.
    content: fc.option(contentArbitrary, { freq: 3 }),
    // The step's event is delivered once after each of these numbers of further steps.
    deliveryDelays: fc.array(fc.nat(6), { minLength: 1, maxLength: 2 }),
  });

  /** Applies one step. A deleted id is never used again, as the rules require. */
  async function applyStep(moment, content) {
    if (content) {
      moment.createdCount += moment.id ? 0 : 1;
      moment.id = await writeMoment(moment.fixation, moment.author, { ...content, id: moment.id });
    } else if (moment.id) {
      await deleteData(`moments/${moment.id}`);
      moment.id = undefined;
    }
  }

  async function deliverWithoutShrinkingTrees(events) {
    for (const event of events) {
      const treesBefore = await listData('trees');
      await deliverEvents([event]);
      (await listData('trees')).forEach(({ totalLogs }, index) => {
        expect(totalLogs).toBeGreaterThanOrEqual(treesBefore[index].totalLogs);
      });
    }
  }

  async function checkSteps(steps) {
    const moments = [owner, editor].flatMap((author) => [
      { author, fixation, createdCount: 0 },
      { author, fixation: otherFixation, createdCount: 0 },
    ]);
    const eventsByStep = steps.map(() => []);
    for (const [stepIndex, { momentIndex, content, deliveryDelays }] of steps.entries()) {
      await applyStep(moments[momentIndex], content);
      const events = (await collectEvents()).filter(
        ({ after }) => after.ref.parent.id === 'moments',
      );
      for (const delay of deliveryDelays)
        eventsByStep[Math.min(stepIndex + delay, steps.length - 1)].unshift(...events);
      await deliverWithoutShrinkingTrees(eventsByStep[stepIndex]);
    }

    await expectSummariesToEqualRecount();
    for (const user of [owner, editor]) {
      const [first, second] = moments.filter(({ author }) => author === user);
      expect((await readTree(user)).totalLogs).toBe(first.createdCount + second.createdCount);
    }
  }

  test('summaries equal a recount, and trees count each moment once and never shrink', () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 14 });
    const property = fc.asyncProperty(stepsArbitrary, checkSteps).beforeEach(seedFixations);
    return fc.assert(property, { seed: 1, numRuns: 5, endOnFailure: true });
  });
});

describe('the tree', () => {
  test('keeps its stage and total when moments are deleted', async () => {
    await updateData(`trees/${owner.id}`, { totalLogs: 9 });
    const momentId = await writeMoment(fixation, owner);
    await runTriggers();

    await deleteData(`moments/${momentId}`);
    await runTriggers();

    expect(await readTree(owner)).toMatchObject({ totalLogs: 10, stage: 'sapling' });
  });

  test('records when a backdated moment was saved', async () => {
    const momentId = await writeMoment(fixation, owner, { occurredAt: MAY_FIRST });
    await runTriggers();
    const { createdAt } = await readData(`moments/${momentId}`);
    expect((await readTree(owner)).lastLogAt).toEqual(createdAt);
  });
});

describe('unusual documents that the rules accept', () => {
  test('an invalid value is left out, and the rest of its moment counts', async () => {
    const values = { rating: 99, bill: NaN, meal: ['option-1'], unknown: 1 };
    await writeMoment(fixation, owner, { occurredAt: MAY_FIRST, values });
    await runTriggers();

    const { dayCounts, tallies } = await readData(`fixationSummaries/${fixation.id}_2025`);
    expect(dayCounts).toEqual({ '2025-05-01': 1 });
    expect(Object.keys(tallies)).toEqual(['meal']);
  });

  test('a moment that becomes malformed leaves the totals', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const momentId = await writeMoment(fixation, owner);
    await runTriggers();

    await updateData(`moments/${momentId}`, { day: '2025-13-45', revision: 'malformed' });
    await runTriggers();

    expect(await listData('fixationSummaries')).toEqual([]);
  });

  test('the earliest day, by a user with an unknown time zone, is counted', async () => {
    await updateData(`users/${owner.id}`, { timeZone: 'Not/A zone' });
    await updateData(`moments/${await writeMoment(fixation, owner)}`, { day: '0000-01-01' });
    await runTriggers();
    await expectSummariesToEqualRecount();
  });
});

describe('rebuildSummaries', () => {
  const content = { occurredAt: MAY_FIRST, values: { rating: 4 }, tags: ['Soup'] };
  let editorMomentId;

  beforeEach(async () => {
    await writeMoment(fixation, owner, content);
    await writeMoment(otherFixation, owner, content);
    editorMomentId = await writeMoment(fixation, editor, content);
    await runTriggers();
  });

  test('repairs wrong totals, and keeps other fixations and trees as they are', async () => {
    const trees = await listData('trees');
    await updateData(`fixationSummaries/${fixation.id}_2025`, { dayCounts: { '2025-09-09': 7 } });
    await updateData(`userSummaries/${owner.id}_2025`, {
      [`dayCountsByFixation.${fixation.id}`]: { '2025-09-09': 7 },
    });

    await rebuildSummaries(server, fixation.id);

    await expectSummariesToEqualRecount();
    expect(await listData('trees')).toEqual(trees);
  });

  test("removes a former member's moment whose deletion event was lost", async () => {
    await deleteData(`moments/${editorMomentId}`);
    await callOperation(editor, 'leaveFixation', { fixationId: fixation.id });

    await rebuildSummaries(server, fixation.id);

    await expectSummariesToEqualRecount();
  });

  test('is not undone by events that arrive after it', async () => {
    await deleteData(`moments/${editorMomentId}`);
    await writeMoment(fixation, owner, content);

    await rebuildSummaries(server, fixation.id);
    await runTriggers();

    await expectSummariesToEqualRecount();
  });
});
