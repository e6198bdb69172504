import { once } from 'node:events';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../../dev/addresses';
import { createWebServer } from '../../../dev/createWebServer';
import { generateServiceWorker } from '../../../scripts/generateServiceWorker';

/** The attribute that the next release has on its `html` element. */
export const NEXT_RELEASE_MARKER = 'data-next-release';

/** Serves a copy of the build from `buildDirectory`, so that a new release reaches no other test. */
export async function startReleaseHost(buildDirectory) {
  cpSync('dev/dist', buildDirectory, { recursive: true });
  const server = createWebServer(buildDirectory).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    homeUrl: `http://localhost:${server.address().port}/`,
    publishRelease: async () => {
      const indexPath = path.join(buildDirectory, 'index.html');
      const html = readFileSync(indexPath, 'utf8');
      writeFileSync(indexPath, html.replace('<html', `<html ${NEXT_RELEASE_MARKER}`));
      await generateServiceWorker(buildDirectory);
    },
    /** The worker's URL then returns `index.html`, as it does on Metro's server. */
    removeServiceWorker: () => rmSync(path.join(buildDirectory, 'service-worker.js')),
    stop: () => server.close(),
  };
}
