import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createDeferredComponent } from '@/components/shell/deferredLoading';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getDeviceDay } from '@/lib/device/deviceTime';
import { formatCount } from '@/lib/domain/formatting';
import { getCurrentStreak, listLoggedDays } from '@/lib/domain/streaks';
import { getStageProgress, isTreeDry, TREE_STAGES } from '@/lib/domain/tree';
import { useLayout } from '@/lib/hooks/useLayout';
import { useNow } from '@/lib/hooks/useNow';
import type { Tree } from '@/lib/schemas/tree';
import { useJournalStore } from '@/lib/stores/journalStore';
import { DropletIcon, FlameIcon } from '@/theme/icons';
import { TreeIllustration } from './TreeIllustration';

const AnimatedTree = createDeferredComponent('AnimatedTree', TreeIllustration);

/** Defers changes while Home is unfocused, so that the user sees the tree grow. */
function useVisibleTree(latestTree: Tree): Tree {
  const isFocused = useIsFocused();
  const [visibleTree, setVisibleTree] = useState(latestTree);
  if (isFocused && visibleTree !== latestTree) setVisibleTree(latestTree);
  return visibleTree;
}

export function TreeCard({ tree: latestTree }: { tree: Tree }): ReactElement {
  const tree = useVisibleTree(latestTree);
  const now = useNow();
  const { isWide } = useLayout();
  const userSummaries = useJournalStore((state) => state.userSummaries);
  const streak = getCurrentStreak(listLoggedDays(userSummaries), getDeviceDay(now));
  const isDry = isTreeDry(tree, now);
  const progress = getStageProgress(tree);

  return (
    <Card
      role="region"
      aria-label="Your tree"
      className="grow flex-row flex-wrap items-center justify-center gap-x-4 desktop:basis-0"
    >
      <AnimatedTree
        stage={tree.stage}
        isDry={isDry}
        totalLogs={tree.totalLogs}
        size={isWide ? 168 : 132}
      />
      <View className="shrink grow basis-36 gap-2">
        <View>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text isMedium size="heading" tone={isDry ? 'orange' : 'green'}>
              {TREE_STAGES[tree.stage].title}
            </Text>
            {isDry && (
              <View className="flex-row items-center gap-1 rounded-chip bg-row px-2 py-0.5">
                <Icon icon={DropletIcon} color="cyan" size={12} />
                <Text size="caption">Dry</Text>
              </View>
            )}
          </View>
          <Text tone="cyan">{formatCount(tree.totalLogs, 'log')}</Text>
        </View>
        {progress && (
          <ProgressBar
            label={`Progress to ${progress.nextTitle}`}
            fraction={progress.fraction}
            color="green"
          />
        )}
        <Text size="caption" tone="secondary">
          {isDry && 'A little thirsty. One moment waters it.'}
          {!isDry &&
            (progress
              ? `${progress.remainingLogs} more to ${progress.nextTitle}`
              : 'Fully grown, and still adding rings')}
        </Text>
        {streak > 0 && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={FlameIcon} color="orange" size={16} />
            <Text size="caption">{streak}-day streak</Text>
          </View>
        )}
      </View>
    </Card>
  );
}
