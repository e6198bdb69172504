import { useMutation } from '@tanstack/react-query';
import { AppError, getErrorCode } from '@/lib/domain/errors';
import { reconnectIfUnreachable } from '@/lib/session/reconnectIfUnreachable';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { showErrorToast } from '@/lib/stores/toasts';

interface ActionOptions {
  /** Set this when the screen shows `error` itself. Otherwise a failure shows as a toast. */
  hasInlineError?: boolean;
  /** Set this for an action that only touches the device. Others are refused while offline. */
  worksOffline?: boolean;
}

export interface Action<Input, Result> {
  run(input: Input): void;
  isPending: boolean;
  error: Error | null;
  /** The input of the latest run. */
  input: Input | undefined;
  result: Result | undefined;
}

/** Runs something that the user asked for, and tracks its progress and failure. */
export function useAction<Input = void, Result = void>(
  performAction: (input: Input) => Promise<Result>,
  { hasInlineError = false, worksOffline = false }: ActionOptions = {},
): Action<Input, Result> {
  const { mutate, isPending, error, variables, data } = useMutation<Result, Error, Input>({
    mutationFn: async (input) => {
      if (!worksOffline && useConnectionStore.getState().isOffline)
        throw new AppError('unreachable');
      return performAction(input);
    },
    onError: (failure) => {
      if (getErrorCode(failure) === 'unknown') console.error(failure);
      reconnectIfUnreachable(getErrorCode(failure));
      if (!hasInlineError) showErrorToast(failure);
    },
  });
  return { run: mutate, isPending, error, input: variables, result: data };
}
