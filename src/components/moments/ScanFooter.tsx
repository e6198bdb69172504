import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { PendingState } from '@/components/ui/States';
import type { ScannedMoments } from '@/lib/hooks/useMomentScan';

/** The loading state, the error or the button for more, under the results of `scan`. */
export function ScanFooter({
  scan,
  moreLabel,
}: {
  scan: ScannedMoments;
  moreLabel: string;
}): ReactElement | null {
  if (!scan.items || scan.error) return <PendingState {...scan} />;
  return scan.hasMore ? (
    <Button
      variant="secondary"
      label={moreLabel}
      isLoading={scan.isFetching}
      onPress={scan.loadMore}
    />
  ) : null;
}
