/** Named locks. On the web they are shared by all tabs, and a closed tab releases its own. */
export interface Locks {
  runExclusive<Result>(name: string, callback: () => Promise<Result>): Promise<Result>;
  /** Resolves to the function that releases the lock, or to null when it is already held. */
  tryAcquire(name: string): Promise<(() => void) | null>;
}
