import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipSelect } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { callOperation } from '@/lib/data/operations';
import { useAction } from '@/lib/hooks/useAction';
import type { GuestRole, Membership } from '@/lib/schemas/membership';
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from './roles';

interface MemberDialogProps {
  member: Membership;
  role: GuestRole;
  onClose(): void;
}

/** The owner's controls for one other member. */
export function MemberDialog({
  member: { fixationId, userId, displayName },
  role,
  onClose,
}: MemberDialogProps): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const roleChange = useAction(
    (newRole: GuestRole) => callOperation('changeRole', { fixationId, userId, role: newRole }),
    { hasInlineError: true },
  );
  const removal = useAction(
    () => callOperation('removeMember', { fixationId, userId }).then(onClose),
    { hasInlineError: true },
  );
  const shownRole = (roleChange.isPending && roleChange.input) || role;

  return (
    <Dialog title={displayName} onClose={onClose}>
      {isConfirmingRemoval ? (
        <Text tone="secondary">
          They lose access at once. Their moments stay here, under their name.
        </Text>
      ) : (
        <Field label="Role" hint={ROLE_DESCRIPTIONS[shownRole]}>
          <ChipSelect
            label="Role"
            options={ROLE_OPTIONS}
            value={shownRole}
            onChange={roleChange.run}
          />
        </Field>
      )}
      <ErrorText error={removal.error ?? roleChange.error} />
      {isConfirmingRemoval ? (
        <Button
          variant="danger"
          label="Remove"
          isLoading={removal.isPending}
          onPress={removal.run}
        />
      ) : (
        <Button
          variant="dangerGhost"
          label="Remove from this fixation"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </Dialog>
  );
}
