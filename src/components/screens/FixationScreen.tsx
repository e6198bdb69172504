import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CalendarTab } from '@/components/calendar/CalendarTab';
import { ChatTab } from '@/components/conversation/ChatTab';
import { Composer } from '@/components/conversation/Composer';
import { withFixationAccess } from '@/components/fixations/withFixationAccess';
import { MomentsTab } from '@/components/moments/MomentsTab';
import { InviteButton } from '@/components/people/InviteButton';
import { MembersSummary } from '@/components/people/MembersSummary';
import { StatsTab } from '@/components/stats/StatsTab';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { describeErrorCode } from '@/lib/domain/errors';
import { canLog, canManage, type FixationAccess } from '@/lib/domain/permissions';
import { routes } from '@/lib/domain/routes';
import { hasUnreadMessages } from '@/lib/domain/unread';
import { useRouteParams } from '@/lib/hooks/useRouteParams';
import { ArchiveIcon, SearchIcon, SlidersHorizontalIcon } from '@/theme/icons';

const TABS = [
  { key: 'moments', label: 'Moments', Content: MomentsTab },
  { key: 'calendar', label: 'Calendar', Content: CalendarTab },
  { key: 'stats', label: 'Stats', Content: StatsTab },
  { key: 'chat', label: 'Chat', Content: ChatTab },
] as const;

function renderFooter(access: FixationAccess, isChat: boolean): ReactElement | null {
  const { fixation } = access;
  if (fixation.archived)
    return <Banner icon={ArchiveIcon} color="secondary" message={describeErrorCode('archived')} />;
  if (isChat) return <Composer fixationId={fixation.id} momentId={null} />;
  return canLog(access) ? (
    <Button isLarge label="+ Log" onPress={() => router.push(routes.log(fixation.id))} />
  ) : null;
}

function FixationTabs(access: FixationAccess): ReactElement {
  const { fixation } = access;
  const { tab } = useRouteParams();
  const { key: selectedKey, label, Content } = TABS.find(({ key }) => key === tab) ?? TABS[0];
  const isChat = selectedKey === 'chat';

  return (
    <Screen
      title={fixation.name}
      parentPath="/"
      hasOwnScroll
      footer={renderFooter(access, isChat)}
      actions={
        <>
          <IconButton
            icon={SearchIcon}
            label="Search"
            onPress={() => router.push(routes.fixationSearch(fixation.id))}
          />
          <IconButton
            icon={SlidersHorizontalIcon}
            label="Settings"
            onPress={() => router.push(routes.settings(fixation.id))}
          />
        </>
      }
    >
      <Column className="gap-3 pb-3">
        <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-2">
          <MembersSummary fixationId={fixation.id} memberCount={fixation.memberIds.length} />
          {canManage(access) && <InviteButton fixationId={fixation.id} />}
        </View>
        <SegmentedTabs
          tabs={TABS.map((entry) => ({
            ...entry,
            isUnread: entry.key === 'chat' && !isChat && hasUnreadMessages(access),
          }))}
          selectedKey={selectedKey}
          onSelect={(key) => router.setParams({ tab: key })}
        />
      </Column>
      <View role="tabpanel" aria-label={label} className="flex-1">
        <Content {...access} />
      </View>
    </Screen>
  );
}

export const FixationScreen = withFixationAccess(FixationTabs);
