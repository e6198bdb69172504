import type { ReactElement } from 'react';
import { PendingPostStatus } from '@/components/conversation/PendingPostStatus';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFixation } from '@/lib/hooks/useFixations';
import type { PendingPost } from '@/lib/schemas/pendingPost';

/** Keeps a failed post readable after its moment or fixation is deleted or inaccessible. */
export function FailedPostCard({ post }: { post: PendingPost }): ReactElement {
  const fixation = useFixation(post.fixationId);
  return (
    <Card className="pb-1">
      <Text isMedium>
        {post.momentId === null ? 'Message' : 'Comment'} in {fixation?.name ?? 'a former fixation'}
      </Text>
      <Text size="reading" selectable>
        {post.text || 'A photo'}
      </Text>
      <PendingPostStatus post={post} />
    </Card>
  );
}
