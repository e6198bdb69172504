import { formatBytes, formatCount } from '@/lib/domain/formatting';
import type { StoredContent } from '@/lib/domain/operations';

/** Lists the kinds of content whose count is not zero. */
export function describeStoredContent({
  momentCount,
  commentCount,
  messageCount,
  bytes,
}: StoredContent): string {
  const parts = [
    momentCount > 0 && formatCount(momentCount, 'moment'),
    commentCount > 0 && formatCount(commentCount, 'comment'),
    messageCount > 0 && formatCount(messageCount, 'message'),
    bytes > 0 && `${formatBytes(bytes)} of photos and videos`,
  ].filter((part) => part !== false);
  const lastPart = parts.pop() ?? 'data';
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}
