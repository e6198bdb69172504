import type { CaptureTime } from '@/lib/domain/captureTime';
import type { MediaFile, MediaRef } from '@/lib/schemas/media';
import type { FileSource } from '@/lib/services/MediaStore';

/** A file as the picker, the camera, a drop or a paste delivered it. */
export interface PickedFile {
  source: FileSource;
  /** Shown in error messages and never stored. */
  name: string;
}

export interface PickOptions {
  origin: 'library' | 'camera';
  allowsVideo: boolean;
  allowsMultiple: boolean;
}

export type PickResult =
  { outcome: 'picked'; files: PickedFile[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

/** On the web, call it directly from a press handler: browsers require a user gesture. */
export type PickMedia = (options: PickOptions) => Promise<PickResult>;

export type UseIncomingFiles = (
  onFiles: (files: PickedFile[]) => void,
  isEnabled: boolean,
) => { isDragging: boolean };

export interface PrepareOptions {
  allowsVideo: boolean;
  maxEdgePixels: number;
}

export interface PreparedFile {
  file: MediaFile;
  source: FileSource;
}

export interface PreparedMedia {
  ref: MediaRef;
  /** The photo or video, then its thumbnail. */
  files: PreparedFile[];
  captureTime: CaptureTime | null;
}

/**
 * Rejects with an `AppError` whose code names what is wrong with `file`. On phones it deletes the
 * picker's temporary copy, so each `file` can be prepared once.
 */
export type PrepareMedia = (file: PickedFile, options: PrepareOptions) => Promise<PreparedMedia>;

export interface StoredFileInfo {
  id: string;
  /** Milliseconds since the epoch. */
  savedAt: number;
}

/** Durable storage for prepared files that are not uploaded yet. */
export interface LocalFileStore {
  /**
   * Rejects with the code `device-full` when the file cannot be written. On phones it deletes a
   * temporary `source`, so later reads go through `readFile`.
   */
  saveFile(file: MediaFile, source: FileSource): Promise<void>;
  readFile(fileId: string): Promise<FileSource | null>;
  /** A URL for an image or video view. It stays valid until the file is removed. */
  getFileUrl(fileId: string): Promise<string | null>;
  /** Ignores ids that are not stored. */
  removeFiles(fileIds: string[]): Promise<void>;
  listFiles(): Promise<StoredFileInfo[]>;
  removeAllFiles(): Promise<void>;
}
