import { useEffect, type ReactElement } from 'react';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { removeAbandonedFiles } from '@/lib/export/temporaryFiles';
import { useAccountSync } from '@/lib/hooks/useAccountSync';
import { useOfflineCache } from '@/lib/hooks/useOfflineCache';
import { useUserId } from '@/lib/hooks/useUserId';

/** The background work and overlays that last for as long as an account is signed in. */
export function AccountServices(): ReactElement {
  useAccountSync(useUserId());
  useOfflineCache();
  useEffect(() => void removeAbandonedFiles(), []);
  return (
    <>
      <ConfirmationHost />
      <ToastHost />
    </>
  );
}
