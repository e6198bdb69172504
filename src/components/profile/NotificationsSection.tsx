import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { RowGroup, ToggleRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { setNotificationTopic } from '@/lib/data/users';
import { describeErrorCode } from '@/lib/domain/errors';
import { useAction } from '@/lib/hooks/useAction';
import { useUserId } from '@/lib/hooks/useUserId';
import type { NotificationTopic } from '@/lib/schemas/user';
import { getAppConfig } from '@/lib/services/appConfig';
import { useJournalStore } from '@/lib/stores/journalStore';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

const TOPIC_LABELS: Record<NotificationTopic, string> = {
  moments: 'New moments',
  comments: 'Comments',
  reactions: 'Reactions',
  chat: 'Chat messages',
  invites: 'Refused invites',
  highlights: 'Monthly highlights',
};

function TopicToggle({ topic }: { topic: NotificationTopic }): ReactElement {
  const userId = useUserId();
  const isOn = useJournalStore(({ user }) => user?.notificationSettings[topic] ?? false);
  const change = useAction((isEnabled: boolean) => setNotificationTopic(userId, topic, isEnabled));
  return <ToggleRow label={TOPIC_LABELS[topic]} isOn={isOn} onChange={change.run} />;
}

export function NotificationsSection(): ReactElement {
  const { pushService } = getAppConfig();
  return (
    <Section title="Notifications">
      {pushService && <NotificationPermissionBanner />}
      {pushService ? (
        <RowGroup>
          {(Object.keys(TOPIC_LABELS) as NotificationTopic[]).map((topic) => (
            <TopicToggle key={topic} topic={topic} />
          ))}
        </RowGroup>
      ) : (
        <Banner message={describeErrorCode('push-unavailable')} />
      )}
    </Section>
  );
}
