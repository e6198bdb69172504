import { endLogin } from '@/lib/data/auth';
import { getOutbox } from '@/lib/outbox/deviceOutbox';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { unregisterFromPush } from './pushRegistration';

/** Signs out and removes the account's drafts. The change of login then clears its caches. */
export async function signOutAndErase(userId: string): Promise<void> {
  await unregisterFromPush();
  await getOutbox(userId).erase();
  useSessionStore.setState({ pendingPath: null, pendingSignUp: null, referralCode: '' });
  await endLogin();
}
