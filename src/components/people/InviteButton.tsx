import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useFontScale } from '@/lib/device/fontScale';
import { routes } from '@/lib/domain/routes';
import { useLayout } from '@/lib/hooks/useLayout';
import { UserPlusIcon } from '@/theme/icons';

/** Above this, the label would not fit beside the members on a phone. */
const MAX_LABELLED_FONT_SCALE = 1.2;

export function InviteButton({ fixationId }: { fixationId: string }): ReactElement {
  const { isWide } = useLayout();
  const fontScale = useFontScale();
  const props = {
    icon: UserPlusIcon,
    label: 'Invite',
    onPress: () => router.push(routes.invites(fixationId)),
  };
  return isWide || fontScale <= MAX_LABELLED_FONT_SCALE ? (
    <Button {...props} variant="secondary" />
  ) : (
    <IconButton {...props} color="primary" className="bg-row" />
  );
}
