import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { LIMITS } from '@/lib/schemas/limits';
import { convertPickerResult } from './native/convertPickerResult';
import type { PickMedia, PickResult } from './types';

/** Below Android 10 the camera also asks for storage access, and rejects if that is refused. */
const PERMISSION_REFUSED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

async function pickFromCamera(options: ImagePickerOptions): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { outcome: 'denied' };
  try {
    return convertPickerResult(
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
  return convertPickerResult(
    await launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: allowsMultiple,
      selectionLimit: allowsMultiple ? LIMITS.mediaPerMoment : 1,
      orderedSelection: allowsMultiple,
      shouldDownloadFromNetwork: true,
    }),
  );
};
