import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/people/Byline';
import { Text } from '@/components/ui/Text';
import { formatDeviceTime, getDeviceDay } from '@/lib/device/deviceTime';
import { formatRelativeDay } from '@/lib/domain/formatting';
import type { ThreadPost } from '@/lib/hooks/useThread';
import { DeletePostButton } from './DeletePostButton';
import { PendingPostStatus } from './PendingPostStatus';

interface CommentCardProps {
  fixationId: string;
  post: ThreadPost;
  today: string;
}

export const CommentCard = memo(function CommentCard({
  fixationId,
  post,
  today,
}: CommentCardProps): ReactElement {
  const day = getDeviceDay(post.createdAt);
  return (
    <View className="rounded-card bg-card px-4 pb-3 pt-1">
      <View className="min-h-11 flex-row items-center">
        <View className="flex-1">
          <Byline
            fixationId={fixationId}
            userId={post.authorId}
            detail={
              day === today ? formatDeviceTime(post.createdAt) : formatRelativeDay(day, today)
            }
          />
        </View>
        <View className="-mr-3 min-w-3">
          <DeletePostButton fixationId={fixationId} post={post} />
        </View>
      </View>
      <Text size="reading" selectable>
        {post.text}
      </Text>
      {post.pendingPost && <PendingPostStatus post={post.pendingPost} />}
    </View>
  );
});
