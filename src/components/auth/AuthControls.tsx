import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { getErrorCode } from '@/lib/domain/errors';

interface EmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing(): void;
}

export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Email"
      requiredMessage="Enter your email address."
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

interface SubmitButtonProps {
  label: string;
  isPending: boolean;
  error: unknown;
  onSubmit(): void;
}

/** A form's error and main button. The button offers a retry when the server was unreachable. */
export function SubmitButton({
  label,
  isPending,
  error,
  onSubmit,
}: SubmitButtonProps): ReactElement {
  const isRetry = getErrorCode(error) === 'unreachable';
  return (
    <>
      <ErrorText error={error} />
      <Button
        isLarge
        label={isRetry ? 'Try again' : label}
        isLoading={isPending}
        onPress={onSubmit}
        className="mt-2"
      />
    </>
  );
}

export function AuthLink({ href, label }: { href: string; label: string }): ReactElement {
  return (
    <TouchableLink href={href} className="min-h-11 justify-center rounded-input">
      <Text isMedium tone="purple">
        {label}
      </Text>
    </TouchableLink>
  );
}
