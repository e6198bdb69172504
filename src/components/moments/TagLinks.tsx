import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { routes } from '@/lib/domain/routes';

interface TagLinksProps {
  tags: string[];
  /** Limits the search that a tag opens. Without it, the search covers every fixation. */
  fixationId?: string;
}

export function TagLinks({ tags, fixationId }: TagLinksProps): ReactElement[] {
  return tags.map((tag, index) => (
    <TouchableLink
      key={index}
      href={routes.tagSearch(tag, fixationId)}
      push
      className="min-h-11 min-w-11 max-w-full justify-center rounded-input"
    >
      <Text tone="purple">#{tag}</Text>
    </TouchableLink>
  ));
}
