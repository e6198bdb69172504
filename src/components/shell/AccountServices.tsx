import type { ReactElement } from 'react';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAccountSync } from '@/lib/hooks/useAccountSync';
import { useOfflineCache } from '@/lib/hooks/useOfflineCache';
import { useUserId } from '@/lib/hooks/useUserId';

/** The background work and overlays that last for as long as an account is signed in. */
export function AccountServices(): ReactElement {
  useAccountSync(useUserId());
  useOfflineCache();
  return (
    <>
      <ConfirmationHost />
      <ToastHost />
    </>
  );
}
