import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { OutboxBackend } from '@/lib/data/outboxBackend';
import type { Locks } from '@/lib/device/locks.types';
import type { LocalFileStore } from '@/lib/device/media/types';
import type { ErrorCode } from '@/lib/domain/errors';
import type { MediaStore } from '@/lib/services/MediaStore';

export interface OutboxDependencies {
  userId: string;
  storage: Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'>;
  fileStore: LocalFileStore;
  locks: Locks;
  backend: OutboxBackend;
  mediaStore: MediaStore | undefined;
  createId(): string;
}

/** The state of the latest attempt to send a record. It is kept in memory only. */
export type SendState =
  { status: 'sending'; progress: number } | { status: 'failed'; errorCode: ErrorCode };

/** By record id. A record with no entry has not been attempted since the app started. */
export type SendStates = Record<string, SendState | undefined>;
