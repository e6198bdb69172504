import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { withFixationAccess } from '@/components/fixations/withFixationAccess';
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS, ROLE_TITLES } from '@/components/people/roles';
import { OverLimitBanner } from '@/components/plans/OverLimitBanner';
import { SeePlansButton } from '@/components/plans/SeePlansButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipSelect } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { createOpenInvitesSource } from '@/lib/data/members';
import { callOperation } from '@/lib/data/operations';
import { createId } from '@/lib/device/createId';
import { getDeviceDay } from '@/lib/device/deviceTime';
import { formatDay } from '@/lib/domain/formatting';
import { canManage, type FixationAccess } from '@/lib/domain/permissions';
import { getPeopleCapacity } from '@/lib/domain/plans';
import { routes } from '@/lib/domain/routes';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';
import { usePagedList } from '@/lib/hooks/usePagedList';
import { useShare } from '@/lib/hooks/useShare';
import { useUser } from '@/lib/hooks/useUser';
import type { Invite } from '@/lib/schemas/invite';
import type { GuestRole } from '@/lib/schemas/membership';
import { buildAppLink } from '@/lib/services/appConfig';
import { CopyIcon, LinkIcon, ShareIcon, UsersIcon } from '@/theme/icons';

function buildInvitation(fixationName: string, token: string): { message: string; url: string } {
  return {
    message: `Join me in ${fixationName} on Heartwood:`,
    url: buildAppLink(routes.invite(token)),
  };
}

function InviteCard({
  invite,
  fixationName,
}: {
  invite: Invite;
  fixationName: string;
}): ReactElement {
  const { shareLink, copyText } = useShare();
  const revocation = useAction(() => callOperation('revokeInvite', { token: invite.token }));
  const invitation = buildInvitation(fixationName, invite.token);
  return (
    <Card>
      <Text isMedium>
        {ROLE_TITLES[invite.role]} link, until{' '}
        {formatDay(getDeviceDay(invite.expiresAt), 'shortDayWithoutYear')}
      </Text>
      <Text size="caption" tone="cyan" selectable>
        {invitation.url}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={ShareIcon}
          label="Share"
          onPress={() => shareLink(invitation)}
        />
        <Button
          variant="secondary"
          icon={CopyIcon}
          label="Copy"
          onPress={() => copyText(invitation.url)}
        />
        <Button
          variant="dangerGhost"
          label="Revoke"
          className="ml-auto"
          isLoading={revocation.isPending}
          onPress={revocation.run}
        />
      </View>
    </Card>
  );
}

function Invites({ fixation }: FixationAccess): ReactElement {
  const now = useNow();
  const { shareLink } = useShare();
  const isFull = fixation.memberIds.length >= getPeopleCapacity(useUser().plan);
  const invites = usePagedList(createOpenInvitesSource(fixation.id));
  const openInvites = invites.items?.filter(({ expiresAt }) => expiresAt > now);
  // A retry reuses `requestId`, so a lost reply makes no second link.
  const [request, setRequest] = useState(() => ({
    requestId: createId(),
    role: 'editor' as GuestRole,
  }));
  const startRequest = (role: GuestRole): void => setRequest({ requestId: createId(), role });

  const creation = useAction(
    async () => {
      const { token } = await callOperation('createInvite', {
        ...request,
        fixationId: fixation.id,
      });
      startRequest(request.role);
      shareLink(buildInvitation(fixation.name, token));
    },
    { hasInlineError: true },
  );

  return (
    <Screen title="Invite" parentPath={routes.fixation(fixation.id)}>
      <OverLimitBanner />
      {isFull && (
        <Banner
          icon={UsersIcon}
          color="orange"
          message="This fixation is full. You can make a link, but it will be refused until there is room."
        >
          <SeePlansButton reason="people-limit" />
        </Banner>
      )}
      <Card>
        <Text>
          A link lets one person into {fixation.name}. It works for 7 days, in any browser.
        </Text>
        <Field label="Role" hint={ROLE_DESCRIPTIONS[request.role]}>
          <ChipSelect
            label="Role"
            options={ROLE_OPTIONS}
            value={request.role}
            onChange={startRequest}
          />
        </Field>
        <ErrorText error={creation.error} />
        <Button
          isLarge
          icon={LinkIcon}
          label="Create invite link"
          isLoading={creation.isPending}
          onPress={creation.run}
        />
      </Card>
      {openInvites?.length !== 0 && (
        <Section title="Open invites">
          {openInvites?.map((invite) => (
            <InviteCard key={invite.id} invite={invite} fixationName={fixation.name} />
          )) ?? <PendingState {...invites} />}
          {invites.hasMore && (
            <Button variant="secondary" label="Show more invites" onPress={invites.loadMore} />
          )}
        </Section>
      )}
    </Screen>
  );
}

export const InvitesScreen = withFixationAccess(Invites, canManage);
