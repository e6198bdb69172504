import { withTimeout } from '@/lib/data/timeouts';
import { useJournalStore } from '@/lib/stores/journalStore';

/** An operation's reply can precede the listener's update, and the screen would say "no access". */
export function waitForFixation(fixationId: string): Promise<void> {
  let unsubscribe: (() => void) | undefined;
  const arrival = new Promise<void>((resolve) => {
    const resolveIfPresent = (): void => {
      if (useJournalStore.getState().fixations?.some(({ id }) => id === fixationId)) resolve();
    };
    unsubscribe = useJournalStore.subscribe(resolveIfPresent);
    resolveIfPresent();
  });
  return withTimeout(arrival).finally(() => unsubscribe?.());
}
