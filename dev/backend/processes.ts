import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { SetupError } from './prerequisites';

export interface ManagedProcess {
  child: ChildProcess;
  exitCode: Promise<number>;
  /** Sends one SIGINT and waits for the exit. */
  stop(): Promise<void>;
}

export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions,
): ManagedProcess {
  const child = spawn(command, args, options);
  const exitCode = new Promise<number>((resolve) =>
    child.once('exit', (code) => resolve(code ?? 1)),
  );
  async function stop(): Promise<void> {
    child.kill('SIGINT');
    await exitCode;
  }
  return { child, exitCode, stop };
}

export type AddCleanup = (cleanUp: () => unknown) => void;

/** Runs `main` until it returns an exit code or a signal arrives, then its cleanups in reverse. */
export async function runWithCleanup(
  main: (addCleanup: AddCleanup) => Promise<number>,
  exitCodeOnSignal: number,
): Promise<never> {
  const cleanups: (() => unknown)[] = [];
  const signalled = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, () => resolve(exitCodeOnSignal));
  });
  const exitCode = await Promise.race([
    signalled,
    main((cleanUp) => cleanups.unshift(cleanUp)),
  ]).catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    return 1;
  });
  for (const cleanUp of cleanups) await cleanUp();
  process.exit(exitCode);
}
