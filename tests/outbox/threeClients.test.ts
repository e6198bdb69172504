import fc from 'fast-check';
import { createAccount, createFixation } from '../support/testData';
import { COMMANDS } from './model/commands';
import { expectDraftsToMatch, expectMomentsToMatch, expectTotalsToMatch } from './model/invariants';
import { JournalModel } from './model/JournalModel';
import { expectSummaryCount, listMoments } from './support/serverState';
import { TestDevice } from './support/TestDevice';

const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 200);
const SEED = Number(process.env.MODEL_SEED ?? 7);
const TIMEOUT_MS = 60_000 + STEP_COUNT * 1_000;
const MAX_CHOICES_PER_STEP = 40;
const REPORTED_STEP_COUNT = 20;

let devices;
beforeAll(async () => {
  devices = await Promise.all(
    ['Ada', 'Ben', 'Cleo'].map(async (name) => TestDevice.open(await createAccount(name))),
  );
});
afterAll(() => Promise.all(devices.map((device) => device.close())));

function createRandomPicker() {
  const numbers = fc
    .sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: STEP_COUNT * MAX_CHOICES_PER_STEP })
    .values();
  return (items) => items[numbers.next().value % items.length];
}

function pickCommand(context) {
  const enabledCommands = COMMANDS.filter(({ listSubjects }) => listSubjects(context).length > 0);
  return context.pickRandom(
    enabledCommands.flatMap((command) => Array(command.weight).fill(command)),
  );
}

async function flushAndCompare({ model, fixation }, client) {
  await client.device.flushOutbox();
  model.sendQueuedDrafts(client.user);
  expectDraftsToMatch(client);
  expectMomentsToMatch(model, await listMoments(fixation));
}

async function runSteps(journal, clients) {
  const pickRandom = createRandomPicker();
  const history = [];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const client = pickRandom(clients);
    const context = { ...journal, ...client, pickRandom, stepIndex };
    const command = pickCommand(context);
    history.push(`${stepIndex}: ${client.device.account.displayName}, ${command.name}`);
    try {
      await command.run(context, pickRandom(command.listSubjects(context)));
      await flushAndCompare(journal, client);
    } catch (cause) {
      throw new Error(`The last steps were:\n${history.slice(-REPORTED_STEP_COUNT).join('\n')}`, {
        cause,
      });
    }
  }
  return history;
}

async function drainOutbox(journal, client) {
  const { user, device } = client;
  user.isOffline = false;
  await device.recoverAndFlush();
  await flushAndCompare(journal, client);
  for (const blockedDraftId of user.drafts.keys()) await device.outbox.discardDraft(blockedDraftId);
  await device.flushOutbox();
}

test(
  `three clients match the model for ${STEP_COUNT} steps with seed ${SEED}`,
  async () => {
    const [ownerDevice] = devices;
    const model = new JournalModel(devices.map(({ account }) => account.id));
    const journal = { model, ownerDevice, fixation: await createFixation(ownerDevice.account) };
    // `cache` is what the client last read. Edits start from it, so some are stale.
    const clients = devices.map((device, index) => ({
      device,
      user: model.users[index],
      cache: { moments: [] },
    }));

    const history = await runSteps(journal, clients);

    for (const client of clients) await drainOutbox(journal, client);
    for (const client of clients) await expectTotalsToMatch(model, client);
    await expectSummaryCount(journal.fixation, model.moments.size);
    // A run that misses a command is too short, or needs another seed.
    const commandNames = COMMANDS.map(({ name }) => name);
    expect(commandNames.filter((name) => !history.some((step) => step.endsWith(name)))).toEqual([]);
  },
  TIMEOUT_MS,
);
