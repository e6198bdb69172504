import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { fetchMomentCounts } from '@/lib/data/moments';
import { callOperation } from '@/lib/data/operations';
import { formatCount } from '@/lib/domain/formatting';
import { areNamesEqual } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import type { Fixation } from '@/lib/schemas/fixation';
import { ExportFirstButton } from './ExportFirstButton';

export function DeleteFixationDialog({
  fixation,
  onClose,
}: {
  fixation: Fixation;
  onClose(): void;
}): ReactElement {
  const { goHome } = useLeaveScreen();
  const [typedName, setTypedName] = useState('');
  const {
    data: counts,
    error,
    refetch,
  } = useQuery({
    queryKey: [fixation.id, 'momentCounts'],
    queryFn: () => fetchMomentCounts(fixation.id, fixation.ownerId),
    gcTime: 0,
  });
  const deletion = useAction(
    () => callOperation('deleteFixation', { fixationId: fixation.id, typedName }).then(goHome),
    { hasInlineError: true },
  );

  return (
    <Dialog title="Delete this fixation?" onClose={onClose}>
      {counts ? (
        <>
          <Text tone="secondary">
            This removes its{' '}
            {counts.totalCount > 0 &&
              `${formatCount(counts.totalCount, 'moment')}, photos, videos and `}
            chat for everyone. It can&apos;t be undone.
          </Text>
          {counts.othersCount > 0 && (
            <Text tone="orange">
              {formatCount(counts.othersCount, 'moment was', 'moments were')} logged by other
              people.
            </Text>
          )}
          <ExportFirstButton fixationId={fixation.id} onNavigate={onClose} />
          <TextField
            label="Type its name to confirm"
            hint={fixation.name}
            autoCorrect={false}
            value={typedName}
            onChangeText={setTypedName}
          />
          <ErrorText error={deletion.error} />
          <Button
            variant="danger"
            label="Delete"
            disabled={!areNamesEqual(typedName, fixation.name)}
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
        </>
      ) : (
        <PendingState error={error} retry={refetch} />
      )}
    </Dialog>
  );
}
