import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CoverPicker } from '@/components/fixations/CoverPicker';
import { DeleteFixationDialog } from '@/components/fixations/DeleteFixationDialog';
import { withFixationAccess } from '@/components/fixations/withFixationAccess';
import { LeaveFixationRow } from '@/components/people/LeaveFixationRow';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { NameDialog } from '@/components/ui/NameDialog';
import { ActionRow, RowGroup, ToggleRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { updateFixation } from '@/lib/data/fixations';
import { setMuted } from '@/lib/data/members';
import { formatCount } from '@/lib/domain/formatting';
import { canLog, canManage, type FixationAccess } from '@/lib/domain/permissions';
import { countActiveLogTypes } from '@/lib/domain/plans';
import { routes } from '@/lib/domain/routes';
import { useAction } from '@/lib/hooks/useAction';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { uploadCover } from '@/lib/outbox/uploadCover';
import {
  ArchiveIcon,
  BellIcon,
  DownloadIcon,
  LayersIcon,
  PencilIcon,
  TrashIcon,
  UsersIcon,
} from '@/theme/icons';

function FixationSettings(access: FixationAccess): ReactElement {
  const { fixation, membership } = access;
  const outbox = useOutbox();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const coverRemoval = useAction(() => updateFixation(fixation.id, { coverId: null }));
  const archiving = useAction((archived: boolean) => updateFixation(fixation.id, { archived }));
  const muting = useAction((muted: boolean) => setMuted(membership.id, muted));

  return (
    <Screen title="Settings" parentPath={routes.fixation(fixation.id)}>
      {canManage(access) && (
        <>
          <CoverPicker
            templateKey={fixation.templateKey}
            coverId={fixation.coverId}
            onPick={(photo) => uploadCover(outbox, fixation.id, photo)}
            onRemove={coverRemoval.run}
          />
          <RowGroup>
            <ActionRow
              icon={PencilIcon}
              label="Rename"
              description={fixation.name}
              onPress={() => setOpenDialog('rename')}
            />
            <ActionRow
              icon={LayersIcon}
              label="Log types"
              description={`${countActiveLogTypes(fixation.logTypes)} in use`}
              onPress={() => router.push(routes.designer(fixation.id))}
            />
          </RowGroup>
        </>
      )}
      <RowGroup>
        <ActionRow
          icon={UsersIcon}
          label="Members"
          description={formatCount(fixation.memberIds.length, 'person', 'people')}
          onPress={() => router.push(routes.members(fixation.id))}
        />
        <ToggleRow
          icon={BellIcon}
          label="Mute"
          description="No notifications from this fixation"
          isOn={membership.muted}
          onChange={muting.run}
        />
        <ActionRow
          icon={DownloadIcon}
          label="Export"
          description="Every moment, photo and message"
          onPress={() => router.push(routes.exportFixation(fixation.id))}
        />
      </RowGroup>
      {canLog(access) && <ReminderSettings fixationId={fixation.id} />}
      {membership.role === 'owner' ? (
        <RowGroup>
          <ToggleRow
            icon={ArchiveIcon}
            label="Archive"
            description="Read-only for everyone until you restore it"
            isOn={fixation.archived}
            onChange={archiving.run}
          />
          <ActionRow
            isDestructive
            icon={TrashIcon}
            label="Delete fixation"
            onPress={() => setOpenDialog('delete')}
          />
        </RowGroup>
      ) : (
        <LeaveFixationRow fixationId={fixation.id} />
      )}
      {openDialog === 'rename' && (
        <NameDialog
          title="Rename"
          label="Name"
          initialName={fixation.name}
          saveName={(name) => updateFixation(fixation.id, { name })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DeleteFixationDialog fixation={fixation} onClose={closeDialog} />
      )}
    </Screen>
  );
}

export const FixationSettingsScreen = withFixationAccess(FixationSettings);
