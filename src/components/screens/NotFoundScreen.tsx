import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { LinkIcon } from '@/theme/icons';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found" parentPath="/">
      <EmptyState
        icon={LinkIcon}
        title="This link leads nowhere"
        message="Check that the whole link was copied."
      >
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
