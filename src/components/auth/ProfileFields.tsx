import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

type ProfileFieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'>;

export function DisplayNameField<Values extends FieldValues>(
  props: ProfileFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField {...props} label="Display name" autoComplete="name" autoCapitalize="words" />
  );
}

export function ReferralCodeField<Values extends FieldValues>(
  props: ProfileFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Referral code"
      placeholder="Optional"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
