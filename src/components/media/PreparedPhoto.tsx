import { Image } from 'expo-image';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PreparedMedia } from '@/lib/device/media/types';

/** The thumbnail of a photo that has been picked but not stored. It fills its parent. */
export function PreparedPhoto({ photo }: { photo: PreparedMedia }): ReactElement {
  const source = photo.files.find(({ file }) => file.id === photo.ref.thumbnailId)?.source ?? '';
  const uri = useMemo(
    () => (typeof source === 'string' ? source : URL.createObjectURL(source)),
    [source],
  );
  useEffect(() => (uri === source ? undefined : () => URL.revokeObjectURL(uri)), [uri, source]);
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      accessibilityLabel="The chosen photo"
      style={StyleSheet.absoluteFill}
    />
  );
}
