import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { useEditorSession } from './editorContext';
import { EditorFields } from './EditorFields';
import { UploadProgress } from './UploadProgress';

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

export function EditorForm({
  title,
  parentPath,
}: {
  title: string;
  parentPath: string;
}): ReactElement {
  const session = useEditorSession();
  const outbox = useOutbox();
  const { goBack } = useLeaveScreen();
  const { target, hasChanges, formErrors, storageError } = useStore(session.state);

  const save = useAction(
    async (): Promise<'invalid' | 'uploading' | 'closed'> => {
      if ((await session.submit()) === 'invalid') return 'invalid';
      const hasFiles = outbox.drafts
        .getState()
        .items.some(({ id, files }) => id === target.id && files.length > 0);
      if (hasFiles && !useConnectionStore.getState().isOffline) return 'uploading';
      goBack(parentPath);
      return 'closed';
    },
    { hasInlineError: true, worksOffline: true },
  );

  const discard = useAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you have not saved here will be removed.',
        confirmLabel: 'Discard',
      });
      if (!isConfirmed) return;
      await session.discard();
      goBack(parentPath);
    },
    { worksOffline: true },
  );

  if (save.result === 'uploading') {
    return (
      <Screen title={title} parentPath={parentPath}>
        <UploadProgress draftId={target.id} parentPath={parentPath} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      parentPath={parentPath}
      actions={hasChanges && <Button variant="ghost" label="Discard" onPress={discard.run} />}
      footer={
        <>
          <PreparationProgress />
          <ErrorText message={formErrors?.summary} error={storageError ?? save.error} />
          <Button
            isLarge
            label="Save"
            isLoading={save.isPending || save.result === 'closed'}
            onPress={save.run}
          />
        </>
      }
    >
      <EditorFields />
    </Screen>
  );
}
