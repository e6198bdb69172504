import { formatBytes, formatCount } from '@/lib/domain/formatting';
import type { StoredContent } from '@/lib/domain/operations';

export function describeStoredContent({
  momentCount,
  commentCount,
  messageCount,
  bytes,
}: StoredContent): string {
  return `${formatCount(momentCount, 'moment')}, ${formatCount(commentCount, 'comment')}, ${formatCount(messageCount, 'message')} and ${formatBytes(bytes)} of photos and videos`;
}
