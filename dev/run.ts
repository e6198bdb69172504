import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import waitOn from 'wait-on';
import { copyPublicDirectory } from '../scripts/copyPublicDirectory';
import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment';
import { getFunctionsUrl, PORTS } from './addresses';
import { assertPortsFree } from './backend/prerequisites';
import { runWithCleanup, startProcess, type AddCleanup } from './backend/processes';
import { getServerContext } from './backend/serverContext';
import { startBackend } from './backend/startBackend';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './seed/demoAccounts';
import { seedDemoData } from './seed/seedDemoData';

const DATA_DIRECTORY = '.dev-data';
const SCHEDULER_INTERVAL_MS = 60_000;

function runScheduler(): void {
  fetch(`${getFunctionsUrl()}/devScheduler`, { method: 'POST' }).catch((error) =>
    console.warn(`devScheduler failed: ${error}`),
  );
}

async function runDevStack(addCleanup: AddCleanup): Promise<number> {
  const { lan: isOpenToLan = false } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  await assertPortsFree(['app']);

  // Runs after the emulators' export, so that an interrupted seed starts again on the next run.
  let isSeeding = false;
  addCleanup(() => isSeeding && rmSync(DATA_DIRECTORY, { recursive: true, force: true }));

  console.log('Starting the Firebase emulators');
  await startBackend(
    { dataDirectory: DATA_DIRECTORY, isPersistent: true, isOpenToLan },
    addCleanup,
  );
  addCleanup(() => console.log(`\nSaving the data to ${DATA_DIRECTORY}`));

  const context = getServerContext();
  if ((await context.auth.listUsers(1)).users.length === 0) {
    console.log('Seeding demo data');
    isSeeding = true;
    await seedDemoData(context);
    isSeeding = false;
  }
  runScheduler();
  const schedulerInterval = setInterval(runScheduler, SCHEDULER_INTERVAL_MS);
  addCleanup(() => clearInterval(schedulerInterval));

  copyPublicDirectory();
  const expo = startProcess(
    'expo',
    ['start', '--port', String(PORTS.app), ...(isOpenToLan ? [] : ['--localhost']), 'dev'],
    {
      stdio: [isOpenToLan ? 'inherit' : 'ignore', 'inherit', 'inherit'],
      // Headless mode turns off Expo's network discovery, and the QR code that a phone needs.
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_UNSTABLE_HEADLESS: isOpenToLan ? '0' : '1',
      },
    },
  );
  addCleanup(expo.stop);

  await Promise.race([
    waitOn({ resources: [`http-get://localhost:${PORTS.app}/status`] }),
    expo.exitCode,
  ]);
  if (expo.child.exitCode !== null) return expo.exitCode;
  console.log(`\nHeartwood is running at http://localhost:${PORTS.app}. Press Ctrl-C to stop.`);
  console.log(`Test logins, with the password ${DEMO_PASSWORD}:`);
  for (const { email, description } of Object.values(DEMO_ACCOUNTS))
    console.log(`  ${email.padEnd(20)} ${description}`);
  return expo.exitCode;
}

void runWithCleanup(runDevStack, 0);
