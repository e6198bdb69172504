import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OverLimitBanner } from '@/components/plans/OverLimitBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ActionRow, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatBytes } from '@/lib/domain/formatting';
import { PLANS } from '@/lib/domain/plans';
import { useUser } from '@/lib/hooks/useUser';
import { GemIcon } from '@/theme/icons';

const NEARLY_FULL_FRACTION = 0.9;

export function PlanSection(): ReactElement {
  const { plan, storageUsedBytes } = useUser();
  const { title, limits } = PLANS[plan];
  const usedFraction = storageUsedBytes / limits.storage;
  return (
    <Section title="Plan and storage">
      <OverLimitBanner />
      <RowGroup>
        <ActionRow
          icon={GemIcon}
          label={`${title} plan`}
          description="Compare plans"
          onPress={() => router.push('/plans')}
        />
        <View className="gap-2 px-4 pb-3 pt-1">
          <ProgressBar
            label="Storage used"
            fraction={usedFraction}
            color={usedFraction > NEARLY_FULL_FRACTION ? 'orange' : 'cyan'}
          />
          <Text size="caption" tone="secondary">
            {formatBytes(storageUsedBytes)} of {formatBytes(limits.storage)} used
          </Text>
        </View>
      </RowGroup>
    </Section>
  );
}
