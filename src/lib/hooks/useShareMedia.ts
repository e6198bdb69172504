import { fetchDocument } from '@/lib/data/documents';
import { getFileName } from '@/lib/device/media/fileNames';
import { sharing } from '@/lib/device/sharing';
import { AppError } from '@/lib/domain/errors';
import type { MediaFile, MediaRef } from '@/lib/schemas/media';
import { useAction, type Action } from './useAction';
import { resolveMediaUrl } from './useMediaUrl';
import { useDrafts } from './useOutbox';

type SharedMedia = Pick<MediaRef, 'id' | 'kind'>;

/** Opens the share sheet for a stored photo or video, or for one that only a draft holds. */
export function useShareMedia(): Action<SharedMedia, void> {
  const drafts = useDrafts();

  async function findContentType({ id, kind }: SharedMedia): Promise<MediaFile['contentType']> {
    if (kind === 'photo') return 'image/jpeg';
    const localFile = drafts.flatMap(({ files }) => files).find((file) => file.id === id);
    const file = localFile ?? (await fetchDocument('media', id));
    if (!file) throw new AppError('no-access', `No media document has id ${id}`);
    return file.contentType;
  }

  async function shareMedia(media: SharedMedia): Promise<void> {
    const contentType = await findContentType(media);
    const fileName = getFileName(`heartwood-${media.kind}`, contentType);
    await sharing.shareFile(await resolveMediaUrl(media.id), fileName, contentType);
  }

  return useAction(shareMedia, { hasInlineError: true, worksOffline: true });
}
