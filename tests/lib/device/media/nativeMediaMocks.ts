import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import type { PixelSize } from '@/lib/device/media/pixelSize';

export const THUMBHASH = '1QcSHQRnh493V4dIh4eXh1h4kJUI';

/** The upright size of each decodable file. Decoding any other file fails. */
export const sizesByUri = new Map<string, PixelSize>();
export const unreleasedObjects = new Set<object>();
/** A null `frameSize` makes every player fail to load. */
export const videoDecoder: { frameSize: PixelSize | null } = { frameSize: null };

function createSharedObject<Members extends object>(members: Members) {
  unreleasedObjects.add(members);
  return Object.assign(members, { release: () => unreleasedObjects.delete(members) });
}

function createImageRef({ width, height }: PixelSize) {
  async function saveAsync() {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.write(`JPEG of ${width}x${height}`);
    sizesByUri.set(file.uri, { width, height });
    return { uri: file.uri, width, height };
  }
  return createSharedObject({ width, height, saveAsync });
}

function decodeSize(source: string | PixelSize) {
  if (typeof source !== 'string') return unreleasedObjects.has(source) ? source : undefined;
  return source.startsWith('data:') ? { width: 1, height: 1 } : sizesByUri.get(source);
}

function createManipulatorContext(source: string | PixelSize) {
  let targetSize: PixelSize | undefined;
  return createSharedObject({
    resize(size: PixelSize) {
      targetSize = size;
    },
    async renderAsync() {
      const sourceSize = decodeSize(source);
      if (!sourceSize) throw new Error('Loading bitmap failed');
      return createImageRef(targetSize ?? sourceSize);
    },
  });
}

/** Like the iOS player, it returns no thumbnails before it has loaded. */
function createVideoPlayer() {
  let loadedSize: PixelSize | null = null;
  return createSharedObject({
    status: 'loading',
    addListener(_eventName: string, listener: (event: { status: string }) => void) {
      setTimeout(() => {
        loadedSize = videoDecoder.frameSize;
        listener({ status: loadedSize ? 'readyToPlay' : 'error' });
      });
    },
    removeAllListeners: jest.fn(),
    generateThumbnailsAsync: async () =>
      loadedSize ? [createSharedObject({ ...loadedSize })] : [],
  });
}

export const manipulatorModule = {
  ImageManipulator: { manipulate: createManipulatorContext },
  SaveFormat: { JPEG: 'jpeg' },
};
export const imageModule = {
  Image: {
    loadAsync: async () => createSharedObject({}),
    generateThumbhashAsync: async () => THUMBHASH,
  },
};
export const videoModule = { createVideoPlayer };
