import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { findDesignError } from '@/components/designer/findDesignError';
import { LogTypeDesigner } from '@/components/designer/LogTypeDesigner';
import { CoverPicker } from '@/components/fixations/CoverPicker';
import { TemplatePicker } from '@/components/fixations/TemplatePicker';
import { PreparedPhoto } from '@/components/media/PreparedPhoto';
import { openPlansOnLimit } from '@/components/plans/openPlansOnLimit';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { fetchDocument } from '@/lib/data/documents';
import { amendCreatedFixation } from '@/lib/data/fixations';
import { callOperation } from '@/lib/data/operations';
import { createId } from '@/lib/device/createId';
import type { PreparedMedia } from '@/lib/device/media/types';
import { describeError } from '@/lib/domain/errors';
import { createTemplateLogTypes } from '@/lib/domain/logTypes';
import { routes } from '@/lib/domain/routes';
import { getTemplate, parseTemplateKey, type TemplateKey } from '@/lib/domain/templates';
import { useAction } from '@/lib/hooks/useAction';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { useRouteParams } from '@/lib/hooks/useRouteParams';
import { uploadCover } from '@/lib/outbox/uploadCover';
import { nameSchema } from '@/lib/schemas/common';
import { waitForFixation } from '@/lib/session/waitForFixation';
import { showToast } from '@/lib/stores/toasts';

function FixationForm({ templateKey }: { templateKey: TemplateKey | null }): ReactElement {
  const outbox = useOutbox();
  // The id is made once, so a retry after a lost reply creates nothing twice.
  const [initialValues] = useState(() => ({
    fixationId: createId(),
    templateKey,
    name: templateKey ? getTemplate(templateKey).title : '',
    logTypes: createTemplateLogTypes(templateKey),
  }));
  const [values, setValues] = useState(initialValues);
  const firstSubmissionRef = useRef<typeof values | null>(null);
  const { replaceWith } = useLeaveScreen();
  const [cover, setCover] = useState<PreparedMedia | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const allowLeaving = useDiscardGuard(values !== initialValues || cover !== null);
  const nameError = nameSchema.safeParse(values.name).error?.issues[0]?.message;
  const formError = nameError ? 'Check the name.' : findDesignError(values.logTypes);

  async function createFixation(): Promise<void> {
    firstSubmissionRef.current ??= values;
    await callOperation('createFixation', values);
    const staleFixation =
      firstSubmissionRef.current !== values &&
      (await fetchDocument('fixations', values.fixationId));
    if (staleFixation) await amendCreatedFixation(staleFixation, values);
    if (cover) {
      await uploadCover(outbox, values.fixationId, cover).catch((error) =>
        showToast(`The cover wasn't added. ${describeError(error)}`, 'error'),
      );
    }
    await waitForFixation(values.fixationId);
    allowLeaving();
    replaceWith(routes.fixation(values.fixationId));
  }
  const creation = useAction(() => createFixation().catch(openPlansOnLimit), {
    hasInlineError: true,
  });

  function submitForm(): void {
    setShowsErrors(true);
    if (!formError) creation.run();
  }

  return (
    <Screen
      title="New fixation"
      parentPath="/"
      hasOwnScroll
      footer={
        <>
          <ErrorText message={showsErrors ? formError : null} error={creation.error} />
          <Button
            isLarge
            label="Create fixation"
            isLoading={creation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <LogTypeDesigner
        logTypes={values.logTypes}
        storedLogTypes={[]}
        showsErrors={showsErrors}
        onChange={(logTypes) => setValues({ ...values, logTypes })}
      >
        <CoverPicker
          templateKey={templateKey}
          preview={cover && <PreparedPhoto photo={cover} />}
          onPick={setCover}
          onRemove={() => setCover(null)}
        />
        <TextField
          label="Name"
          placeholder="Sunday walks"
          value={values.name}
          error={showsErrors ? nameError : undefined}
          onChangeText={(name) => setValues({ ...values, name })}
        />
        <Section title="Log types">
          <Text tone="secondary" className="-mt-2">
            What each moment can hold. You can change these later.
          </Text>
        </Section>
      </LogTypeDesigner>
    </Screen>
  );
}

export function NewFixationScreen(): ReactElement {
  const { template } = useRouteParams();
  if (template !== undefined)
    return <FixationForm key={template} templateKey={parseTemplateKey(template)} />;
  return (
    <Screen title="Choose a template" parentPath="/">
      <TemplatePicker onSelect={(templateKey) => router.setParams({ template: templateKey })} />
    </Screen>
  );
}
