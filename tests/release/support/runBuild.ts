import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';

/** Allows for a cold Metro cache on a busy machine. */
export const BUILD_TIMEOUT_MS = 30 * 60_000;

/** Jest sets NODE_ENV to `test`, and the caller's own release settings must not reach a build. */
const EXCLUDED_VARIABLE_PATTERN = /^(NODE_ENV|JEST_|EXPO_PUBLIC_)/;

/** Applies `.env` without the developer's `.env.local`. */
const COMMITTED_VARIABLES = { ...parseEnv(readFileSync('.env', 'utf8')), EXPO_NO_DOTENV: '1' };

/** Resolves to the command's stdout followed by its stderr. */
export async function runWithSettings(command, args, settings = {}) {
  const inheritedVariables = Object.entries(process.env).filter(
    ([name]) => !EXCLUDED_VARIABLE_PATTERN.test(name),
  );
  const env = { ...Object.fromEntries(inheritedVariables), ...COMMITTED_VARIABLES, ...settings };
  const { stdout, stderr } = await promisify(execFile)(command, args, { env });
  return stdout + stderr;
}

/** Runs `npm run build:<target>` with source maps, and resolves to the warnings that it printed. */
export async function runBuild(target, settings = {}) {
  // The phone build always passes this flag, and Expo refuses a second one.
  const args = ['run', `build:${target}`, ...(target === 'phones' ? [] : ['--', '--source-maps'])];
  const output = await runWithSettings('npm', args, settings);
  return output.split('\n').filter((line) => /^warning/i.test(line));
}
