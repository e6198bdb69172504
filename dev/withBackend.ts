import { rmSync } from 'node:fs';
import { runWithCleanup, startProcess, type AddCleanup } from './backend/processes';
import { startBackend } from './backend/startBackend';

const DATA_DIRECTORY = '.test-output/backend';
const INTERRUPTED_EXIT_CODE = 130;

/** Runs the command in the arguments against an empty backend. Nested calls share the outer one. */
async function runCommand(addCleanup: AddCleanup): Promise<number> {
  const [command = '', ...args] = process.argv.slice(2);
  if (!process.env.MEDIA_DIRECTORY) {
    rmSync(DATA_DIRECTORY, { recursive: true, force: true });
    await startBackend(
      { dataDirectory: DATA_DIRECTORY, isPersistent: false, isOpenToLan: false },
      addCleanup,
    );
  }
  const child = startProcess(command, args, { stdio: 'inherit' });
  addCleanup(child.stop);
  return child.exitCode;
}

void runWithCleanup(runCommand, INTERRUPTED_EXIT_CODE);
