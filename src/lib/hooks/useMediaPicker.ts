import { pickMedia } from '@/lib/device/media/pickMedia';
import { prepareMedia } from '@/lib/device/media/prepareMedia';
import type { PickedFile, PickOptions, PreparedMedia } from '@/lib/device/media/types';
import { LIMITS } from '@/lib/schemas/limits';
import { requireMediaStore } from '@/lib/services/appConfig';
import { useAction } from './useAction';

interface MediaPicker {
  pickFrom(origin: PickOptions['origin']): void;
  isDenied: boolean;
  /** True while `onFiles` is handling the picked files. */
  isProcessing: boolean;
}

export function useMediaPicker(
  options: Omit<PickOptions, 'origin'>,
  onFiles: (files: PickedFile[]) => void | Promise<void>,
): MediaPicker {
  const processing = useAction(async (files: PickedFile[]) => onFiles(files), {
    worksOffline: true,
  });
  const picking = useAction(
    async (origin: PickOptions['origin']) => {
      requireMediaStore();
      const result = await pickMedia({ ...options, origin });
      if (result.outcome === 'picked') processing.run(result.files);
      return result.outcome;
    },
    { worksOffline: true },
  );
  return {
    pickFrom: picking.run,
    isDenied: picking.result === 'denied',
    isProcessing: processing.isPending,
  };
}

/** Picks and prepares the single photo of a cover, an avatar or a message. */
export function usePhotoPicker(
  onPhoto: (photo: PreparedMedia) => void | Promise<void>,
  maxEdgePixels: number = LIMITS.photoEdgePixels,
): MediaPicker {
  return useMediaPicker({ allowsVideo: false, allowsMultiple: false }, async ([file]) => {
    if (file) await onPhoto(await prepareMedia(file, { allowsVideo: false, maxEdgePixels }));
  });
}
