import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/people/Byline';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { createCommentsSource } from '@/lib/data/conversations';
import { formatDeviceTime, getDeviceDay } from '@/lib/device/deviceTime';
import { formatRelativeDay } from '@/lib/domain/formatting';
import type { FixationAccess } from '@/lib/domain/permissions';
import { useToday } from '@/lib/hooks/useNow';
import { usePagedList } from '@/lib/hooks/usePagedList';
import { useThread } from '@/lib/hooks/useThread';
import { Composer } from './Composer';
import { DeletePostButton } from './DeletePostButton';
import { PendingPostStatus } from './PendingPostStatus';

export function CommentThread({
  access,
  momentId,
}: {
  access: FixationAccess;
  momentId: string;
}): ReactElement | null {
  const { id: fixationId, archived } = access.fixation;
  const comments = usePagedList(createCommentsSource(fixationId, momentId));
  const posts = useThread(comments.items, fixationId, momentId);
  const today = useToday();

  if (archived && comments.items?.length === 0) return null;
  return (
    <Section title="Comments">
      {!comments.items && <PendingState {...comments} />}
      {comments.hasMore && (
        <Button variant="ghost" label="Show earlier comments" onPress={comments.loadMore} />
      )}
      {posts.map((post) => {
        const day = getDeviceDay(post.createdAt);
        return (
          <View key={post.id} className="rounded-card bg-card px-4 pb-3 pt-1">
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
                <DeletePostButton access={access} post={post} />
              </View>
            </View>
            <Text size="reading" selectable>
              {post.text}
            </Text>
            {post.pendingPost && <PendingPostStatus post={post.pendingPost} />}
          </View>
        );
      })}
      {!archived && <Composer fixationId={fixationId} momentId={momentId} />}
    </Section>
  );
}
