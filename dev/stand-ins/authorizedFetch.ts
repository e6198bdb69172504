import type { Auth } from 'firebase/auth';
import { withTimeout } from '@/lib/data/timeouts';
import { AppError } from '@/lib/domain/errors';

export type AuthorizedFetch = (method: string, path: string, body?: unknown) => Promise<Response>;

export async function getAuthorizationHeader(auth: Auth): Promise<string> {
  await withTimeout(auth.authStateReady());
  if (!auth.currentUser) throw new AppError('signed-out');
  return `Bearer ${await withTimeout(auth.currentUser.getIdToken())}`;
}

export function convertStatusToError(status: number): AppError {
  const errorCode =
    ({ 400: 'invalid-input', 401: 'signed-out', 403: 'no-access' } as const)[status as 400] ??
    'upload-failed';
  return new AppError(errorCode, `The request returned status ${status}`);
}

/** A `fetch` for `baseUrl` that sends the user's ID token and rejects with an `AppError`. */
export function createAuthorizedFetch(auth: Auth, baseUrl: string): AuthorizedFetch {
  return async (method, path, body) => {
    const headers = {
      Authorization: await getAuthorizationHeader(auth),
      'Content-Type': 'application/json',
    };
    const response = await withTimeout(
      fetch(baseUrl + path, { method, headers, body: JSON.stringify(body) }),
    ).catch((cause) => {
      throw new AppError('unreachable', `${method} ${path} failed`, { cause });
    });
    if (!response.ok) throw convertStatusToError(response.status);
    return response;
  };
}
