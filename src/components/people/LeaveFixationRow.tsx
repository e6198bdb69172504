import { useState, type ReactElement } from 'react';
import { ExportFirstButton } from '@/components/fixations/ExportFirstButton';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { ActionRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { callOperation } from '@/lib/data/operations';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { LogOutIcon } from '@/theme/icons';

export function LeaveFixationRow({ fixationId }: { fixationId: string }): ReactElement {
  const { goHome } = useLeaveScreen();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const leave = useAction(() => callOperation('leaveFixation', { fixationId }).then(goHome), {
    hasInlineError: true,
  });

  return (
    <>
      <ActionRow
        isDestructive
        icon={LogOutIcon}
        label="Leave this fixation"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Leave this fixation?" onClose={closeDialog}>
          <Text tone="secondary">
            You will need a new invite to come back. Your moments stay under your name, and you can
            remove them later from Profile.
          </Text>
          <ErrorText error={leave.error} />
          <ExportFirstButton fixationId={fixationId} onNavigate={closeDialog} />
          <Button variant="danger" label="Leave" isLoading={leave.isPending} onPress={leave.run} />
        </Dialog>
      )}
    </>
  );
}
