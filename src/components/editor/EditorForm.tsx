import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { useEditorSession } from './editorContext';
import { EditorFields } from './EditorFields';
import { SaveControls } from './SaveControls';
import { UploadProgress } from './UploadProgress';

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
  const draftId = useStore(session.state, ({ target }) => target.id);
  const hasChanges = useStore(session.state, (state) => state.hasChanges);
  const [isUploading, setIsUploading] = useState(false);

  function handleQueued(): void {
    const hasFiles = outbox.drafts
      .getState()
      .items.some(({ id, files }) => id === draftId && files.length > 0);
    if (hasFiles && !useConnectionStore.getState().isOffline) setIsUploading(true);
    else goBack(parentPath);
  }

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

  if (isUploading) {
    return (
      <Screen title={title} parentPath={parentPath}>
        <UploadProgress draftId={draftId} parentPath={parentPath} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      parentPath={parentPath}
      actions={hasChanges && <Button variant="ghost" label="Discard" onPress={discard.run} />}
      footer={<SaveControls onQueued={handleQueued} />}
    >
      <EditorFields />
    </Screen>
  );
}
