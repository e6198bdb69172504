import { createContext, useContext } from 'react';
import type { EditorSession } from '@/lib/outbox/editorSession';

export const EditorContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  const session = useContext(EditorContext);
  if (!session) throw new Error('useEditorSession was called outside EditorContext');
  return session;
}
