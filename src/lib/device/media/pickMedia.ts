import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { LIMITS } from '@/lib/schemas/limits';
import type { PickMedia, PickResult } from './types';

/** Below Android 10 the camera also asks for storage access, and rejects if that is refused. */
const PERMISSION_REFUSED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function convertResult(result: ImagePickerResult): PickResult {
  if (result.canceled) return { outcome: 'cancelled' };
  const files = result.assets.map(({ uri, fileName, type }) => ({
    source: uri,
    name: fileName ?? (type === 'video' ? 'Video' : 'Photo'),
  }));
  return { outcome: 'picked', files };
}

async function pickFromCamera(options: ImagePickerOptions): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { outcome: 'denied' };
  try {
    return convertResult(
      await launchCameraAsync({ ...options, videoMaxDuration: LIMITS.videoSeconds }),
    );
  } catch (error) {
    if ((error as { code?: string }).code === PERMISSION_REFUSED_CODE) return { outcome: 'denied' };
    throw error;
  }
}

export const pickMedia: PickMedia = async ({ origin, allowsVideo, allowsMultiple }) => {
  const options: ImagePickerOptions = {
    mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
    // At quality 1 the picker copies each file undecoded, which keeps its capture time.
    quality: 1,
  };
  if (origin === 'camera') return pickFromCamera(options);

  // The system picker shares only the chosen files, so it needs no permission.
  return convertResult(
    await launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: allowsMultiple,
      selectionLimit: allowsMultiple ? LIMITS.mediaPerMoment : 1,
      orderedSelection: allowsMultiple,
      shouldDownloadFromNetwork: true,
    }),
  );
};
