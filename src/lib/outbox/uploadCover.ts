import { updateFixation } from '@/lib/data/fixations';
import type { PreparedMedia } from '@/lib/device/media/types';
import type { Outbox } from './createOutbox';

export async function uploadCover(
  outbox: Outbox,
  fixationId: string,
  photo: PreparedMedia,
): Promise<void> {
  await outbox.uploadImage(fixationId, { kind: 'cover', id: fixationId }, photo);
  await updateFixation(fixationId, { coverId: photo.ref.id });
}
