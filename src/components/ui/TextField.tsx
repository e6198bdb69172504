import type { ReactElement } from 'react';
import { Field } from './Field';
import { PasswordBox } from './PasswordBox';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps extends TextBoxProps {
  error?: string;
  hint?: string;
}

export function TextField({ error, hint, className, ...props }: TextFieldProps): ReactElement {
  const Box = props.secureTextEntry ? PasswordBox : TextBox;
  return (
    <Field label={props.label} error={error} hint={hint} className={className}>
      <Box {...props} isInvalid={error !== undefined} />
    </Field>
  );
}
