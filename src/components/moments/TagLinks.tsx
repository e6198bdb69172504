import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { routes } from '@/lib/domain/routes';

export function TagLinks({ tags }: { tags: string[] }): ReactElement[] {
  return tags.map((tag, index) => (
    <TouchableLink
      key={index}
      href={routes.tagSearch(tag)}
      push
      className="min-h-11 min-w-11 max-w-full justify-center rounded-input"
    >
      <Text tone="purple">#{tag}</Text>
    </TouchableLink>
  ));
}
