import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { StaleListBanner } from '@/components/ui/StaleListBanner';
import { EmptyState, LoadingState, PendingState } from '@/components/ui/States';
import { VirtualList } from '@/components/ui/VirtualList';
import { hasFlashcards } from '@/lib/domain/flashcards';
import { canLog, type FixationAccess } from '@/lib/domain/permissions';
import { routes } from '@/lib/domain/routes';
import { hasUnreadMoments } from '@/lib/domain/unread';
import { useMoments } from '@/lib/hooks/useMoments';
import { useReadMarker } from '@/lib/hooks/useReadMarker';
import type { Moment } from '@/lib/schemas/moment';
import { LayersIcon } from '@/theme/icons';
import { getTemplateStyle } from '@/theme/templateStyles';
import { MomentCard } from './MomentCard';

function renderMoment(moment: Moment): ReactElement {
  return (
    <View className="pb-3">
      <MomentCard moment={moment} />
    </View>
  );
}

export function MomentsTab(access: FixationAccess): ReactElement {
  const { fixation, membership } = access;
  const moments = useMoments(fixation);
  useReadMarker(
    membership.id,
    'momentsReadAt',
    hasUnreadMoments(access) && moments.isLive ? fixation.lastLogAt : null,
  );

  if (!moments.items)
    return (
      <ScrollArea>
        <PendingState {...moments} />
      </ScrollArea>
    );
  if (moments.items.length === 0) {
    return (
      <ScrollArea>
        <EmptyState
          icon={getTemplateStyle(fixation.templateKey).icon}
          title="No moments yet"
          message={
            canLog(access)
              ? 'Log the first one. A photo or a single line is enough.'
              : 'Moments appear here as soon as someone logs them.'
          }
        />
      </ScrollArea>
    );
  }
  return (
    <VirtualList
      data={moments.items}
      onLoadMore={moments.loadMore}
      onVisibleItemChange={moments.setVisibleItem}
      renderRow={renderMoment}
      ListHeaderComponent={
        hasFlashcards(fixation.logTypes) ? (
          <Column className="pb-3">
            <Button
              variant="secondary"
              icon={LayersIcon}
              label="Review flashcards"
              onPress={() => router.push(routes.review(fixation.id))}
            />
          </Column>
        ) : null
      }
      ListFooterComponent={
        <Column className="pb-3">
          {moments.error ? <StaleListBanner {...moments} /> : moments.hasMore && <LoadingState />}
        </Column>
      }
    />
  );
}
