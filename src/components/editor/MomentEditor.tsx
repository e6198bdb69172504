import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { AppError } from '@/lib/domain/errors';
import type { EditorSession } from '@/lib/outbox/editorSession';
import type { Fixation } from '@/lib/schemas/fixation';
import { EditorContext } from './editorContext';
import { EditorForm } from './EditorForm';

interface MomentEditorProps {
  title: string;
  parentPath: string;
  fixation: Fixation;
  openSession(): Promise<EditorSession | null>;
}

/** A closed editor keeps its draft until its files are prepared, so the next one waits for that. */
let lastSessionClosed: Promise<unknown> = Promise.resolve();

/** Holds an editor session open for as long as it is mounted. */
export function MomentEditor({
  title,
  parentPath,
  fixation,
  openSession,
}: MomentEditorProps): ReactElement {
  const [session, setSession] = useState<EditorSession | null>();
  const [attempt, setAttempt] = useState(0);

  const startSession = useEffectEvent(openSession);
  useEffect(() => {
    const openedSession = lastSessionClosed.then(() => startSession());
    void openedSession.then(setSession);
    return () => {
      lastSessionClosed = Promise.allSettled([openedSession.then((current) => current?.close())]);
    };
  }, [attempt]);

  useEffect(() => session?.setLogTypes(fixation.logTypes), [session, fixation.logTypes]);

  if (!session) {
    return (
      <Screen title={title} parentPath={parentPath}>
        {session === undefined && <LoadingState />}
        {session === null && (
          <ErrorState
            error={new AppError('draft-open-elsewhere')}
            onRetry={() => setAttempt(attempt + 1)}
          />
        )}
      </Screen>
    );
  }
  return (
    <EditorContext value={session}>
      <EditorForm title={title} parentPath={parentPath} />
    </EditorContext>
  );
}
