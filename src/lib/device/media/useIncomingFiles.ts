import { getPendingResultAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent } from 'react';
import { convertPickerResult } from './native/convertPickerResult';
import type { UseIncomingFiles } from './types';

/** Android may kill the app while the camera is open. The picker then keeps the result for it. */
export const useIncomingFiles: UseIncomingFiles = (onFiles, isEnabled) => {
  const deliverPendingResult = useEffectEvent(async () => {
    const pendingResult = await getPendingResultAsync();
    if (!pendingResult || !('assets' in pendingResult)) return;
    const result = convertPickerResult(pendingResult);
    if (result.outcome === 'picked') onFiles(result.files);
  });
  useEffect(() => {
    if (isEnabled) void deliverPendingResult();
  }, [isEnabled]);

  return { isDragging: false };
};
