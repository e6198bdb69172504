import { once } from 'node:events';
import { createWriteStream, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { createMediaServer } from '../media-server/createMediaServer';
import { assertPortsFree, assertProgramsInstalled, SetupError } from './prerequisites';
import { startProcess, type AddCleanup } from './processes';
import { getServerContext } from './serverContext';

const ALL_INTERFACES = '0.0.0.0';
/** The Functions emulator starts a process for each concurrent invocation, up to this many. */
const FUNCTIONS_CONCURRENCY = '4';

interface BackendOptions {
  dataDirectory: string;
  /** Whether the emulators import their data at start and export it at exit. */
  isPersistent: boolean;
  isOpenToLan: boolean;
}

function writeLanConfig(): string {
  const config = JSON.parse(readFileSync('firebase.dev.json', 'utf8'));
  for (const service of ['auth', 'firestore', 'functions'])
    config.emulators[service].host = ALL_INTERFACES;
  writeFileSync('firebase.lan.json', JSON.stringify(config));
  return 'firebase.lan.json';
}

async function startEmulators(
  { dataDirectory, isPersistent, isOpenToLan }: BackendOptions,
  addCleanup: AddCleanup,
): Promise<void> {
  const exportDirectory = path.join(dataDirectory, 'emulators');
  const logPath = path.join(dataDirectory, 'emulators.log');
  const args = [
    ...['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    ...['--config', isOpenToLan ? writeLanConfig() : 'firebase.dev.json'],
    ...(isPersistent ? ['--export-on-exit', exportDirectory] : []),
    ...(isPersistent && existsSync(exportDirectory) ? ['--import', exportDirectory] : []),
  ];
  // Detached from the terminal's process group: a second SIGINT would abort the export.
  const emulators = startProcess('firebase', args, {
    detached: true,
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_EMULATOR_PARALLEL: FUNCTIONS_CONCURRENCY,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  addCleanup(emulators.stop);

  const log = createWriteStream(logPath);
  await new Promise<void>((resolve, reject) => {
    for (const input of [emulators.child.stdout, emulators.child.stderr].filter(
      (stream) => stream !== null,
    )) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (line.includes('All emulators ready')) resolve();
      });
    }
    void emulators.exitCode.then(() =>
      reject(new SetupError(`The emulators did not start. See ${logPath}.`)),
    );
  });
}

/** Starts the emulators and the media stand-in, and resolves when they accept requests. */
export async function startBackend(options: BackendOptions, addCleanup: AddCleanup): Promise<void> {
  assertProgramsInstalled();
  await assertPortsFree(['auth', 'firestore', 'functions', 'hub', 'media']);
  process.env.MEDIA_DIRECTORY = path.resolve(options.dataDirectory, 'media');
  mkdirSync(process.env.MEDIA_DIRECTORY, { recursive: true });

  await bundleFunctions('dev/functions/index.ts', 'dev/functions/dist');
  await startEmulators(options, addCleanup);
  await once(
    createMediaServer(getServerContext()).listen(
      PORTS.media,
      options.isOpenToLan ? ALL_INTERFACES : LOOPBACK_HOST,
    ),
    'listening',
  );
}
