import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { MediaViewer } from '@/components/media/MediaViewer';
import { Avatar } from '@/components/people/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDeviceTime } from '@/lib/device/deviceTime';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { usePerson } from '@/lib/hooks/usePeople';
import { useShare } from '@/lib/hooks/useShare';
import type { ThreadPost } from '@/lib/hooks/useThread';
import { useUserId } from '@/lib/hooks/useUserId';
import { CopyIcon } from '@/theme/icons';
import { DeletePostButton } from './DeletePostButton';
import { PendingPostStatus } from './PendingPostStatus';

function MessagePhoto({ imageId }: { imageId: string }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="View photo full screen"
        className="h-48 w-60 max-w-full overflow-hidden rounded-t-card"
        onPress={() => setIsViewerOpen(true)}
      >
        <MediaImage fileId={getThumbnailId(imageId)} />
      </Touchable>
      {isViewerOpen && (
        <MediaViewer
          items={[{ id: imageId, kind: 'photo' }]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

function MessageActions({
  fixationId,
  post,
}: Pick<MessageBubbleProps, 'fixationId' | 'post'>): ReactElement {
  const { copyText } = useShare();
  return (
    <View className="flex-row">
      {post.text !== '' && (
        <IconButton
          icon={CopyIcon}
          iconSize={16}
          label="Copy message"
          onPress={() => copyText(post.text)}
        />
      )}
      <DeletePostButton fixationId={fixationId} post={post} />
    </View>
  );
}

interface MessageBubbleProps {
  fixationId: string;
  post: ThreadPost;
  /** False when the previous message is from the same person on the same day. */
  startsGroup: boolean;
  /** A selected message shows its actions. */
  isSelected: boolean;
  onSelect(postId: string | null): void;
}

export const MessageBubble = memo(function MessageBubble({
  fixationId,
  post,
  startsGroup,
  isSelected,
  onSelect,
}: MessageBubbleProps): ReactElement {
  const author = usePerson(fixationId, post.authorId);
  const isOwn = post.authorId === useUserId();
  return (
    <View
      className={`flex-row gap-2 pb-1 ${startsGroup ? 'pt-2' : ''} ${isOwn ? 'pl-10' : 'pr-6'}`}
    >
      {!isOwn && <View className="w-7">{startsGroup && <Avatar person={author} />}</View>}
      <View className={`flex-1 gap-1 ${isOwn ? 'items-end' : 'items-start'}`}>
        {startsGroup && !isOwn && (
          <Text isMedium size="caption" tone="secondary" numberOfLines={1}>
            {author.displayName}
          </Text>
        )}
        <View className={`max-w-full rounded-card ${isOwn ? 'bg-purple/20' : 'bg-row'}`}>
          {post.imageId !== null && <MessagePhoto imageId={post.imageId} />}
          <Touchable
            aria-expanded={isSelected}
            className="min-h-11 flex-row flex-wrap items-end justify-end gap-x-3 rounded-card px-3 py-2"
            onPress={() => onSelect(isSelected ? null : post.id)}
          >
            <Text size="reading" className="shrink grow">
              {post.text}
            </Text>
            <Text size="caption" tone="secondary">
              {formatDeviceTime(post.createdAt)}
            </Text>
          </Touchable>
        </View>
        {isSelected && <MessageActions fixationId={fixationId} post={post} />}
        {post.pendingPost && (
          <View className="-mt-1 w-full">
            <PendingPostStatus post={post.pendingPost} />
          </View>
        )}
      </View>
    </View>
  );
});
