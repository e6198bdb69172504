import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { PendingState } from '@/components/ui/States';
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
  const [session, setSession] = useState<EditorSession | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attempt, setAttempt] = useState(0);

  const startSession = useEffectEvent(openSession);
  useEffect(() => {
    const openedSession = lastSessionClosed.then(() => startSession());
    openedSession.then(
      (newSession) =>
        newSession ? setSession(newSession) : setError(new AppError('draft-open-elsewhere')),
      setError,
    );
    return () => {
      lastSessionClosed = Promise.allSettled([openedSession.then((current) => current?.close())]);
    };
  }, [attempt]);

  useEffect(() => session?.setLogTypes(fixation.logTypes), [session, fixation.logTypes]);

  if (!session) {
    return (
      <Screen title={title} parentPath={parentPath}>
        <PendingState error={error} retry={() => setAttempt(attempt + 1)} />
      </Screen>
    );
  }
  return (
    <EditorContext value={session}>
      <EditorForm title={title} parentPath={parentPath} />
    </EditorContext>
  );
}
