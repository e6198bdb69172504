/** The bytes of a file on the device: a `file://` URI on phones and a Blob on the web. */
export type FileSource = string | Blob;

export interface UploadFile {
  /** The id of the `media` document that reserves this file. */
  id: string;
  contentType: string;
  bytes: number;
  source: FileSource;
}

/**
 * Stores photos and videos. An adapter grants access by the `media` document alone, rejects with
 * an `AppError`, and must pass `tests/contracts/mediaStore.contract.ts`.
 */
export interface MediaStore {
  /**
   * Idempotent. `onProgress` receives the fraction sent, from 0 to 1. A stalled upload must abort
   * and reject with the code `upload-failed`, because the send queue waits for it.
   */
  upload(file: UploadFile, onProgress: (fraction: number) => void): Promise<void>;
  /** Resolves to a URL that needs no headers, serves ranges and lasts 15 minutes or more. */
  getUrl(id: string): Promise<string>;
  /** Deletes a file of the caller's that no parent refers to yet. Idempotent. */
  remove(id: string): Promise<void>;
}
