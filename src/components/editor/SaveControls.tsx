import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/lib/hooks/useAction';
import { useEditorSession } from './editorContext';

function PreparationProgress(): ReactElement | null {
  const { totalCount, doneCount } = useStore(
    useEditorSession().state,
    (state) => state.preparation,
  );
  if (totalCount === 0) return null;
  return (
    <>
      <Text size="caption" tone="secondary">
        Preparing {doneCount + 1} of {totalCount}
      </Text>
      <ProgressBar label="Preparing photos and videos" fraction={doneCount / totalCount} />
    </>
  );
}

/** The editor's footer. `onQueued` is called once the submission is on the device's disk. */
export function SaveControls({ onQueued }: { onQueued(): void }): ReactElement {
  const session = useEditorSession();
  const errorSummary = useStore(session.state, ({ formErrors }) => formErrors?.summary);
  const storageError = useStore(session.state, (state) => state.storageError);

  const save = useAction(
    async () => {
      const outcome = await session.submit();
      if (outcome === 'queued') onQueued();
      return outcome;
    },
    { hasInlineError: true, worksOffline: true },
  );

  return (
    <>
      <PreparationProgress />
      <ErrorText message={errorSummary} error={storageError ?? save.error} />
      <Button
        isLarge
        label="Save"
        isLoading={save.isPending || save.result === 'queued'}
        onPress={save.run}
      />
    </>
  );
}
