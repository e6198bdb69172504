import { Transaction } from 'firebase-admin/firestore';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import {
  addMember,
  createFixation,
  createUser,
  deleteFixation,
  writeMoment,
  writePhotoMoment,
} from './support/isolatedData';
import {
  deleteData,
  expectNoWrites,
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

const AUGUST_DUE_AT = '2026-09-01T06:00:00Z';

const runJobsAt = (time) => runScheduledJobs(server, new Date(time).getTime());
const readCard = (user, month = '2026-08') => readData(`highlights/${user.id}_${month}`);

/** A user with one fixation, whose next card the job itself has scheduled for `month`. */
async function createAuthor(timeZone = 'UTC', month = '2026-08') {
  const user = await createUser('Ada', timeZone);
  const monthStart = new Date(`${month}-01T00:00:00Z`);
  await updateData(`users/${user.id}`, {
    createdAt: new Date(`${month}-02T00:00:00Z`),
    nextHighlightAt: monthStart,
  });
  await runJobsAt(monthStart);
  return { ...user, fixation: await createFixation(user) };
}

function logOnDay(author, day, seed = {}) {
  const occurredAt = Date.parse(`${day}T12:00:00Z`);
  return writePhotoMoment(author.fixation, author, { occurredAt, ...seed });
}

beforeEach(resetServer);

describe('the job', () => {
  test.each([
    ['Pacific/Kiritimati', '2026-08', '2026-08-31T16:00:00Z'],
    ['Asia/Kathmandu', '2026-08', '2026-09-01T00:15:00Z'],
    ['Pacific/Pago_Pago', '2026-08', '2026-09-01T17:00:00Z'],
    ['Pacific/Kiritimati', '2025-12', '2025-12-31T16:00:00Z'],
    // Clocks go forward on 29 March in Berlin, and back on 1 November at 02:00 in New York.
    ['Europe/Berlin', '2026-03', '2026-04-01T04:00:00Z'],
    ['America/New_York', '2026-10', '2026-11-01T11:00:00Z'],
  ])('in %s makes the card for %s at %s', async (timeZone, month, dueAt) => {
    const author = await createAuthor(timeZone, month);
    await logOnDay(author, `${month}-15`);

    await runJobsAt(Date.parse(dueAt) - 1);
    expect(await listIds('highlights')).toEqual([]);
    await runJobsAt(dueAt);
    expect(await listIds('highlights')).toEqual([`${author.id}_${month}`]);
  });

  test('follows a user to a new time zone', async () => {
    const author = await createAuthor();
    await runTriggers();

    await updateData(`users/${author.id}`, { timeZone: 'Asia/Kathmandu' });
    await runTriggers();

    const { nextHighlightAt } = await readData(`users/${author.id}`);
    expect(nextHighlightAt.toDate()).toEqual(new Date('2026-09-01T00:15:00Z'));
  });

  test("uses the author's local day, and only the author's moments", async () => {
    const newYorker = await createAuthor('America/New_York');
    const tokyoMember = await createAuthor('Asia/Tokyo');
    await addMember(newYorker.fixation, tokyoMember);
    await writeMoment(newYorker.fixation, newYorker, {
      occurredAt: Date.parse('2026-08-31T21:30:00-04:00'),
      timeZone: 'America/New_York',
    });
    await runTriggers();

    await runJobsAt('2026-10-02T00:00:00Z');

    expect(await listIds('highlights')).toEqual([`${newYorker.id}_2026-08`]);
    const [{ dayCounts }] = await listData('fixationSummaries');
    expect(dayCounts).toEqual({ '2026-08-31': 1 });
  });

  test('reaches more due users than one page holds', async () => {
    const author = await createAuthor();
    const user = await readData(`users/${author.id}`);
    const batch = server.firestore.batch();
    for (let index = 0; index < 100; index += 1)
      batch.set(server.firestore.doc(`users/${index}`), user);
    await batch.commit();

    await runJobsAt(AUGUST_DUE_AT);

    const dueTimes = (await listData('users')).map((data) => data.nextHighlightAt.toMillis());
    expect(dueTimes).toEqual(Array(101).fill(Date.parse('2026-10-01T06:00:00Z')));
  });
});

describe('for a user who logged in August', () => {
  let author;
  let moment;

  beforeEach(async () => {
    author = await createAuthor();
    moment = await logOnDay(author, '2026-08-20');
  });

  test('a second run writes nothing and notifies nobody again', async () => {
    await runJobsAt(AUGUST_DUE_AT);
    await expectNoWrites(() => runJobsAt(AUGUST_DUE_AT));
    expect(sentNotifications).toMatchObject([{ userId: author.id, link: '/highlights/2026-08' }]);
  });

  test("a run two days late makes August's card without September's moments", async () => {
    await logOnDay(author, '2026-09-02');
    await runJobsAt('2026-09-03T06:00:00Z');
    expect(await listData('highlights')).toMatchObject([
      { month: '2026-08', photoIds: [moment.photo.id], stats: { logs: 1 } },
    ]);
  });

  test('a run months late makes a card for each month with logs, even if push fails', async () => {
    jest.spyOn(server.pushService, 'notify').mockRejectedValue(new Error('unavailable'));
    await logOnDay(author, '2026-10-05');
    await runJobsAt('2026-11-20T00:00:00Z');
    expect(await listIds('highlights')).toEqual([`${author.id}_2026-08`, `${author.id}_2026-10`]);
  });

  test("another user's failure does not stop the card, and the next run retries it", async () => {
    const failingAuthor = await createAuthor('Asia/Tokyo');
    await logOnDay(failingAuthor, '2026-08-20');
    const { set } = Transaction.prototype;
    jest.spyOn(Transaction.prototype, 'set').mockImplementation(function (reference, data) {
      if (data.userId === failingAuthor.id) throw new Error('unavailable');
      return set.call(this, reference, data);
    });

    await expect(runJobsAt(AUGUST_DUE_AT)).rejects.toThrow();
    expect(await listIds('highlights')).toEqual([`${author.id}_2026-08`]);

    jest.restoreAllMocks();
    await runJobsAt(AUGUST_DUE_AT);
    expect(await listIds('highlights')).toHaveLength(2);
  });

  test('the card ranks six photos by rating, then reactions, then date', async () => {
    const logRating = (day, rating) => logOnDay(author, day, { values: { rating } });
    const best = await logRating('2026-08-01', 5);
    const mostReactions = await logRating('2026-08-02', 4);
    const older = await logRating('2026-08-03', 4);
    const newer = await logRating('2026-08-04', 4);
    const worst = await logRating('2026-08-05', 1);
    const newerUnrated = await logOnDay(author, '2026-08-31');
    await updateData(`moments/${mostReactions.id}`, { reactionCounts: { '🔥': 1 } });

    await runJobsAt(AUGUST_DUE_AT);

    const expectedOrder = [best, mostReactions, newer, older, worst, newerUnrated];
    expect((await readCard(author)).photoIds).toEqual(expectedOrder.map(({ photo }) => photo.id));
  });

  test("the card's stats span the user's fixations", async () => {
    await logOnDay(author, '2026-08-21', { tags: ['Walk', 'CAFÉ'] });
    const fixation = await createFixation(author);
    await logOnDay({ ...author, fixation }, '2026-08-25', { tags: ['Soup', 'Café'] });

    await runJobsAt(AUGUST_DUE_AT);

    const { stats } = await readCard(author);
    expect(stats).toEqual({ logs: 3, fixations: 2, streak: 2, topTag: 'Café' });
  });

  describe('once the card exists', () => {
    beforeEach(async () => {
      await runJobsAt('2026-10-01T06:00:00Z');
      await runTriggers();
    });

    test('a late moment is added to it, and leaves it when deleted', async () => {
      const lateMoment = await logOnDay(author, '2026-08-21');
      await runTriggers();
      expect((await readCard(author)).photoIds).toEqual([lateMoment.photo.id, moment.photo.id]);

      await deleteData(`moments/${lateMoment.id}`);
      await runTriggers();
      expect((await readCard(author)).photoIds).toEqual([moment.photo.id]);
    });

    test('re-dating its only moment moves the card to the other month', async () => {
      await updateData(`moments/${moment.id}`, { day: '2026-09-10', revision: 'redated' });
      await runTriggers();
      expect(await listIds('highlights')).toEqual([`${author.id}_2026-09`]);
    });

    test('deleting the fixation removes it', async () => {
      await deleteFixation(author.fixation);
      await runTriggers();
      expect(await listIds('highlights')).toEqual([]);
    });

    test('it stays deleted after the user deletes it', async () => {
      await deleteData(`highlights/${author.id}_2026-08`);

      await logOnDay(author, '2026-08-21');
      await runTriggers();
      await runJobsAt('2026-11-01T06:00:00Z');

      expect(await listIds('highlights')).toEqual([]);
    });
  });
});
