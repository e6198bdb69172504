import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CappedText } from '@/components/ui/CappedText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  createOwnReactionSource,
  createReactionsSource,
  MAX_LISTED_REACTIONS,
  setReaction,
} from '@/lib/data/reactions';
import { sumNumbers } from '@/lib/domain/numbers';
import type { FixationAccess } from '@/lib/domain/permissions';
import { useAction } from '@/lib/hooks/useAction';
import { useLiveValue } from '@/lib/hooks/useLiveValue';
import { usePerson } from '@/lib/hooks/usePeople';
import type { Moment } from '@/lib/schemas/moment';
import { emojiSchema, type Emoji, type Reaction } from '@/lib/schemas/reaction';

function ReactionAuthor({ reaction }: { reaction: Reaction }): ReactElement {
  const { displayName } = usePerson(reaction.fixationId, reaction.userId);
  return (
    <Text size="caption" tone="secondary" numberOfLines={1} className="shrink">
      {reaction.emoji} {displayName}
    </Text>
  );
}

interface ReactionButtonProps {
  emoji: Emoji;
  count: number;
  isOwn: boolean;
  isDisabled: boolean;
  /** Receives null when the user presses their current reaction. */
  onChange(emoji: Emoji | null): void;
}

const ReactionButton = memo(function ReactionButton({
  emoji,
  count,
  isOwn,
  isDisabled,
  onChange,
}: ReactionButtonProps): ReactElement {
  return (
    <Touchable
      aria-pressed={isOwn}
      accessibilityState={{ selected: isOwn }}
      disabled={isDisabled}
      onPress={() => onChange(isOwn ? null : emoji)}
      className={`min-h-11 min-w-11 grow basis-0 flex-row items-center justify-center gap-1 rounded-chip border tablet:max-w-20 ${isOwn ? 'border-purple bg-purple/20' : 'border-card bg-card'}`}
    >
      <CappedText size="heading">{emoji}</CappedText>
      {count > 0 && <CappedText size="caption">{count}</CappedText>}
    </Touchable>
  );
});

export function ReactionBar({
  access: { fixation, membership },
  moment,
}: {
  access: FixationAccess;
  moment: Moment;
}): ReactElement {
  const { value: reactions } = useLiveValue(createReactionsSource(moment));
  const storedEmoji = useLiveValue(createOwnReactionSource(moment, membership.userId)).value?.[0]
    ?.emoji;
  const react = useAction((emoji: Emoji | null) => setReaction(moment, membership.userId, emoji));
  const ownEmoji = react.isPending ? react.input : storedEmoji;

  /** A complete list includes this device's latest change, which the server's counts lag behind. */
  function countReactions(emoji: Emoji): number {
    if (!reactions || reactions.length === MAX_LISTED_REACTIONS)
      return moment.reactionCounts[emoji] ?? 0;
    return reactions.filter((reaction) => reaction.emoji === emoji).length;
  }

  const totalCount = sumNumbers(emojiSchema.options.map(countReactions));
  const unlistedCount = reactions ? totalCount - reactions.length : 0;
  return (
    <View className="gap-2 pt-2">
      <View role="group" aria-label="Reactions" className="flex-row flex-wrap gap-1.5">
        {emojiSchema.options.map((emoji) => (
          <ReactionButton
            key={emoji}
            emoji={emoji}
            count={countReactions(emoji)}
            isOwn={emoji === ownEmoji}
            isDisabled={fixation.archived}
            onChange={react.run}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {reactions?.map((reaction) => (
          <ReactionAuthor key={reaction.id} reaction={reaction} />
        ))}
        {unlistedCount > 0 && (
          <Text size="caption" tone="secondary">
            and {unlistedCount} more
          </Text>
        )}
      </View>
    </View>
  );
}
