import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '@/lib/device/navigation';
import { useLayout } from '@/lib/hooks/useLayout';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { ArrowLeftIcon, CloudOffIcon } from '@/theme/icons';
import { CappedText } from './CappedText';
import { Column, type ColumnWidth } from './Column';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { KeyboardLayout } from './KeyboardLayout';
import { PageTitle } from './PageTitle';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** Where Back leads when the screen was opened by a link. A tab's screen has none. */
  parentPath?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  width?: ColumnWidth;
  /** Set this when `children` hold their own list. They then get the full width. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

function ConnectionNotice(): ReactElement | null {
  const isOffline = useConnectionStore((state) => state.isOffline);
  if (!isOffline) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-row py-1">
      <Icon icon={CloudOffIcon} size={14} />
      <Text size="caption" tone="secondary">
        No connection
      </Text>
    </View>
  );
}

export function Screen({
  title,
  parentPath,
  actions,
  footer,
  width,
  hasOwnScroll = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isTab = parentPath === undefined;
  // Under a tab's screen, the tab bar clears the home indicator. Wide screens have no tab bar.
  const bottomInset = isTab && !isWide ? 0 : insets.bottom;

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      <PageTitle title={title} />
      <ConnectionNotice />
      <Column width={width} className="min-h-16 flex-row items-center gap-1 py-2 tablet:min-h-20">
        {!isTab && (
          <IconButton
            icon={ArrowLeftIcon}
            label="Back"
            className="-ml-3"
            onPress={() => navigateBack(parentPath)}
          />
        )}
        <View className="flex-1 items-start">
          <CappedText
            headingLevel={1}
            size={isTab ? 'title' : 'heading'}
            tone="orange"
            numberOfLines={2}
          >
            {title}
          </CappedText>
        </View>
        <View className="-mr-2 flex-row items-center">{actions}</View>
      </Column>
      <KeyboardLayout
        isScrollable={!hasOwnScroll}
        bottomInset={bottomInset}
        footer={
          footer && (
            <View className="border-t border-row bg-page">
              <Column width={width} className="gap-2 py-3">
                {footer}
              </Column>
            </View>
          )
        }
      >
        {hasOwnScroll ? (
          children
        ) : (
          <Column width={width} className="grow gap-3 pb-8 pt-1">
            {children}
          </Column>
        )}
      </KeyboardLayout>
    </View>
  );
}
