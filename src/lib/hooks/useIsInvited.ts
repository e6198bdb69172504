import { routes } from '@/lib/domain/routes';
import { useSessionStore } from '@/lib/stores/sessionStore';

/** Whether an invite link is waiting for the user to sign in. */
export function useIsInvited(): boolean {
  return useSessionStore(({ pendingPath }) => pendingPath?.startsWith(routes.invite('')) ?? false);
}
