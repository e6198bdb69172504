import { AppError } from '@/lib/domain/errors';
import { mergeLogTypes } from '@/lib/domain/logTypes';
import { countActiveLogTypes, findFixationLimitError, PLANS } from '@/lib/domain/plans';
import { areNamesEqual } from '@/lib/domain/text';
import type { LogType } from '@/lib/schemas/logType';
import type { User } from '@/lib/schemas/user';
import {
  assertAccess,
  assertNotArchived,
  assertNotOverLimit,
  requireOwner,
  requireUser,
} from '../access';
import type { OperationHandler } from '../context';
import {
  buildQuery,
  countDocuments,
  getReference,
  readDocument,
  runTransaction,
} from '../database';
import { getJobId, startFixationDeletion } from '../deletion/startDeletion';
import { createMembership } from '../members/memberships';

/** Renaming, reordering and removing are always allowed, so that a user can get under a limit. */
function assertLogTypesAllowed(owner: User, storedLogTypes: LogType[], logTypes: LogType[]): void {
  const activeIds = new Set(storedLogTypes.filter(({ removed }) => !removed).map(({ id }) => id));
  if (logTypes.every(({ id, removed }) => removed || activeIds.has(id))) return;
  assertNotOverLimit(owner);
  if (countActiveLogTypes(logTypes) > PLANS[owner.plan].limits.logTypes)
    throw new AppError('log-type-limit');
}

export const createFixation: OperationHandler<'createFixation'> = (serverContext, caller, input) =>
  runTransaction(serverContext, async (context) => {
    const { fixationId } = input;
    const user = await requireUser(context, caller);
    const existingFixation = await readDocument(context, 'fixations', fixationId);
    if (existingFixation?.ownerId === user.id) return;
    // Reusing the id of a fixation that is being deleted would expose what is left of it.
    const deletionJob = await readDocument(
      context,
      'jobs',
      getJobId({ kind: 'fixation', fixationId }),
    );
    assertAccess(!existingFixation && !deletionJob);

    const ownedCount = await countDocuments(
      context,
      buildQuery(context, 'fixations', { ownerId: user.id }),
    );
    const limitErrorCode = findFixationLimitError(user, ownedCount);
    if (limitErrorCode) throw new AppError(limitErrorCode);
    const logTypes = mergeLogTypes([], input.logTypes);
    assertLogTypesAllowed(user, [], logTypes);

    context.transaction.create(getReference(context, 'fixations', fixationId), {
      ownerId: user.id,
      name: input.name,
      coverId: null,
      templateKey: input.templateKey,
      logTypes,
      memberIds: [],
      archived: false,
      createdAt: new Date(),
      lastLogAt: null,
      lastMessageAt: null,
      lastMessageAuthorId: null,
    });
    createMembership(context, fixationId, user, 'owner');
  });

export const updateLogTypes: OperationHandler<'updateLogTypes'> = (serverContext, caller, input) =>
  runTransaction(serverContext, async (context) => {
    const { user, fixation } = await requireOwner(context, caller, input.fixationId);
    assertNotArchived(fixation);
    const logTypes = mergeLogTypes(fixation.logTypes, input.logTypes);
    assertLogTypesAllowed(user, fixation.logTypes, logTypes);
    context.transaction.update(getReference(context, 'fixations', fixation.id), { logTypes });
  });

export const deleteFixation: OperationHandler<'deleteFixation'> = (serverContext, caller, input) =>
  runTransaction(serverContext, async (context) => {
    const { fixation } = await requireOwner(context, caller, input.fixationId);
    if (!areNamesEqual(fixation.name, input.typedName)) throw new AppError('name-mismatch');
    startFixationDeletion(context, fixation.id);
  });
