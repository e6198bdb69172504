import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import type { ExportControls } from '@/lib/hooks/useExport';
import { DownloadIcon } from '@/theme/icons';

export function ExportActions({
  controls: { state, buildPart, cancelBuild, save },
  onDone,
}: {
  controls: ExportControls;
  onDone(): void;
}): ReactElement {
  if (state.status === 'idle') {
    const startLabel = state.partNumber > 1 ? `Prepare part ${state.partNumber}` : 'Start export';
    return (
      <>
        <ErrorText error={state.error} />
        <Button
          isLarge
          label={state.error ? 'Try again' : startLabel}
          onPress={() => buildPart(state.partNumber)}
        />
      </>
    );
  }
  if (state.status === 'building')
    return <Button isLarge variant="secondary" label="Cancel export" onPress={cancelBuild} />;

  const { part, isSaved } = state;
  const saveProps = {
    icon: DownloadIcon,
    isLoading: save.isPending,
    onPress: () => save.run(part),
  };
  if (!isSaved)
    return (
      <Button
        {...saveProps}
        isLarge
        label={part.partCount > 1 ? `Save part ${part.partNumber}` : 'Save ZIP'}
      />
    );

  const nextPartNumber = part.partNumber + 1;
  return (
    <>
      <Button {...saveProps} variant="ghost" label="Save again" />
      {nextPartNumber <= part.partCount ? (
        <Button
          isLarge
          label={`Prepare part ${nextPartNumber}`}
          onPress={() => buildPart(nextPartNumber)}
        />
      ) : (
        <Button isLarge label="Done" onPress={onDone} />
      )}
    </>
  );
}
