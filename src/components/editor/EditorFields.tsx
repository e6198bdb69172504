import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { KIND_VIEWS } from '@/components/log-types/registry';
import { Field } from '@/components/ui/Field';
import { getInputContext } from '@/lib/device/locale';
import { listEditableLogTypes, resolveInput } from '@/lib/domain/momentForm';
import type { LogType } from '@/lib/schemas/logType';
import { useEditorSession } from './editorContext';
import { OccurrenceField } from './OccurrenceField';
import { TagsField } from './TagsField';

interface LogTypeFieldProps {
  logType: LogType;
  storedInput: unknown;
  savedValue: unknown;
  error: string | undefined;
}

/** Memoized, so that typing in one field does not render the others. */
const LogTypeField = memo(function LogTypeField({
  logType,
  storedInput,
  savedValue,
  error,
}: LogTypeFieldProps): ReactElement {
  const session = useEditorSession();
  const { id, kind, label, config } = logType;
  const { Input } = KIND_VIEWS[kind];
  return (
    <Field label={label} error={error}>
      <Input
        logTypeId={id}
        label={label}
        config={config}
        input={resolveInput(logType, storedInput, savedValue, getInputContext())}
        onChange={(newInput) => session.changeInput(id, newInput)}
      />
    </Field>
  );
});

export const EditorFields = memo(function EditorFields(): ReactElement {
  const session = useEditorSession();
  const { target, form, formErrors } = useStore(session.state);
  return (
    <View className="gap-6">
      {listEditableLogTypes(target.logTypes, form).map((logType) => (
        <LogTypeField
          key={logType.id}
          logType={logType}
          storedInput={form.inputs[logType.id]}
          savedValue={form.savedValues[logType.id]}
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
});
