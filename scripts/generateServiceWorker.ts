import path from 'node:path';
import { generateSW } from 'workbox-build';

/** The deferred screens and the HEIC decoder each exceed Workbox's default of 2 MiB. */
const MAX_FILE_BYTES = 8_000_000;
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;
/**
 * Paths that the host must answer itself: sign-in redirects, which need their own opener policy,
 * Firebase Hosting's reserved URLs and the app link files.
 */
const HOST_PATH_PATTERNS = [/^\/auth\//, /^\/__\//, /^\/\.well-known\//];

/** Writes a `service-worker.js` that precaches the web export in `buildDirectory`. */
export async function generateServiceWorker(buildDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(buildDirectory, 'service-worker.js'),
    globDirectory: buildDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: CONTENT_HASH_PATTERN,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: HOST_PATH_PATTERNS,
    // The first visit must load lazy chunks offline too, without a reload.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A warning means that a file was left out, so part of the app would fail offline.
  if (warnings.length > 0) throw new Error(`generateSW returned warnings: ${warnings.join(' ')}`);
}
