import type { ReactElement } from 'react';
import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps extends TextBoxProps {
  error?: string;
  hint?: string;
}

export function TextField({ error, hint, className, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={props.label} error={error} hint={hint} className={className}>
      <TextBox {...props} isInvalid={error !== undefined} />
    </Field>
  );
}
