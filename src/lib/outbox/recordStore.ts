import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '@/lib/domain/errors';
import type { Schema } from '@/lib/schemas/common';
import type { OutboxDependencies } from './types';

export interface RecordState<Item> {
  items: Item[];
  /** Keys whose content this release cannot parse. They are left in storage untouched. */
  unreadableKeys: string[];
  isLoaded: boolean;
}

/** One account's records of one type, each under its own AsyncStorage key. */
export interface RecordStore<Item> {
  state: StoreApi<RecordState<Item>>;
  loadAll(): Promise<void>;
  /** Reads `key` again if it belongs to this store. */
  reloadKey(key: string): Promise<void>;
  read(id: string): Promise<Item | null>;
  /** Atomically replaces the record with the result of `applyChange`. Null removes it. */
  update(id: string, applyChange: (item: Item | null) => Item | null): Promise<Item | null>;
  removeUnreadable(): Promise<void>;
  removeAll(): Promise<void>;
  /** Makes every later read and update reject, which stops work that is still in flight. */
  close(): void;
}

const RECORD_TYPES = ['draft', 'post'] as const;

/** Whether `key` holds a record of any type and any account. */
export function isRecordKey(key: string): boolean {
  return RECORD_TYPES.some((typeName) => key.startsWith(`${typeName}:`));
}

export function createRecordStore<Item extends { id: string }>(
  { userId, storage, locks }: OutboxDependencies,
  typeName: (typeof RECORD_TYPES)[number],
  schema: Schema<Item>,
): RecordStore<Item> {
  const keyPrefix = `${typeName}:${userId}:`;
  const state = createStore<RecordState<Item>>(() => ({
    items: [],
    unreadableKeys: [],
    isLoaded: false,
  }));
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed)
      throw new AppError('signed-out', `The ${typeName} store of userId ${userId} is closed`);
  }

  function publishItem(id: string, item: Item | null): void {
    state.setState(({ items, unreadableKeys }) => ({
      items: [...items.filter((other) => other.id !== id), ...(item ? [item] : [])],
      unreadableKeys: unreadableKeys.filter((key) => key !== keyPrefix + id),
    }));
  }

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  async function read(id: string): Promise<Item | null> {
    const json = await storage.getItem(keyPrefix + id);
    assertOpen();
    return json === null ? null : schema.parse(JSON.parse(json));
  }

  async function reloadKey(key: string): Promise<void> {
    if (!key.startsWith(keyPrefix)) return;
    const id = key.slice(keyPrefix.length);
    try {
      await locks.runExclusive(key, async () => publishItem(id, await read(id)));
    } catch {
      publishItem(id, null);
      state.setState(({ unreadableKeys }) => ({
        unreadableKeys: [...unreadableKeys, key],
      }));
    }
  }

  async function loadAll(): Promise<void> {
    await Promise.all((await listKeys()).map(reloadKey));
    state.setState({ isLoaded: true });
  }

  function update(
    id: string,
    applyChange: (item: Item | null) => Item | null,
  ): Promise<Item | null> {
    const key = keyPrefix + id;
    return locks.runExclusive(key, async () => {
      const item = applyChange(await read(id));
      try {
        await (item ? storage.setItem(key, JSON.stringify(item)) : storage.removeItem(key));
      } catch (cause) {
        throw new AppError('device-full', `Writing key ${key} failed`, { cause });
      }
      publishItem(id, item);
      return item;
    });
  }

  async function removeKeys(keys: string[]): Promise<void> {
    for (const key of keys) {
      await locks.runExclusive(key, () => storage.removeItem(key));
      publishItem(key.slice(keyPrefix.length), null);
    }
  }

  function close(): void {
    isClosed = true;
  }

  return {
    state,
    loadAll,
    reloadKey,
    read,
    update,
    close,
    removeUnreadable: () => removeKeys(state.getState().unreadableKeys),
    removeAll: async () => removeKeys(await listKeys()),
  };
}
