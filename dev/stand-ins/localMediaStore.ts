import type { Auth } from 'firebase/auth';
import { REQUEST_TIMEOUT_MS } from '@/lib/data/timeouts';
import { AppError } from '@/lib/domain/errors';
import type { MediaStore, UploadFile } from '@/lib/services/MediaStore';
import {
  convertStatusToError,
  createAuthorizedFetch,
  getAuthorizationHeader,
} from './authorizedFetch';

/** Uses XMLHttpRequest, because `fetch` does not report upload progress. */
function sendFile(
  url: string,
  authorization: string,
  file: UploadFile,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const startStallTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => request.abort(), REQUEST_TIMEOUT_MS);
    let stallTimer = startStallTimer();

    request.upload.onprogress = ({ loaded }) => {
      clearTimeout(stallTimer);
      stallTimer = startStallTimer();
      onProgress(Math.min(loaded / file.bytes, 1));
    };
    request.onloadend = () => {
      clearTimeout(stallTimer);
      if (request.status === 204) resolve();
      else
        reject(
          request.status === 0
            ? new AppError('upload-failed')
            : convertStatusToError(request.status),
        );
    };
    request.open('PUT', url);
    request.setRequestHeader('Authorization', authorization);
    request.setRequestHeader('Content-Type', file.contentType);
    // React Native reads a body of the form `{ uri }` from the file system.
    request.send(
      typeof file.source === 'string' ? ({ uri: file.source } as unknown as Blob) : file.source,
    );
  });
}

/** The client of `dev/media-server`. */
export function createLocalMediaStore(
  auth: Auth,
  serverUrl: string,
  keepUploadedFile: (file: UploadFile) => Promise<void>,
): MediaStore {
  const fetchServer = createAuthorizedFetch(auth, serverUrl);
  return {
    upload: async (file, onProgress) => {
      await sendFile(
        `${serverUrl}/files/${file.id}`,
        await getAuthorizationHeader(auth),
        file,
        onProgress,
      );
      await keepUploadedFile(file);
      onProgress(1);
    },
    getUrl: async (id) => {
      const response = await fetchServer('POST', '/urls', { id });
      return serverUrl + ((await response.json()) as { path: string }).path;
    },
    remove: async (id) => {
      await fetchServer('DELETE', `/files/${id}`);
    },
  };
}
