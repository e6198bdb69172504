import { signOutOfFirebase } from '@/lib/data/auth';
import { getOutbox } from '@/lib/outbox/deviceOutbox';
import { removeComposerTexts } from '@/lib/stores/composerStore';
import { useSessionStore } from '@/lib/stores/sessionStore';

/** Signs out and removes the account's drafts. The change of login then clears its caches. */
export async function signOutAndErase(userId: string): Promise<void> {
  await getOutbox(userId).erase();
  removeComposerTexts(userId);
  useSessionStore.setState({ pendingPath: null, pendingSignUp: null, referralCode: '' });
  await signOutOfFirebase();
}
