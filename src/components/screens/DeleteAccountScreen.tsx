import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ReauthenticationForm } from '@/components/auth/ReauthenticationForm';
import { ExportFirstButton } from '@/components/fixations/ExportFirstButton';
import { describeStoredContent } from '@/components/profile/describeStoredContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { callOperation } from '@/lib/data/operations';
import { getErrorCode } from '@/lib/domain/errors';
import { useAction } from '@/lib/hooks/useAction';
import { useUser } from '@/lib/hooks/useUser';
import { signOutAndErase } from '@/lib/session/signOut';

function DeletionSummary({ onSignInExpired }: { onSignInExpired(): void }): ReactElement {
  const user = useUser();
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    queryKey: ['accountDeletion'],
    queryFn: () => callOperation('previewAccountDeletion', {}),
    gcTime: 0,
  });
  const deletion = useAction(
    async () => {
      try {
        await callOperation('deleteAccount', {});
        await signOutAndErase(user.id);
      } catch (failure) {
        if (getErrorCode(failure) !== 'recent-sign-in-required') throw failure;
        onSignInExpired();
      }
    },
    { hasInlineError: true },
  );

  if (!preview) return <PendingState error={error} retry={refetch} />;
  return (
    <>
      <Card>
        <Text headingLevel={2}>What will be deleted</Text>
        <Text tone="secondary">
          Your {describeStoredContent(preview)}, also in fixations that you have left. Your
          reactions, tree, highlights, unsent drafts and login go too. This can&apos;t be undone.
        </Text>
      </Card>
      {user.plan !== 'free' && (
        <Banner
          color="orange"
          message="Deleting your account doesn't cancel your subscription. Cancel it in the store first."
        />
      )}
      {preview.ownedFixations.length > 0 && (
        <Section title="Fixations that you own">
          <RowGroup>
            {preview.ownedFixations.map(({ id, name, heirName }) => (
              <Row
                key={id}
                label={name}
                description={heirName === null ? 'Will be deleted' : `Passes to ${heirName}`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <ErrorText error={deletion.error} />
      <ExportFirstButton />
      <Button
        isLarge
        variant="danger"
        label="Delete my account"
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const [isVerified, setIsVerified] = useState(false);
  return (
    <Screen title="Delete account" parentPath="/profile" width="form">
      {isVerified ? (
        <DeletionSummary onSignInExpired={() => setIsVerified(false)} />
      ) : (
        <ReauthenticationForm onSuccess={() => setIsVerified(true)} />
      )}
    </Screen>
  );
}
