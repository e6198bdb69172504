import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
  children: ReactNode;
}

/** A label above a control, and the control's error or hint below it. */
export function Field({ label, error, hint, className = '', children }: FieldProps): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      <Text tone="secondary" className="self-start">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {!error && hint !== undefined && (
        <Text size="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
