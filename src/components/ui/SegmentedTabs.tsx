import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CappedText } from './CappedText';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Key> {
  tabs: { key: Key; label: string; isUnread?: boolean }[];
  selectedKey: Key;
  onSelect(key: Key): void;
}

export function SegmentedTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: SegmentedTabsProps<Key>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-card bg-card">
      {tabs.map(({ key, label, isUnread }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          aria-label={isUnread ? `${label}, unread` : label}
          onPress={() => onSelect(key)}
          className={`min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-card px-2 ${key === selectedKey ? 'bg-row' : ''}`}
        >
          <CappedText
            isMedium={key === selectedKey}
            tone={key === selectedKey ? 'purple' : 'secondary'}
          >
            {label}
          </CappedText>
          {isUnread && <View className="h-2 w-2 rounded-full bg-pink" />}
        </Touchable>
      ))}
    </View>
  );
}
