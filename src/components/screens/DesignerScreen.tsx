import { useState, type ReactElement } from 'react';
import { findDesignError } from '@/components/designer/findDesignError';
import { LogTypeDesigner } from '@/components/designer/LogTypeDesigner';
import { withFixationAccess } from '@/components/fixations/withFixationAccess';
import { openPlansOnLimit } from '@/components/plans/openPlansOnLimit';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { callOperation } from '@/lib/data/operations';
import { canManage, type FixationAccess } from '@/lib/domain/permissions';
import { routes } from '@/lib/domain/routes';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';

function Designer({ fixation }: FixationAccess): ReactElement {
  const [editedLogTypes, setEditedLogTypes] = useState<typeof fixation.logTypes | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const logTypes = editedLogTypes ?? fixation.logTypes;
  const parentPath = routes.settings(fixation.id);
  const { goBack } = useLeaveScreen();
  const allowLeaving = useDiscardGuard(editedLogTypes !== null);

  async function saveLogTypes(): Promise<void> {
    await callOperation('updateLogTypes', { fixationId: fixation.id, logTypes });
    allowLeaving();
    goBack(parentPath);
  }
  const save = useAction(() => saveLogTypes().catch(openPlansOnLimit), { hasInlineError: true });

  function submitForm(): void {
    setShowsErrors(true);
    if (!findDesignError(logTypes)) save.run();
  }

  return (
    <Screen
      title="Log types"
      parentPath={parentPath}
      hasOwnScroll
      footer={
        <>
          <ErrorText message={showsErrors ? findDesignError(logTypes) : null} error={save.error} />
          <Button isLarge label="Save" isLoading={save.isPending} onPress={submitForm} />
        </>
      }
    >
      <LogTypeDesigner
        logTypes={logTypes}
        storedLogTypes={fixation.logTypes}
        showsErrors={showsErrors}
        onChange={setEditedLogTypes}
      >
        <Text tone="secondary">
          A new label shows everywhere. Removing hides a log type from new moments, and old ones
          keep their values.
        </Text>
      </LogTypeDesigner>
    </Screen>
  );
}

export const DesignerScreen = withFixationAccess(Designer, canManage);
