import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { MomentSummary } from '@/components/moments/MomentSummary';
import { DraftRecoveryButtons } from '@/components/outbox/DraftRecoveryButtons';
import { DraftStatus } from '@/components/outbox/DraftStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/lib/device/navigation';
import { isSubmitted } from '@/lib/domain/drafts';
import { useDraft } from '@/lib/hooks/useOutbox';

/** Follows a saved draft's upload, and closes the editor once the moment is stored. */
export function UploadProgress({
  draftId,
  parentPath,
}: {
  draftId: string;
  parentPath: string;
}): ReactElement | null {
  const draft = useDraft(draftId);
  const isFocused = useIsFocused();
  const isSent = !draft?.submission;
  useEffect(() => {
    if (isSent && isFocused) navigateBack(parentPath);
  }, [isSent, isFocused, parentPath]);

  if (!draft || !isSubmitted(draft)) return null;
  return (
    <>
      <Card>
        <DraftStatus draft={draft} />
        <Text tone="secondary">
          This moment is saved on this device. You can leave while it is sent.
        </Text>
        <DraftRecoveryButtons draft={draft} />
        <Button variant="secondary" label="Done" onPress={() => navigateBack(parentPath)} />
      </Card>
      <View className="rounded-card bg-card">
        <MomentSummary logTypes={draft.logTypes} values={draft.submission.content.values} />
      </View>
    </>
  );
}
