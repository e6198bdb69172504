import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CappedText } from '@/components/ui/CappedText';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { useLayout } from '@/lib/hooks/useLayout';
import { CalendarIcon, HouseIcon, SparklesIcon, UserIcon } from '@/theme/icons';

const DESTINATIONS = [
  { path: '/', label: 'Home', icon: HouseIcon },
  { path: '/calendar', label: 'Calendar', icon: CalendarIcon },
  { path: '/highlights', label: 'Highlights', icon: SparklesIcon },
  { path: '/profile', label: 'Profile', icon: UserIcon },
];

/** Four labels share one row, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.2;

function DestinationLinks({
  itemClass,
  isInline = false,
}: {
  itemClass: string;
  isInline?: boolean;
}): ReactElement[] {
  const pathname = usePathname();
  const isOnTab = DESTINATIONS.some(({ path }) => path === pathname);
  const currentPath = DESTINATIONS.findLast(({ path }) => pathname.startsWith(path))?.path;

  return DESTINATIONS.map(({ path, label, icon }) => {
    const isCurrent = path === currentPath;
    const tone = isCurrent ? 'purple' : 'secondary';
    return (
      <TouchableLink
        key={path}
        href={path}
        dismissTo={!isOnTab}
        aria-current={isCurrent ? 'page' : undefined}
        accessibilityState={{ selected: isCurrent }}
        className={`items-center rounded-card ${itemClass} ${isCurrent ? 'tablet:bg-row' : ''}`}
      >
        <Icon icon={icon} color={tone} size={22} />
        <CappedText
          size={isInline ? 'body' : 'caption'}
          tone={tone}
          isMedium={isCurrent}
          maxScale={MAX_LABEL_SCALE}
        >
          {label}
        </CappedText>
      </TouchableLink>
    );
  });
}

export function BottomTabs(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="flex-row bg-card px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      <DestinationLinks itemClass="min-h-16 flex-1 justify-center gap-1" />
    </View>
  );
}

export function SideRail(): ReactElement {
  const { isDesktop } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="w-26 bg-card desktop:w-60"
      style={{ paddingTop: insets.top }}
    >
      {/* The rail is taller than a phone in landscape. */}
      <ScrollView contentContainerClassName="gap-1 px-2 pb-5 desktop:px-3">
        <View className="h-20 flex-row items-center justify-center gap-3 desktop:justify-start desktop:px-2">
          <Logo size={36} />
          {isDesktop && (
            <CappedText isMedium size="heading" maxScale={MAX_LABEL_SCALE}>
              Heartwood
            </CappedText>
          )}
        </View>
        <DestinationLinks
          isInline={isDesktop}
          itemClass={isDesktop ? 'min-h-12 flex-row gap-4 px-4' : 'min-h-18 justify-center gap-1'}
        />
      </ScrollView>
    </View>
  );
}
