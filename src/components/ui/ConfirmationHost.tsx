import type { ReactElement } from 'react';
import { View } from 'react-native';
import { resolveConfirmation, useConfirmationStore } from '@/lib/stores/confirmationStore';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Shows the dialog for `requestConfirmation`. */
export function ConfirmationHost(): ReactElement | null {
  const confirmation = useConfirmationStore((state) => state.pending);
  if (!confirmation) return null;
  return (
    <Dialog title={confirmation.title} onClose={() => resolveConfirmation(false)}>
      <Text tone="secondary">{confirmation.message}</Text>
      <View className="mt-2 flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          label="Cancel"
          className="grow"
          onPress={() => resolveConfirmation(false)}
        />
        <Button
          variant="danger"
          label={confirmation.confirmLabel}
          className="grow"
          onPress={() => resolveConfirmation(true)}
        />
      </View>
    </Dialog>
  );
}
