import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DraftStatus } from '@/components/outbox/DraftStatus';
import { Byline } from '@/components/people/Byline';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { isSubmitted, previewMoment } from '@/lib/domain/drafts';
import { formatCount, formatRelativeDay } from '@/lib/domain/formatting';
import { routes } from '@/lib/domain/routes';
import { isolateName } from '@/lib/domain/text';
import { useFixation } from '@/lib/hooks/useFixations';
import { cacheMomentQuery } from '@/lib/hooks/useMoments';
import { useToday } from '@/lib/hooks/useNow';
import { useDraft } from '@/lib/hooks/useOutbox';
import type { Moment } from '@/lib/schemas/moment';
import { emojiSchema } from '@/lib/schemas/reaction';
import { MessageCircleIcon } from '@/theme/icons';
import { MomentSummary } from './MomentSummary';
import { TagLinks } from './TagLinks';

const MAX_CARD_TAGS = 4;

function CardFooter({
  moment: { tags, reactionCounts, commentCount },
}: {
  moment: Moment;
}): ReactElement | null {
  const usedEmoji = emojiSchema.options.filter((emoji) => reactionCounts[emoji]);
  if (tags.length + usedEmoji.length + commentCount === 0) return null;
  return (
    <View className="-mt-3 flex-row flex-wrap items-center gap-x-3 px-4 pb-1">
      <TagLinks tags={tags.slice(0, MAX_CARD_TAGS)} />
      <View className="ml-auto max-w-full flex-row flex-wrap items-center gap-x-3 py-3">
        {usedEmoji.map((emoji) => (
          <Text key={emoji} size="caption" tone="secondary">
            {emoji} {reactionCounts[emoji]}
          </Text>
        ))}
        {commentCount > 0 && (
          <View
            accessible
            role="img"
            aria-label={formatCount(commentCount, 'comment')}
            className="flex-row items-center gap-1.5"
          >
            <Icon icon={MessageCircleIcon} size={14} />
            <Text size="caption" tone="secondary">
              {commentCount}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

interface MomentCardProps {
  moment: Moment;
  /** For lists that mix fixations. */
  showsFixationName?: boolean;
}

export const MomentCard = memo(function MomentCard({
  moment: listedMoment,
  showsFixationName = false,
}: MomentCardProps): ReactElement | null {
  const fixation = useFixation(listedMoment.fixationId);
  const draft = useDraft(listedMoment.id);
  const today = useToday();
  if (!fixation) return null;

  const moment = draft && isSubmitted(draft) ? previewMoment(draft, listedMoment) : listedMoment;
  const dayLabel = formatRelativeDay(moment.day, today);
  return (
    <View role="article" className="rounded-card bg-card web:hover:bg-row">
      <TouchableLink
        href={draft?.submission?.blockedBy ? routes.draft(draft.id) : routes.moment(moment.id)}
        // The default hover filter would redraw a card for every frame of a scroll under the pointer.
        className="rounded-card web:hover:filter-none"
        onPress={() => !draft?.submission && cacheMomentQuery(moment)}
      >
        <MomentSummary logTypes={fixation.logTypes} values={moment.values}>
          <Byline
            fixationId={fixation.id}
            userId={moment.authorId}
            detail={showsFixationName ? `${isolateName(fixation.name)} · ${dayLabel}` : dayLabel}
          />
          {draft && <DraftStatus draft={draft} />}
        </MomentSummary>
      </TouchableLink>
      <CardFooter moment={moment} />
    </View>
  );
});
