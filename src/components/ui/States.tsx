import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { describeErrorCode, getErrorCode, type ErrorCode } from '@/lib/domain/errors';
import { CircleAlertIcon, CloudOffIcon, LockIcon, type LucideIcon } from '@/theme/icons';
import { colors } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-form items-center gap-3 self-center px-5 py-12">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-row">
        <Icon icon={icon} color="purple" size={28} />
      </View>
      <Text headingLevel={2} size="heading" className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="mb-2 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View className="items-center py-12">
      <ActivityIndicator aria-label="Loading" color={colors.purple} />
    </View>
  );
}

const ERROR_HEADINGS: Partial<Record<ErrorCode, { icon: LucideIcon; title: string }>> = {
  unreachable: { icon: CloudOffIcon, title: 'This needs a connection' },
  'no-access': { icon: LockIcon, title: 'No access' },
};

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const errorCode = getErrorCode(error);
  const heading = ERROR_HEADINGS[errorCode] ?? { icon: CircleAlertIcon, title: "This didn't load" };
  return (
    <EmptyState {...heading} message={describeErrorCode(errorCode)}>
      {errorCode === 'no-access' ? (
        <Button variant="secondary" label="Go to Home" onPress={() => router.dismissTo('/')} />
      ) : (
        <Button variant="secondary" label="Try again" onPress={onRetry} />
      )}
    </EmptyState>
  );
}

/** What to show in place of data that has not loaded. */
export function PendingState({ error, retry }: { error: unknown; retry(): void }): ReactElement {
  return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
}
