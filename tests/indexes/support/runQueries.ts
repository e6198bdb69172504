import { createCommentsSource, createMessagesSource } from '@/lib/data/conversations';
import { exportSource } from '@/lib/data/exportSource';
import { createFixationsSource } from '@/lib/data/fixations';
import { createHighlightsSource } from '@/lib/data/highlights';
import {
  createMembersSource,
  createOpenInvitesSource,
  createOwnMembershipsSource,
} from '@/lib/data/members';
import { createMomentsSource, fetchMomentCounts } from '@/lib/data/moments';
import { advanceScan, createDayScan, createNarrowestScan } from '@/lib/data/momentScans';
import { createOwnReactionSource, createReactionsSource } from '@/lib/data/reactions';
import { fetchDeckBatch } from '@/lib/data/reviews';
import { fetchAuthorOptions, fetchTagOptions } from '@/lib/data/searchOptions';
import {
  createFixationSummariesSource,
  createTopTagsSource,
  createUserSummariesSource,
  createYearSummariesSource,
} from '@/lib/data/summaries';
import { createNoticesSource } from '@/lib/data/users';
import { DAY_MS } from '@/lib/domain/days';
import { setAppConfig } from '@/lib/services/appConfig';
import { LOOPBACK_HOST, PORTS } from '../../../dev/addresses';
import { runScheduledJobs } from '../../../functions/src/scheduledJobs';
import { createClientAuth } from '../../functions/support/clients';
import * as isolatedData from '../../functions/support/isolatedData';
import {
  callOperation,
  resetServer,
  runTriggers,
  server,
} from '../../functions/support/isolatedServer';
import { createAccount, createFixation } from '../../support/testData';

/** Accepts a live source or a paged source. */
function readFirstValue(source) {
  let subscription;
  return new Promise((resolve, reject) => {
    subscription = source.subscribe(resolve, reject);
  }).finally(() => (subscription.unsubscribe ?? subscription)());
}

/** Runs the data layer's queries as a signed-in owner, so one that the rules deny fails too. */
export async function runAppQueries() {
  const account = await createAccount();
  const fixation = await createFixation(account);
  const moment = { id: 'moment', fixationId: fixation.id };
  setAppConfig({
    auth: await createClientAuth(account),
    firestoreSettings: { host: `${LOOPBACK_HOST}:${PORTS.firestore}`, ssl: false },
  });

  const sources = [
    createFixationsSource(account.id),
    createOwnMembershipsSource(account.id),
    createHighlightsSource(account.id),
    createNoticesSource(account.id),
    createUserSummariesSource(account.id),
    createMomentsSource(fixation.id),
    createMessagesSource(fixation.id),
    createMembersSource(fixation.id, 10),
    createOpenInvitesSource(fixation.id),
    createFixationSummariesSource(fixation.id),
    createTopTagsSource(fixation.id, 10),
    createYearSummariesSource([fixation.id], 2026),
    createCommentsSource(fixation.id, moment.id),
    createReactionsSource(moment),
    createOwnReactionSource(moment, account.id),
  ];
  await Promise.all([
    ...sources.map(readFirstValue),
    fetchMomentCounts(fixation.id, account.id),
    exportSource.fetchAccount(account.id, () => undefined),
    exportSource.fetchFixation(fixation.id, () => undefined),
    fetchTagOptions([fixation.id]),
    fetchAuthorOptions([fixation.id]),
    fetchDeckBatch(account.id, fixation, null),
    advanceScan(createDayScan([fixation.id], ['2026-08-15']), 10),
    createNarrowestScan([fixation.id], [['soup'], ['walk']]),
  ]);
}

/** Runs the operations, triggers and scheduled jobs that query, in the isolated project. */
export async function runServerQueries() {
  await resetServer();
  const owner = await isolatedData.createUser();
  const fixation = await isolatedData.createFixation(owner);
  const editor = await isolatedData.createMember(fixation);
  await isolatedData.writeAllContentKinds(fixation, editor);
  await runTriggers();
  await runScheduledJobs(server, Date.now() + 32 * DAY_MS);

  await callOperation(editor, 'leaveFixation', { fixationId: fixation.id });
  await callOperation(editor, 'listRetainedContent');
  await callOperation(editor, 'removeRetainedContent', { fixationId: fixation.id });
  await callOperation(owner, 'previewAccountDeletion');
  await callOperation(owner, 'deleteAccount');
  await runTriggers();
}
