import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { CircleAlertIcon } from '@/theme/icons';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function returnHome(): void {
    router.replace('/');
    void retry();
  }

  return (
    <View role="main" className="flex-1 justify-center bg-page">
      <EmptyState
        icon={CircleAlertIcon}
        title="This screen stopped working"
        message="Your moments and drafts are safe."
      >
        <Button label="Go to Home" onPress={returnHome} />
        <Button variant="ghost" label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </View>
  );
}
