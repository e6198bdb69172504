import type { ReactElement, ReactNode } from 'react';
import { MomentContentView } from '@/components/moments/MomentContentView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { SubmittedDraft } from '@/lib/domain/drafts';
import { formatDay } from '@/lib/domain/formatting';
import { useAction } from '@/lib/hooks/useAction';
import { useFixation } from '@/lib/hooks/useFixations';
import { useMoment } from '@/lib/hooks/useMoments';
import { useOutbox } from '@/lib/hooks/useOutbox';
import type { LogType } from '@/lib/schemas/logType';
import type { MomentContent } from '@/lib/schemas/moment';

interface VersionProps {
  title: string;
  logTypes: LogType[];
  content: MomentContent;
  children: ReactNode;
}

function Version({ title, logTypes, content, children }: VersionProps): ReactElement {
  return (
    <Section
      title={title}
      action={<Text tone="secondary">{formatDay(content.day, 'shortDay')}</Text>}
    >
      <Card>
        <MomentContentView logTypes={logTypes} content={content} />
        {children}
      </Card>
    </Section>
  );
}

/** Shows `draft`, which edited a stale copy, and the stored version, so that the author keeps one. */
export function ConflictChoice({ draft }: { draft: SubmittedDraft }): ReactElement {
  const outbox = useOutbox();
  const { storedMoment, error, retry } = useMoment(draft.id);
  const logTypes = useFixation(draft.fixationId)?.logTypes ?? draft.logTypes;
  const keepOwn = useAction(() => outbox.retryDraft(draft.id, storedMoment?.revision), {
    worksOffline: true,
  });
  const keepStored = useAction(() => outbox.discardDraft(draft.id), { worksOffline: true });

  return (
    <>
      <Version title="Your version" logTypes={logTypes} content={draft.submission.content}>
        <Button
          variant="secondary"
          label="Keep my version"
          disabled={storedMoment === undefined}
          onPress={keepOwn.run}
        />
      </Version>
      {storedMoment === undefined && <PendingState error={error} retry={retry} />}
      {storedMoment && (
        <Version title="The other version" logTypes={logTypes} content={storedMoment}>
          <Button variant="secondary" label="Keep the other version" onPress={keepStored.run} />
        </Version>
      )}
    </>
  );
}
