import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { installation } from '@/lib/device/installation';
import { useAction } from '@/lib/hooks/useAction';
import { useReleaseStore } from '@/lib/stores/releaseStore';
import { SparklesIcon } from '@/theme/icons';

/** Offers a new release. It belongs on Home, where a reload interrupts no form. */
export function UpdateBanner(): ReactElement | null {
  const isUpdateReady = useReleaseStore((state) => state.isUpdateReady);
  const update = useAction(installation.applyUpdate, { worksOffline: true });
  if (!isUpdateReady) return null;
  return (
    <Banner icon={SparklesIcon} color="purple" message="A new version is ready">
      <Button variant="ghost" label="Update" onPress={update.run} />
    </Banner>
  );
}
