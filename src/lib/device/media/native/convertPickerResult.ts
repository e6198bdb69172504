import type { ImagePickerResult } from 'expo-image-picker';
import type { PickResult } from '../types';

export function convertPickerResult(result: ImagePickerResult): PickResult {
  if (result.canceled) return { outcome: 'cancelled' };
  const files = result.assets.map(({ uri, fileName, type }) => ({
    source: uri,
    name: fileName ?? (type === 'video' ? 'Video' : 'Photo'),
  }));
  return { outcome: 'picked', files };
}
