import { endLapsedPlans } from './accounts/plans';
import type { ServerContext } from './context';
import { waitForAllTasks } from './database';
import { resumeStalledJobs } from './deletion/runDeletionJob';
import { generateDueHighlights } from './highlights/highlightCards';
import { sweepMedia } from './media/attachments';
import { expireInvites } from './members/manageInvites';

/** Every job is a function of `now` and catches up on whatever earlier runs missed. */
export function runScheduledJobs(context: ServerContext, now: number): Promise<void> {
  const jobs = [
    generateDueHighlights,
    endLapsedPlans,
    resumeStalledJobs,
    sweepMedia,
    expireInvites,
  ];
  return waitForAllTasks(jobs.map((runJob) => runJob(context, now)));
}
