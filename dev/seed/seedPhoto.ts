import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { FieldValue } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { getThumbnailId } from '@/lib/domain/documentIds';
import type { Media, MediaRef } from '@/lib/schemas/media';
import type { ServerContext } from '../../functions/src/context';
import { getReference } from '../../functions/src/database';
import { getMediaPath } from '../media-server/mediaDirectory';

const THUMBNAIL_EDGE_PIXELS = 900;
const THUMBHASH_EDGE_PIXELS = 32;

async function createPlaceholder(jpeg: Buffer): Promise<string> {
  const { data, info } = await sharp(jpeg)
    .resize(THUMBHASH_EDGE_PIXELS, THUMBHASH_EDGE_PIXELS, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Stores `jpeg` and its thumbnail as attached uploads, and counts their bytes. */
export async function seedPhoto(
  context: ServerContext,
  mediaScope: Pick<Media, 'ownerId' | 'fixationId' | 'parent'>,
  jpeg: Buffer,
): Promise<MediaRef> {
  const id = randomUUID();
  const { width, height } = await sharp(jpeg).metadata();
  const thumbnail = await sharp(jpeg)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer({ resolveWithObject: true });
  const files = [
    { fileId: id, data: jpeg, size: { width, height } },
    {
      fileId: getThumbnailId(id),
      data: thumbnail.data,
      size: { width: thumbnail.info.width, height: thumbnail.info.height },
    },
  ];

  const batch = context.firestore.batch();
  for (const { fileId, data, size } of files) {
    await writeFile(getMediaPath(fileId), data);
    batch.create(getReference(context, 'media', fileId), {
      ...mediaScope,
      ...size,
      kind: 'photo',
      contentType: 'image/jpeg',
      bytes: data.length,
      durationSec: null,
      path: `media/${fileId}`,
      status: 'ready',
      createdAt: new Date(),
    });
  }
  batch.update(getReference(context, 'users', mediaScope.ownerId), {
    storageUsedBytes: FieldValue.increment(jpeg.length + thumbnail.data.length),
  });
  await batch.commit();
  return {
    id,
    thumbnailId: getThumbnailId(id),
    kind: 'photo',
    width,
    height,
    durationSec: null,
    placeholder: await createPlaceholder(jpeg),
  };
}
