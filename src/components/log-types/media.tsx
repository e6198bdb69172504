import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useEditorSession } from '@/components/editor/editorContext';
import { MediaCarousel } from '@/components/media/MediaCarousel';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { PermissionNotice } from '@/components/media/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIncomingFiles } from '@/lib/device/media/useIncomingFiles';
import { removeAtIndex } from '@/lib/domain/arrays';
import { describeErrorCode } from '@/lib/domain/errors';
import { useLayout } from '@/lib/hooks/useLayout';
import { useMediaPicker } from '@/lib/hooks/useMediaPicker';
import type { MediaRef } from '@/lib/schemas/media';
import { getAppConfig } from '@/lib/services/appConfig';
import { CameraIcon, ImagePlusIcon, ImagesIcon, XIcon } from '@/theme/icons';
import type { DisplayProps, InputProps, KindViews } from './types';

function MediaInput({
  logTypeId,
  input: mediaRefs,
  onChange,
}: InputProps<MediaRef[]>): ReactElement {
  const session = useEditorSession();
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const fileErrors = useStore(session.state, (state) => state.fileErrors[logTypeId]);
  // Drops and pastes arrive at the window, so only the first media field takes them.
  const isDropTarget = useStore(
    session.state,
    ({ target }) =>
      target.logTypes.find(({ kind, removed }) => kind === 'media' && !removed)?.id === logTypeId,
  );
  const isAvailable = getAppConfig().mediaStore !== undefined;
  const { isDragging } = useIncomingFiles(
    (files) => session.addFiles(logTypeId, files),
    isAvailable && isFocused && isDropTarget,
  );
  const picker = useMediaPicker({ allowsVideo: true, allowsMultiple: true }, (files) =>
    session.addFiles(logTypeId, files),
  );

  if (!isAvailable) return <Text>{describeErrorCode('media-unavailable')}</Text>;
  return (
    <View className="gap-3">
      {mediaRefs.length > 0 && (
        <Grid columnCount={isWide ? 4 : 3}>
          {mediaRefs.map((mediaRef, index) => (
            <View key={mediaRef.id} className="aspect-square overflow-hidden rounded-card bg-row">
              <MediaThumbnail
                mediaRef={mediaRef}
                label={`Attached ${mediaRef.kind} ${index + 1}`}
              />
              <IconButton
                icon={XIcon}
                color="primary"
                label={`Remove ${mediaRef.kind} ${index + 1}`}
                className="absolute right-1 top-1 bg-page/70"
                onPress={() => onChange(removeAtIndex(mediaRefs, index))}
              />
            </View>
          ))}
        </Grid>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={isDragging ? 'primary' : 'secondary'}
          icon={ImagePlusIcon}
          label={isDragging ? 'Drop to add' : 'Add photos or videos'}
          className="grow"
          onPress={() => picker.pickFrom('library')}
        />
        <Button
          variant="secondary"
          icon={CameraIcon}
          label="Take photo"
          className="grow"
          onPress={() => picker.pickFrom('camera')}
        />
      </View>
      {picker.isDenied && <PermissionNotice />}
      <ErrorText message={fileErrors?.join('\n')} />
    </View>
  );
}

function MediaDisplay({ label, value }: DisplayProps<MediaRef[]>): ReactElement {
  // The carousel keeps its scroll offset, so a changed list starts it again.
  return <MediaCarousel key={value.map(({ id }) => id).join()} label={label} mediaRefs={value} />;
}

export const mediaViews: KindViews<object, MediaRef[], MediaRef[]> = {
  icon: ImagesIcon,
  Input: MediaInput,
  Display: MediaDisplay,
  // A card leads with its photos, above all other values.
  CardDisplay: () => null,
};
