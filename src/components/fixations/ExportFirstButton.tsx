import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { routes } from '@/lib/domain/routes';
import { DownloadIcon } from '@/theme/icons';

/** Offers an export of the fixation `fixationId`, or of the whole account without it. */
export function ExportFirstButton({
  fixationId,
  onNavigate,
}: {
  fixationId?: string;
  onNavigate?(): void;
}): ReactElement {
  function openExport(): void {
    onNavigate?.();
    router.push(fixationId ? routes.exportFixation(fixationId) : '/export');
  }
  return (
    <Button
      variant="secondary"
      icon={DownloadIcon}
      label="Export a copy first"
      onPress={openExport}
    />
  );
}
