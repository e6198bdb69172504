import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from '@/lib/domain/routes';
import { useRouteId } from '@/lib/hooks/useRouteParams';

/** A chat's link opens its fixation on the Chat tab. */
export function ChatRedirect(): ReactElement {
  const fixationId = useRouteId('fixationId');
  return <Redirect href={`${routes.fixation(fixationId)}?tab=chat`} />;
}
