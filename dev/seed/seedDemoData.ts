import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { addDays, DAY_MS, getMonth } from '@/lib/domain/days';
import { getReactionId } from '@/lib/domain/documentIds';
import { getHighlightDueAt } from '@/lib/domain/highlights';
import { getInstant, getLocalDay } from '@/lib/domain/timeZones';
import { recordLastMessage } from '../../functions/src/conversations/activity';
import type { ServerContext } from '../../functions/src/context';
import { getReference } from '../../functions/src/database';
import { changePlan } from '../../functions/src/accounts/plans';
import { generateDueHighlights } from '../../functions/src/highlights/highlightCards';
import { reconcileMoment } from '../../functions/src/summaries/reconcileMoment';
import { runWithoutTriggers } from '../backend/withoutTriggers';
import {
  buildMomentDocument,
  seedAccount,
  seedFixation,
  seedMember,
  type SeededFixation,
} from './builders';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, type DemoUser } from './demoAccounts';
import { DEMO_FIXATIONS, type DemoFixation } from './demoFixations';
import { generatePicture } from './pictures/generatePicture';
import { seedPhoto } from './seedPhoto';

/** Fourteen months. */
const HISTORY_DAYS = 425;
const PICTURE_SIZE = { width: 1200, height: 900 };
const MESSAGE_INTERVAL_MS = 7 * 60_000;
const REACTION_CYCLE = ['❤️', '🔥', '😂', null, '👏', null];
const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

interface DemoScope {
  context: ServerContext;
  userIds: Record<DemoUser, string>;
  demo: DemoFixation;
  fixation: SeededFixation;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

async function seedDemoMoment(
  { context, userIds, demo, fixation }: DemoScope,
  index: number,
): Promise<string> {
  const { scenes, tags, values, comment } = getCyclicItem(demo.entries, index);
  const momentId = randomUUID();
  const fixationId = fixation.id;
  const authorId = userIds[getCyclicItem(demo.authors, index)];
  const responderId = userIds[getCyclicItem(demo.authors, index + 1)];
  const emoji = responderId === authorId ? null : getCyclicItem(REACTION_CYCLE, index);
  const day = addDays(
    getLocalDay(Date.now(), timeZone),
    -demo.latestDaysAgo - index * demo.intervalDays,
  );
  const occurredAt = getInstant(`${day}T${18 + (index % 3)}:${10 + ((index * 17) % 50)}`, timeZone);

  const mediaScope = {
    ownerId: authorId,
    fixationId,
    parent: { kind: 'moment', id: momentId },
  } as const;
  const photos = await Promise.all(
    scenes.map(async (scene) =>
      seedPhoto(
        context,
        mediaScope,
        await generatePicture(scene, index + demo.intervalDays, PICTURE_SIZE),
      ),
    ),
  );
  await getReference(context, 'moments', momentId).create({
    ...buildMomentDocument(fixation, {
      authorId,
      values: photos.length > 0 ? { ...values, photos } : values,
      tags,
      occurredAt,
      timeZone,
    }),
    reactionCounts: emoji ? { [emoji]: 1 } : {},
    commentCount: comment ? 1 : 0,
  });
  if (emoji)
    await getReference(context, 'reactions', getReactionId(momentId, responderId)).create({
      fixationId,
      momentId,
      userId: responderId,
      emoji,
    });
  if (comment)
    await getReference(context, 'comments', randomUUID()).create({
      fixationId,
      momentId,
      authorId: responderId,
      text: comment,
      createdAt: new Date(occurredAt),
    });
  return momentId;
}

async function seedDemoChat({ context, userIds, demo, fixation }: DemoScope): Promise<void> {
  for (const [index, [user, text]] of demo.chat.entries()) {
    const sentAt = new Date(Date.now() - (demo.chat.length - index) * MESSAGE_INTERVAL_MS);
    await getReference(context, 'messages', randomUUID()).create({
      fixationId: fixation.id,
      authorId: userIds[user],
      text,
      imageId: null,
      sentAt,
    });
  }
  await recordLastMessage(context, fixation.id);
}

/** Resolves to the ids of the fixation's moments. */
async function seedDemoFixation(
  context: ServerContext,
  userIds: DemoScope['userIds'],
  demo: DemoFixation,
): Promise<string[]> {
  const [owner, ...editors] = demo.authors;
  const fixation = await seedFixation(context, userIds[owner], demo.templateKey, {
    name: demo.name,
  });
  for (const user of editors) await seedMember(context, fixation, userIds[user], 'editor');
  for (const user of demo.viewers) await seedMember(context, fixation, userIds[user], 'viewer');
  if (demo.coverScene) {
    const mediaScope = {
      ownerId: fixation.ownerId,
      fixationId: fixation.id,
      parent: { kind: 'cover', id: fixation.id },
    } as const;
    const cover = await seedPhoto(
      context,
      mediaScope,
      await generatePicture(demo.coverScene, 1, PICTURE_SIZE),
    );
    await getReference(context, 'fixations', fixation.id).update({ coverId: cover.id });
  }

  const scope = { context, userIds, demo, fixation };
  await seedDemoChat(scope);
  const momentCount = Math.ceil((HISTORY_DAYS - demo.latestDaysAgo) / demo.intervalDays);
  return pLimit(4).map(Array.from({ length: momentCount }), (_, index) =>
    seedDemoMoment(scope, index),
  );
}

async function seedDemoAccounts(context: ServerContext): Promise<DemoScope['userIds']> {
  const createdAt = Date.now() - HISTORY_DAYS * DAY_MS;
  const nextHighlightAt = getHighlightDueAt(getMonth(getLocalDay(createdAt, timeZone)), timeZone);
  const userIds: Record<string, string> = {};
  for (const [user, { email, displayName }] of Object.entries(DEMO_ACCOUNTS)) {
    const userId = await seedAccount(context, {
      email,
      displayName,
      password: DEMO_PASSWORD,
      timeZone,
    });
    await getReference(context, 'users', userId).update({
      createdAt: new Date(createdAt),
      nextHighlightAt: new Date(nextHighlightAt),
    });
    userIds[user] = userId;
  }
  return userIds as DemoScope['userIds'];
}

export function seedDemoData(serverContext: ServerContext): Promise<void> {
  const context = { ...serverContext, pushService: undefined };
  return runWithoutTriggers(async () => {
    const userIds = await seedDemoAccounts(context);
    await changePlan(context, userIds.theo, 'hobby', Date.now() + 365 * DAY_MS);
    for (const demo of DEMO_FIXATIONS) {
      for (const momentId of await seedDemoFixation(context, userIds, demo))
        await reconcileMoment(context, momentId);
    }
    await generateDueHighlights(context, Date.now());
  });
}
