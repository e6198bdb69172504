import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

const URL_LIFETIME_MS = 20 * 60_000;
const signingKey = randomBytes(32);

function computeSignature(fileId: string, expiresAt: string): string {
  return createHmac('sha256', signingKey).update(`${fileId}:${expiresAt}`).digest('hex');
}

export function createSignedPath(fileId: string, now: number): string {
  const expiresAt = String(now + URL_LIFETIME_MS);
  return `/files/${fileId}?expiresAt=${expiresAt}&signature=${computeSignature(fileId, expiresAt)}`;
}

export function isSignatureValid(
  fileId: string,
  expiresAt: string,
  signature: string,
  now: number,
): boolean {
  const expected = Buffer.from(computeSignature(fileId, expiresAt));
  const actual = Buffer.from(signature);
  return (
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    now < Number(expiresAt)
  );
}
