import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { withFixationAccess } from '@/components/fixations/withFixationAccess';
import { Avatar } from '@/components/people/Avatar';
import { LeaveFixationRow } from '@/components/people/LeaveFixationRow';
import { MemberDialog } from '@/components/people/MemberDialog';
import { ROLE_TITLES } from '@/components/people/roles';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { PendingState } from '@/components/ui/States';
import { canManage, type FixationAccess } from '@/lib/domain/permissions';
import { routes } from '@/lib/domain/routes';
import { useMembers } from '@/lib/hooks/usePeople';
import { EllipsisIcon, UserPlusIcon } from '@/theme/icons';

const MEMBERS_PAGE_SIZE = 25;

function Members(access: FixationAccess): ReactElement {
  const { fixation, membership } = access;
  const members = useMembers(fixation.id, MEMBERS_PAGE_SIZE);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.items?.find(({ id }) => id === selectedId);
  const isOwner = membership.role === 'owner';

  return (
    <Screen
      title="Members"
      parentPath={routes.fixation(fixation.id)}
      footer={
        canManage(access) && (
          <Button
            isLarge
            icon={UserPlusIcon}
            label="Invite"
            onPress={() => router.push(routes.invites(fixation.id))}
          />
        )
      }
    >
      {members.items ? (
        <RowGroup>
          {members.items.map((member) => (
            <Row
              key={member.id}
              leading={<Avatar person={member} size="medium" />}
              label={member.displayName}
              description={ROLE_TITLES[member.role] + (member.id === membership.id ? ' · you' : '')}
            >
              {isOwner && member.role !== 'owner' && (
                <IconButton
                  icon={EllipsisIcon}
                  label={`Manage ${member.displayName}`}
                  className="-mr-2"
                  onPress={() => setSelectedId(member.id)}
                />
              )}
            </Row>
          ))}
        </RowGroup>
      ) : (
        <PendingState {...members} />
      )}
      {members.hasMore && (
        <Button variant="secondary" label="Show more members" onPress={members.loadMore} />
      )}
      {!isOwner && <LeaveFixationRow fixationId={fixation.id} />}
      {selectedMember && selectedMember.role !== 'owner' && (
        <MemberDialog
          member={selectedMember}
          role={selectedMember.role}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}

export const MembersScreen = withFixationAccess(Members);
