import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, PendingState } from '@/components/ui/States';
import { signInFlows } from '@/lib/device/signIn/signInFlows';
import { LockIcon } from '@/theme/icons';

/** Shown in the sign-in popup until its opener receives the result and closes it. */
export function SignInCallbackScreen(): ReactElement {
  const {
    data: isDelivered,
    error,
    refetch,
  } = useQuery({ queryKey: ['signInRedirect'], queryFn: signInFlows.completeRedirect });

  if (isDelivered === false) return <Redirect href="/" />;
  return (
    <View role="main" className="flex-1 justify-center bg-page">
      {isDelivered ? (
        <EmptyState
          icon={LockIcon}
          title="Back to Heartwood"
          message="You can close this window."
        />
      ) : (
        <PendingState error={error} retry={refetch} />
      )}
    </View>
  );
}
