import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from '@/lib/domain/routes';

/** A chat's link opens its fixation on the Chat tab. */
export function ChatRedirect(): ReactElement {
  const { fixationId } = useLocalSearchParams<{ fixationId: string }>();
  return <Redirect href={`${routes.fixation(fixationId)}?tab=chat`} />;
}
