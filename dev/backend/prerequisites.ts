import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST, PORTS } from '../addresses';

/** A problem that the developer can fix. It is printed as one line, with no stack trace. */
export class SetupError extends Error {}

export function assertProgramsInstalled(): void {
  // macOS has a `java` command even with no Java installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0)
    throw new SetupError('Java is not installed. The Firestore emulator needs it: see the README.');
  if (!which.sync('firebase', { nothrow: true }))
    throw new SetupError(
      'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
    );
}

export async function assertPortsFree(services: (keyof typeof PORTS)[]): Promise<void> {
  for (const service of services) {
    const server = createServer().listen(PORTS[service], LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new SetupError(
        `Port ${PORTS[service]} (${service}) is in use. Stop the process that holds it and try again.`,
      );
    });
    await once(server.close(), 'close');
  }
}
