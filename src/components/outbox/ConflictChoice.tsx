import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MomentContentView } from '@/components/moments/MomentContentView';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { PendingState } from '@/components/ui/States';
import type { SubmittedDraft } from '@/lib/domain/drafts';
import { formatDay } from '@/lib/domain/formatting';
import { useAction } from '@/lib/hooks/useAction';
import { useFixation } from '@/lib/hooks/useFixations';
import { useMoment } from '@/lib/hooks/useMoments';
import { useOutbox } from '@/lib/hooks/useOutbox';

/** Shows the stored version of a moment that `draft` edited from a stale copy. */
export function ConflictChoice({ draft }: { draft: SubmittedDraft }): ReactElement {
  const outbox = useOutbox();
  const { storedMoment, error, retry } = useMoment(draft.id);
  const logTypes = useFixation(draft.fixationId)?.logTypes ?? draft.logTypes;
  const keepOwn = useAction(() => outbox.retryDraft(draft.id, storedMoment?.revision), {
    worksOffline: true,
  });
  const keepStored = useAction(() => outbox.discardDraft(draft.id), { worksOffline: true });

  if (storedMoment === undefined) return <PendingState error={error} retry={retry} />;
  return (
    <>
      <Button label="Keep my version" onPress={keepOwn.run} />
      {storedMoment && (
        <Section title={`The other version, dated ${formatDay(storedMoment.day, 'shortDay')}`}>
          <View className="rounded-card bg-page p-4">
            <MomentContentView logTypes={logTypes} content={storedMoment} />
          </View>
          <Button variant="secondary" label="Keep the other version" onPress={keepStored.run} />
        </Section>
      )}
    </>
  );
}
