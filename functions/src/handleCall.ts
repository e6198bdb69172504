import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import * as z from 'zod/v3';
import { AppError, type ErrorCode } from '@/lib/domain/errors';
import { OPERATION_INPUTS, type OperationInput, type OperationName } from '@/lib/domain/operations';
import { completeSignUp } from './accounts/completeSignUp';
import { deleteAccount, previewAccountDeletion } from './accounts/deleteAccount';
import { listRetainedContent, removeRetainedContent } from './accounts/retainedContent';
import type { Caller, OperationHandler, ServerContext } from './context';
import { deleteContent } from './deletion/deleteContent';
import { createFixation, deleteFixation, updateLogTypes } from './fixations/fixationOperations';
import { releaseMedia } from './media/releaseMedia';
import { reserveMedia } from './media/reserveMedia';
import { acceptInvite, previewInvite } from './members/acceptInvite';
import { createInvite, revokeInvite } from './members/manageInvites';
import { changeRole, leaveFixation, removeMember } from './members/manageMembers';

const OPERATION_HANDLERS: { [Name in OperationName]: OperationHandler<Name> } = {
  completeSignUp,
  previewAccountDeletion,
  deleteAccount,
  listRetainedContent,
  removeRetainedContent,
  createFixation,
  updateLogTypes,
  deleteFixation,
  createInvite,
  revokeInvite,
  previewInvite,
  acceptInvite,
  changeRole,
  removeMember,
  leaveFixation,
  deleteContent,
  reserveMedia,
  releaseMedia,
};

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'signed-out': 'unauthenticated',
  'no-access': 'permission-denied',
  'invalid-input': 'invalid-argument',
};

const requestSchema = z.object({
  operation: z.object(OPERATION_INPUTS).keyof(),
  input: z.unknown(),
});

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new AppError('invalid-input', result.error.message);
  return result.data;
}

function runOperation<Name extends OperationName>(
  context: ServerContext,
  caller: Caller,
  name: Name,
  input: unknown,
): Promise<unknown> {
  const parsedInput = parseInput<unknown>(OPERATION_INPUTS[name], input) as OperationInput<Name>;
  return OPERATION_HANDLERS[name](context, caller, parsedInput);
}

export async function handleCall(
  context: ServerContext,
  request: CallableRequest,
): Promise<unknown> {
  try {
    if (!request.auth) throw new AppError('signed-out');
    const caller = {
      userId: request.auth.uid,
      authenticatedAt: request.auth.token.auth_time * 1000,
    };
    const { operation, input } = parseInput(requestSchema, request.data);
    return await runOperation(context, caller, operation, input);
  } catch (error) {
    if (error instanceof AppError) {
      const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, { code: error.code });
    }
    logger.error('Operation failed', error);
    throw new HttpsError('internal', 'Operation failed', { code: 'unknown' });
  }
}
