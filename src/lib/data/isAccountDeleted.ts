import { getDocFromServer } from 'firebase/firestore';
import { getReference } from './documents';
import { withTimeout } from './timeouts';

export async function isAccountDeleted(userId: string): Promise<boolean> {
  const snapshot = await withTimeout(getDocFromServer(getReference('users', userId)));
  return !snapshot.exists();
}
