import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { warnBeforeUnload } from '@/lib/device/unloadWarning';
import { requestConfirmation } from '@/lib/stores/confirmationStore';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
};

/** Asks before a screen with unsaved changes closes. Call the returned function after a save. */
export function useDiscardGuard(
  hasChanges: boolean,
  confirmation = DISCARD_CONFIRMATION,
): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  useEffect(() => (hasChanges ? warnBeforeUnload() : undefined), [hasChanges]);
  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isSavedRef.current || (await requestConfirmation(confirmation));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
