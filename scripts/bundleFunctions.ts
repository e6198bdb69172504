import path from 'node:path';
import { build } from 'esbuild';

/** Bundles a functions entry with the shared domain code. Only Firebase's packages stay external. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions'],
  });
}
