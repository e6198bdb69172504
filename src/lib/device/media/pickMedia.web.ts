import type { PickMedia, PickOptions } from './types';
import { listPickedFiles } from './web/listPickedFiles';

/** Some systems have no MIME type for HEIC, so `image/*` alone would hide those files. */
const PHOTO_FILTER = 'image/*,.heic,.heif';
const VIDEO_FILTER = 'video/mp4,video/quicktime,video/webm';

function createFileInput({ origin, allowsVideo, allowsMultiple }: PickOptions): HTMLInputElement {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  if (origin === 'camera') {
    // Android browsers open the camera directly only for a single media type.
    input.accept = 'image/*';
    input.setAttribute('capture', 'environment');
  } else {
    input.accept = allowsVideo ? `${PHOTO_FILTER},${VIDEO_FILTER}` : PHOTO_FILTER;
    input.multiple = allowsMultiple;
  }
  return input;
}

/**
 * Uses a plain file input, because expo-image-picker decodes all files at once on the web and fails
 * the whole pick for one of an unknown type.
 */
export const pickMedia: PickMedia = async (options) => {
  const input = createFileInput(options);
  // Safari fires no events on a detached input.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const files = listPickedFiles(input.files);
  return files.length > 0 ? { outcome: 'picked', files } : { outcome: 'cancelled' };
};
