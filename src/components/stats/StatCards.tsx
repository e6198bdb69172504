import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LucideIcon } from '@/theme/icons';

interface FigureCardProps {
  icon: LucideIcon;
  title: string;
  figure: string;
  caption?: string;
}

export function FigureCard({ icon, title, figure, caption }: FigureCardProps): ReactElement {
  return (
    <View role="group" aria-label={title} className="grow gap-1 rounded-card bg-card p-4">
      <Icon icon={icon} color="purple" size={18} />
      <Text tone="secondary">{title}</Text>
      <Text isMedium size="heading" tone="cyan">
        {figure}
      </Text>
      {caption !== undefined && (
        <Text size="caption" tone="secondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

export function ChartCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <Text headingLevel={2}>{title}</Text>
      {children}
    </Card>
  );
}

interface RankingProps {
  /** Highest count first. */
  entries: { label: string; count: number }[];
  renderLabel(label: string): ReactNode;
}

export function Ranking({ entries, renderLabel }: RankingProps): ReactElement {
  const maxCount = entries[0]?.count ?? 1;
  return (
    <View className="-mt-2">
      {entries.map(({ label, count }, index) => (
        <View key={index}>
          <View className="min-h-11 flex-row items-center justify-between gap-3">
            <View className="shrink">{renderLabel(label)}</View>
            <Text tone="cyan">{count.toLocaleString()}</Text>
          </View>
          <View
            className="-mt-1 h-1.5 rounded-full bg-purple"
            style={{ width: `${(count / maxCount) * 100}%` }}
          />
        </View>
      ))}
    </View>
  );
}
