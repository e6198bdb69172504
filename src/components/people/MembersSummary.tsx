import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CappedText } from '@/components/ui/CappedText';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { formatCount } from '@/lib/domain/formatting';
import { routes } from '@/lib/domain/routes';
import { useMembers } from '@/lib/hooks/usePeople';
import { Avatar } from './Avatar';

const VISIBLE_AVATAR_COUNT = 5;

interface MembersSummaryProps {
  fixationId: string;
  memberCount: number;
}

export const MembersSummary = memo(function MembersSummary({
  fixationId,
  memberCount,
}: MembersSummaryProps): ReactElement {
  const { items: members = [] } = useMembers(fixationId, VISIBLE_AVATAR_COUNT);
  return (
    <TouchableLink
      href={routes.members(fixationId)}
      className="min-h-11 flex-row items-center rounded-input"
    >
      {members.map((member) => (
        <View key={member.id} className="-mr-2.5 rounded-full border-2 border-page">
          <Avatar person={member} />
        </View>
      ))}
      <CappedText maxScale={1.1} tone="secondary" className={members.length > 0 ? 'ml-4' : ''}>
        {formatCount(memberCount, 'member')}
      </CappedText>
    </TouchableLink>
  );
});
