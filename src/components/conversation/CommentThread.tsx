import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { PendingState } from '@/components/ui/States';
import { createCommentsSource } from '@/lib/data/conversations';
import type { FixationAccess } from '@/lib/domain/permissions';
import { useToday } from '@/lib/hooks/useNow';
import { usePagedList } from '@/lib/hooks/usePagedList';
import { useThread } from '@/lib/hooks/useThread';
import { CommentCard } from './CommentCard';
import { Composer } from './Composer';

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
      {posts.map((post) => (
        <CommentCard key={post.id} fixationId={fixationId} post={post} today={today} />
      ))}
      {!archived && <Composer fixationId={fixationId} momentId={momentId} />}
    </Section>
  );
}
