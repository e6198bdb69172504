import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NameDialog } from '@/components/ui/NameDialog';
import { Text } from '@/components/ui/Text';
import { updateProfile } from '@/lib/data/users';
import { useAction } from '@/lib/hooks/useAction';
import { usePhotoPicker } from '@/lib/hooks/useMediaPicker';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { useUser } from '@/lib/hooks/useUser';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { CameraIcon, PencilIcon } from '@/theme/icons';

const AVATAR_EDGE_PIXELS = 512;

export function IdentityCard(): ReactElement {
  const { id: userId, displayName, avatarId } = useUser();
  const email = useSessionStore((state) => state.login?.email);
  const outbox = useOutbox();
  const [isRenaming, setIsRenaming] = useState(false);
  const avatarRemoval = useAction(() => updateProfile(userId, { avatarId: null }));
  const picker = usePhotoPicker(async (photo) => {
    await outbox.uploadImage(null, { kind: 'avatar', id: userId }, photo);
    await updateProfile(userId, { avatarId: photo.ref.id });
  }, AVATAR_EDGE_PIXELS);

  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar person={{ userId, displayName, avatarId }} size="large" />
        <View className="flex-1 items-start">
          <Text isMedium size="heading">
            {displayName}
          </Text>
          <Text size="caption" tone="secondary">
            {email}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={PencilIcon}
          label="Edit name"
          className="grow"
          onPress={() => setIsRenaming(true)}
        />
        <Button
          variant="secondary"
          icon={CameraIcon}
          label={avatarId ? 'Change photo' : 'Add photo'}
          className="grow"
          isLoading={picker.isProcessing}
          onPress={() => picker.pickFrom('library')}
        />
        {avatarId !== null && (
          <Button
            variant="ghost"
            label="Remove photo"
            className="grow"
            onPress={avatarRemoval.run}
          />
        )}
      </View>
      {isRenaming && (
        <NameDialog
          title="Your name"
          label="Display name"
          initialName={displayName}
          saveName={(name) => updateProfile(userId, { displayName: name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}
