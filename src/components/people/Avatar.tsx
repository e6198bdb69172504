import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { CappedText } from '@/components/ui/CappedText';
import type { Person } from '@/lib/data/members';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { hashText } from '@/lib/domain/text';
import { colors, memberAccents } from '@/theme/tokens';

const SIZES = {
  small: { boxClass: 'h-7 w-7', textSize: 'caption' },
  medium: { boxClass: 'h-10 w-10', textSize: 'reading' },
  large: { boxClass: 'h-18 w-18', textSize: 'title' },
} as const;

function getMemberAccent(userId: string): (typeof memberAccents)[number] {
  return memberAccents[hashText(userId) % memberAccents.length] ?? 'purple';
}

/** Decorative: the person's name is always shown or announced beside it. */
export function Avatar({
  person,
  size = 'small',
}: {
  person: Person;
  size?: keyof typeof SIZES;
}): ReactElement {
  const { boxClass, textSize } = SIZES[size];
  const [initial = ''] = person.displayName.trim();
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${boxClass}`}
      style={{ backgroundColor: colors[getMemberAccent(person.userId)] }}
    >
      <CappedText isMedium size={textSize} tone="page" maxScale={1}>
        {initial.toUpperCase()}
      </CappedText>
      {person.avatarId !== null && (
        <MediaImage fileId={getThumbnailId(person.avatarId)} hasFallback />
      )}
    </View>
  );
}
