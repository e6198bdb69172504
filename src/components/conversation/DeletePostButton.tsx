import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { deletePost } from '@/lib/data/conversations';
import { canDeleteContent } from '@/lib/domain/permissions';
import { useAction } from '@/lib/hooks/useAction';
import { useFixationAccess } from '@/lib/hooks/useFixations';
import type { ThreadPost } from '@/lib/hooks/useThread';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { TrashIcon } from '@/theme/icons';

/** Renders nothing unless the user may delete `post`. */
export function DeletePostButton({
  fixationId,
  post,
}: {
  fixationId: string;
  post: ThreadPost;
}): ReactElement | null {
  const access = useFixationAccess(fixationId);
  const noun = post.collection === 'messages' ? 'message' : 'comment';
  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: 'It is removed for everyone in this fixation.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed)
      await deletePost(post.collection, post.id, post.authorId === access?.membership.userId);
  });

  if (post.pendingPost || !access || !canDeleteContent(access, post.authorId)) return null;
  return (
    <IconButton
      icon={TrashIcon}
      iconSize={16}
      label={`Delete ${noun}`}
      disabled={deletion.isPending}
      onPress={deletion.run}
    />
  );
}
