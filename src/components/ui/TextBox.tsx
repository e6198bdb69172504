import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/theme/tokens';

export interface TextBoxProps extends TextInputProps {
  /** The accessible name. `TextField` also shows it. */
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  isInvalid = false,
  className = '',
  ...props
}: TextBoxProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      keyboardAppearance="dark"
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.purple}
      selectionColor={Platform.select({ ios: colors.purple })}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      className={`min-h-12 min-w-0 rounded-input border bg-row px-3 py-3 font-regular text-input text-primary web:outline-2 web:-outline-offset-2 web:outline-purple web:focus-visible:outline ${isInvalid ? 'border-red' : 'border-row'} ${props.multiline ? 'web:[field-sizing:content]' : ''} ${className}`}
    />
  );
}
