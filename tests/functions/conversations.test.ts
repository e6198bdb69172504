import {
  createFixation,
  createMember,
  createUser,
  writeAllContentKinds,
  writeComment,
  writeMessage,
  writeMoment,
  writeReaction,
} from './support/isolatedData';
import {
  callOperation,
  collectEvents,
  deleteData,
  deliverEvents,
  readData,
  resetServer,
  runTriggers,
  sentNotifications,
  server,
  updateData,
} from './support/isolatedServer';

let owner;
let sender;
let viewer;
let fixation;
let momentId;

const listRecipientIds = () => sentNotifications.map(({ userId }) => userId).sort();
const listUserIds = (users) => users.map(({ id }) => id).sort();

beforeEach(async () => {
  await resetServer();
  owner = await createUser();
  fixation = await createFixation(owner, { name: 'Secret name' });
  sender = await createMember(fixation, 'editor', 'Sam');
  viewer = await createMember(fixation, 'viewer');
  momentId = await writeMoment(fixation, owner);
  await collectEvents();
});

describe.each([
  {
    topic: 'moments',
    collectionName: 'moments',
    writeActivity: () => writeMoment(fixation, sender),
    getLink: (id) => `/moments/${id}`,
    listOtherRecipients: () => [viewer],
  },
  {
    topic: 'chat',
    collectionName: 'messages',
    writeActivity: () => writeMessage(fixation, sender),
    getLink: () => `/fixations/${fixation.id}/chat`,
    listOtherRecipients: () => [viewer],
  },
  {
    topic: 'comments',
    collectionName: 'comments',
    writeActivity: () => writeComment(fixation, sender, momentId),
    getLink: () => `/moments/${momentId}`,
    listOtherRecipients: () => [],
  },
  {
    topic: 'reactions',
    collectionName: 'reactions',
    writeActivity: () => writeReaction(fixation, sender, momentId),
    getLink: () => `/moments/${momentId}`,
    listOtherRecipients: () => [],
  },
])('a notification about $topic', (activity) => {
  const { topic, collectionName, writeActivity, getLink, listOtherRecipients } = activity;

  test('reaches each recipient once, with its link, when the event is repeated', async () => {
    const id = await writeActivity();
    const events = await collectEvents();

    await deliverEvents([...events, ...events]);

    expect(listRecipientIds()).toEqual(listUserIds([owner, ...listOtherRecipients()]));
    for (const notification of sentNotifications)
      expect(notification).toMatchObject({ topic, title: 'Sam', link: getLink(id) });
  });

  test('skips a user who turned the topic off', async () => {
    await updateData(`users/${owner.id}`, { [`notificationSettings.${topic}`]: false });
    await writeActivity();
    await runTriggers();
    expect(listRecipientIds()).toEqual(listUserIds(listOtherRecipients()));
  });

  test('skips a member who muted the fixation', async () => {
    await updateData(`memberships/${fixation.id}_${owner.id}`, { muted: true });
    await writeActivity();
    await runTriggers();
    expect(listRecipientIds()).toEqual(listUserIds(listOtherRecipients()));
  });

  test('is not sent when its subject is deleted before the event arrives', async () => {
    const id = await writeActivity();
    const events = await collectEvents();
    await deleteData(`${collectionName}/${id}`);

    await deliverEvents(events);

    expect(sentNotifications).toEqual([]);
  });
});

describe('notifications', () => {
  test('hold no text of a note, tag, comment, message or fixation', async () => {
    await writeAllContentKinds(fixation, sender, 'Secret text');
    await writeComment(fixation, sender, momentId, 'Secret text');
    await writeReaction(fixation, sender, momentId);
    await runTriggers();

    expect(new Set(sentNotifications.map(({ topic }) => topic)).size).toBe(4);
    expect(JSON.stringify(sentNotifications)).not.toMatch(/secret/i);
  });

  test('do not go to an author who responds to their own moment', async () => {
    await writeComment(fixation, owner, momentId);
    await writeReaction(fixation, owner, momentId);
    await runTriggers();
    expect(sentNotifications).toEqual([]);
  });

  test('about a comment also reach earlier commenters', async () => {
    await writeComment(fixation, viewer, momentId);
    await collectEvents();
    await writeComment(fixation, sender, momentId);
    await runTriggers();
    expect(listRecipientIds()).toEqual(listUserIds([owner, viewer]));
  });

  test('do not reach a commenter who has left', async () => {
    await writeComment(fixation, viewer, momentId);
    await callOperation(viewer, 'leaveFixation', { fixationId: fixation.id });
    await collectEvents();
    await writeComment(fixation, sender, momentId);
    await runTriggers();
    expect(listRecipientIds()).toEqual([owner.id]);
  });

  test('that failed are sent by the retry, without repeating the others', async () => {
    jest.spyOn(server.pushService, 'notify').mockRejectedValueOnce(new Error('unavailable'));
    await writeMessage(fixation, sender);
    const events = await collectEvents();

    await expect(deliverEvents(events)).rejects.toThrow('unavailable');
    await deliverEvents(events);

    expect(listRecipientIds()).toEqual(listUserIds([owner, viewer]));
  });
});

describe('with events delivered in reverse order', () => {
  async function deliverInReverse(...writes) {
    const events = [];
    for (const write of writes) {
      await write();
      events.unshift(...(await collectEvents()));
    }
    await deliverEvents(events);
  }

  test('reactionCounts matches the reactions', async () => {
    await deliverInReverse(
      () => writeReaction(fixation, sender, momentId, '😂'),
      () => writeReaction(fixation, viewer, momentId, '❤️'),
      () => writeReaction(fixation, sender, momentId, '❤️'),
    );
    expect((await readData(`moments/${momentId}`)).reactionCounts).toEqual({ '❤️': 2 });
  });

  test('commentCount matches the comments', async () => {
    const commentId = await writeComment(fixation, viewer, momentId);
    await deliverInReverse(
      () => writeComment(fixation, sender, momentId),
      () => deleteData(`comments/${commentId}`),
    );
    expect((await readData(`moments/${momentId}`)).commentCount).toBe(1);
  });

  test('the fixation records the latest remaining message', async () => {
    await deliverInReverse(
      () => writeMessage(fixation, owner, { sentAt: new Date(1_000) }),
      () => writeMessage(fixation, viewer, { sentAt: new Date(2_000) }),
      () => writeMessage(fixation, sender, { id: 'latest', sentAt: new Date(3_000) }),
      () => deleteData('messages/latest'),
    );
    const { lastMessageAt, lastMessageAuthorId } = await readData(`fixations/${fixation.id}`);
    expect([lastMessageAt.toMillis(), lastMessageAuthorId]).toEqual([2_000, viewer.id]);
  });
});
