import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/fixations/Cover';
import { ROLE_DESCRIPTIONS } from '@/components/people/roles';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { callOperation } from '@/lib/data/operations';
import type { OperationResult } from '@/lib/domain/operations';
import { routes } from '@/lib/domain/routes';
import { isolateName } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/useAction';
import { useRouteId } from '@/lib/hooks/useRouteParams';
import { inviteTokenSchema } from '@/lib/schemas/invite';
import { waitForFixation } from '@/lib/session/waitForFixation';
import { LinkIcon } from '@/theme/icons';

async function previewInvite(token: string): Promise<OperationResult<'previewInvite'>> {
  return inviteTokenSchema.safeParse(token).success
    ? callOperation('previewInvite', { token })
    : { outcome: 'invalid' };
}

async function acceptInvite(token: string): Promise<OperationResult<'acceptInvite'>> {
  const result = await callOperation('acceptInvite', { token });
  if ('fixationId' in result) await waitForFixation(result.fixationId);
  return result;
}

function Invitation({ token }: { token: string }): ReactElement {
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({ queryKey: ['invite', token], queryFn: () => previewInvite(token), gcTime: 0 });
  const acceptance = useAction(() => acceptInvite(token), { hasInlineError: true });
  const latestResult = acceptance.result ?? preview;

  if (!preview || !latestResult) return <PendingState error={error} retry={refetch} />;
  if ('fixationId' in latestResult)
    return <Redirect href={routes.fixation(latestResult.fixationId)} />;
  if (preview.outcome !== 'open' || latestResult.outcome === 'invalid') {
    return (
      <EmptyState
        icon={LinkIcon}
        title="This invite is no longer valid"
        message="Ask the person who sent it for a new link."
      >
        <Button variant="secondary" label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }

  const fullMessage = `This fixation is full, so you can't join yet. ${preview.ownerName} has been told, and this link will work once there is room.`;
  return (
    <>
      <View className="overflow-hidden rounded-card bg-card">
        <Cover templateKey={preview.templateKey} iconSize={56} className="h-44" />
        <View className="gap-2 p-5">
          <Text size="reading" tone="secondary">
            {isolateName(preview.ownerName)} invited you to
          </Text>
          <Text headingLevel={2} size="title">
            {preview.fixationName}
          </Text>
          <Text size="reading" tone="secondary">
            {ROLE_DESCRIPTIONS[preview.role]}
          </Text>
        </View>
      </View>
      <ErrorText
        message={latestResult.outcome === 'full' ? fullMessage : null}
        error={acceptance.error}
      />
      <Button isLarge label="Accept" isLoading={acceptance.isPending} onPress={acceptance.run} />
      <Button isLarge variant="secondary" label="Decline" onPress={() => router.dismissTo('/')} />
    </>
  );
}

export function InviteLandingScreen(): ReactElement {
  const token = useRouteId('token');
  return (
    <Screen title="Invite" parentPath="/" width="form">
      <Invitation key={token} token={token} />
    </Screen>
  );
}
