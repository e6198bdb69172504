import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { KIND_VIEWS } from '@/components/log-types/registry';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getInputContext } from '@/lib/device/locale';
import { getFieldInput, listEditableLogTypes } from '@/lib/domain/momentForm';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { useOutbox } from '@/lib/hooks/useOutbox';
import type { LogType } from '@/lib/schemas/logType';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { useEditorSession } from './editorContext';
import { OccurrenceField } from './OccurrenceField';
import { TagsField } from './TagsField';
import { UploadProgress } from './UploadProgress';

interface LogTypeFieldProps {
  logType: LogType;
  input: unknown;
  error: string | undefined;
}

/** Memoized, so that typing in one field does not render the others. */
const LogTypeField = memo(function LogTypeField({
  logType: { id, kind, label, config },
  input,
  error,
}: LogTypeFieldProps): ReactElement {
  const session = useEditorSession();
  const { Input } = KIND_VIEWS[kind];
  return (
    <Field label={label} error={error}>
      <Input
        logTypeId={id}
        label={label}
        config={config}
        input={input}
        onChange={(newInput) => session.changeInput(id, newInput)}
      />
    </Field>
  );
});

function EditorFields(): ReactElement {
  const session = useEditorSession();
  const { target, form, formErrors } = useStore(session.state);
  const context = getInputContext();
  return (
    <View className="gap-6">
      {listEditableLogTypes(target.logTypes, form).map((logType) => (
        <LogTypeField
          key={logType.id}
          logType={logType}
          input={getFieldInput(logType, form, context)}
          error={formErrors?.fields[logType.id]}
        />
      ))}
      <TagsField
        fixationId={target.fixationId}
        form={form}
        error={formErrors?.tags}
        onChange={session.changeForm}
      />
      <OccurrenceField form={form} error={formErrors?.occurrence} onChange={session.changeForm} />
    </View>
  );
}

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
