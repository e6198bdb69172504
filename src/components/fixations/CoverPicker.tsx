import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { PreparedMedia } from '@/lib/device/media/types';
import { usePhotoPicker } from '@/lib/hooks/useMediaPicker';
import { ImagePlusIcon, TrashIcon } from '@/theme/icons';
import { Cover } from './Cover';

interface CoverPickerProps {
  templateKey: string | null;
  coverId?: string | null;
  /** A picked photo that is not stored yet. */
  preview?: ReactNode;
  onPick(photo: PreparedMedia): void | Promise<void>;
  onRemove(): void;
}

export function CoverPicker({
  templateKey,
  coverId,
  preview,
  onPick,
  onRemove,
}: CoverPickerProps): ReactElement {
  const picker = usePhotoPicker(onPick);
  const hasCover = Boolean(coverId ?? preview);
  return (
    <Cover templateKey={templateKey} coverId={coverId} className="h-40 rounded-card tablet:h-52">
      {preview}
      <View className="absolute bottom-2 right-2 flex-row gap-2">
        {hasCover && (
          <IconButton
            icon={TrashIcon}
            iconSize={18}
            label="Remove cover"
            color="primary"
            className="bg-row"
            onPress={onRemove}
          />
        )}
        <Button
          variant="secondary"
          icon={ImagePlusIcon}
          label={hasCover ? 'Change cover' : 'Add cover'}
          isLoading={picker.isProcessing}
          onPress={() => picker.pickFrom('library')}
        />
      </View>
    </Cover>
  );
}
