import { cpSync, rmSync } from 'node:fs';

/** Expo serves only a `public` directory inside the project, so the dev project gets a copy. */
export function copyPublicDirectory(): void {
  rmSync('dev/public', { recursive: true, force: true });
  cpSync('public', 'dev/public', { recursive: true });
}
