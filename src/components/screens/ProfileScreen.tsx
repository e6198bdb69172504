import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppLockSection } from '@/components/lock/AppLockSection';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { NotificationsSection } from '@/components/profile/NotificationsSection';
import { PlanSection } from '@/components/profile/PlanSection';
import { ReferralSection } from '@/components/profile/ReferralSection';
import { RetainedContentSection } from '@/components/profile/RetainedContentSection';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { ActionRow, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { DownloadIcon, TrashIcon } from '@/theme/icons';

export function ProfileScreen(): ReactElement {
  return (
    <Screen title="Profile" width="grid">
      <View className="gap-3 desktop:flex-row desktop:gap-6">
        <View className="gap-3 desktop:flex-1">
          <IdentityCard />
          <PlanSection />
          <ReferralSection />
          <RetainedContentSection />
        </View>
        <View className="gap-3 desktop:-mt-3 desktop:flex-1">
          <NotificationsSection />
          <AppLockSection />
          <Section title="Account">
            <RowGroup>
              <ActionRow
                icon={DownloadIcon}
                label="Export everything"
                onPress={() => router.push('/export')}
              />
              <SignOutRow />
              <ActionRow
                isDestructive
                icon={TrashIcon}
                label="Delete account"
                onPress={() => router.push('/delete-account')}
              />
            </RowGroup>
          </Section>
        </View>
      </View>
    </Screen>
  );
}
