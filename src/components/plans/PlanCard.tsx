import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatBytes } from '@/lib/domain/formatting';
import { PLANS } from '@/lib/domain/plans';
import type { Plan } from '@/lib/schemas/user';

const COUNTED_LIMITS = [
  { limit: 'fixations', caption: 'fixations' },
  { limit: 'people', caption: 'people in each' },
  { limit: 'logTypes', caption: 'log types in each' },
] as const;

export function PlanCard({
  plan,
  isCurrent,
  children,
}: {
  plan: Plan;
  isCurrent: boolean;
  children: ReactNode;
}): ReactElement {
  const { title, limits } = PLANS[plan];
  return (
    <View
      role="group"
      aria-label={title}
      className={`grow gap-2 rounded-card border bg-card p-3 tablet:gap-3 tablet:p-5 ${isCurrent ? 'border-purple' : 'border-card'}`}
    >
      <Text headingLevel={2} size="heading">
        {title}
      </Text>
      <View>
        <Text isMedium size="title" tone="cyan">
          {formatBytes(limits.storage)}
        </Text>
        <Text size="caption" tone="secondary">
          photos and videos
        </Text>
      </View>
      {COUNTED_LIMITS.map(({ limit, caption }) => (
        <View key={limit}>
          <Text tone={limits[limit] === Infinity ? 'green' : 'primary'}>
            {limits[limit] === Infinity ? 'Unlimited' : limits[limit]}
          </Text>
          <Text size="caption" tone="secondary">
            {caption}
          </Text>
        </View>
      ))}
      <View className="mt-auto min-h-12 justify-end">
        {isCurrent ? (
          <Text isMedium tone="purple" className="py-2.5 text-center">
            Your plan
          </Text>
        ) : (
          children
        )}
      </View>
    </View>
  );
}
