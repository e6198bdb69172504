import { getDeviceDay } from '@/lib/device/deviceTime';
import { getFileName } from '@/lib/device/media/fileNames';
import { deduplicateById } from '@/lib/domain/arrays';
import { listMediaRefs, readFields } from '@/lib/domain/fields';
import { formatDay } from '@/lib/domain/formatting';
import type { Media } from '@/lib/schemas/media';
import type { AccountDocuments, FixationDocuments, MediaEntry } from './types';

/** The name and description that a file gets from the document that refers to it. */
interface MediaUse {
  id: string;
  baseName: string;
  description: string;
}

function createEntries(uses: MediaUse[], media: Media[]): MediaEntry[] {
  const mediaById = new Map(media.map((file) => [file.id, file]));
  return deduplicateById(uses).map(({ id, baseName, description }) => {
    const file = mediaById.get(id);
    const path = `media/${getFileName(baseName, file?.contentType ?? 'image/jpeg')}`;
    return { id, path, bytes: file?.bytes ?? null, description };
  });
}

function createDatedUse(id: string, noun: string, day: string): MediaUse {
  return { id, baseName: `${day}-${id}`, description: `${noun} from ${formatDay(day)}` };
}

/** Paths are relative to the fixation's directory. Of the thumbnails, only video posters are kept. */
export function listFixationMedia({
  fixation,
  moments,
  messages,
  media,
}: FixationDocuments): MediaEntry[] {
  const uses: MediaUse[] = [];
  if (fixation.coverId)
    uses.push({ id: fixation.coverId, baseName: 'cover', description: 'Cover' });
  for (const { values, mediaIds, day } of moments) {
    for (const { id, thumbnailId, kind } of listMediaRefs(readFields(fixation.logTypes, values))) {
      uses.push(createDatedUse(id, kind === 'video' ? 'Video' : 'Photo', day));
      if (kind === 'video') uses.push(createDatedUse(thumbnailId, 'Video preview', day));
    }
    // Covers the files of a value that no longer parses.
    uses.push(...mediaIds.map((id) => createDatedUse(id, 'File', day)));
  }
  for (const { imageId, sentAt } of messages) {
    if (imageId) uses.push(createDatedUse(imageId, 'Chat photo', getDeviceDay(sentAt)));
  }
  return createEntries(uses, media);
}

export function listAccountMedia({ user: { avatarId }, media }: AccountDocuments): MediaEntry[] {
  if (!avatarId) return [];
  return createEntries([{ id: avatarId, baseName: 'avatar', description: 'Your avatar' }], media);
}
