import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/v3';
import { useAction } from '@/lib/hooks/useAction';
import { nameSchema } from '@/lib/schemas/common';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';
import { FormTextField } from './FormTextField';

const formSchema = z.object({ name: nameSchema });

interface NameDialogProps {
  title: string;
  label: string;
  initialName: string;
  saveName(name: string): Promise<void>;
  onClose(): void;
}

export function NameDialog({
  title,
  label,
  initialName,
  saveName,
  onClose,
}: NameDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const save = useAction((name: string) => saveName(name).then(onClose), { hasInlineError: true });
  const submitForm = handleSubmit(({ name }) => save.run(name));
  return (
    <Dialog title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={label}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <ErrorText error={save.error} />
      <Button label="Save" isLoading={save.isPending} onPress={submitForm} />
    </Dialog>
  );
}
