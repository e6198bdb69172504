import { router } from 'expo-router';
import { getErrorCode } from '@/lib/domain/errors';
import { isPlanErrorCode } from '@/lib/domain/plans';
import { routes } from '@/lib/domain/routes';

/** Opens Plans over the current screen when `error` is a plan limit, and rethrows any other. */
export function openPlansOnLimit(error: unknown): void {
  const errorCode = getErrorCode(error);
  if (!isPlanErrorCode(errorCode)) throw error;
  router.push(routes.plans(errorCode));
}
