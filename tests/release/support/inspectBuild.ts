import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Strings that only dev/ holds. They would also reveal code that was copied out of it. */
export const DEV_MARKERS = [
  'demo-heartwood',
  'demo-key',
  'dev.providerEmail',
  'dev.purchaseOutcome',
  'devServices',
  'devScheduler',
  'devNotifications',
  'maya@example.com',
];

function listFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, name))
    .filter((filePath) => statSync(filePath).isFile());
}

export function readSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map((source) => source.replace(process.cwd(), ''));
}

export function listSources(buildDirectory) {
  return listFiles(buildDirectory)
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap(readSources);
}

export function findDevSources(buildDirectory) {
  return listSources(buildDirectory).filter(
    (source) => !source.includes('node_modules/') && /(^|\/)(dev|tests)\//.test(source),
  );
}

/** Returns those of `markers` that occur in any file of the build, Hermes bytecode included. */
export function findMarkers(buildDirectory, markers) {
  const contents = listFiles(buildDirectory)
    .filter((filePath) => !filePath.endsWith('.map'))
    .map((filePath) => readFileSync(filePath));
  return markers.filter((marker) => contents.some((content) => content.includes(marker)));
}
