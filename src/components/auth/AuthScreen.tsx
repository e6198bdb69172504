import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadDeferredComponents } from '@/components/shell/deferredLoading';
import { TreeIllustration } from '@/components/tree/TreeIllustration';
import { Column } from '@/components/ui/Column';
import { KeyboardLayout } from '@/components/ui/KeyboardLayout';
import { Logo } from '@/components/ui/Logo';
import { PageTitle } from '@/components/ui/PageTitle';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/lib/hooks/useLayout';

interface AuthScreenProps {
  title: string;
  description: string;
  children: ReactNode;
}

function BrandPanel(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-3 bg-card px-10">
      <TreeIllustration stage="ancient" isDry={false} size={340} />
      <Text isMedium size="heading" className="mt-5 text-center">
        A private journal that you keep together
      </Text>
      <Text tone="secondary" className="text-center">
        No feed, no followers, no ads.
      </Text>
    </View>
  );
}

export function AuthScreen({ title, description, children }: AuthScreenProps): ReactElement {
  const { isDesktop } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 flex-row bg-page">
      <PageTitle title={title} />
      {isDesktop && <BrandPanel />}
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <KeyboardLayout isScrollable footer={null} bottomInset={insets.bottom}>
          {/* The rest of the app downloads while the user types. */}
          <Column
            width="form"
            className="grow justify-center gap-4 py-8"
            onFocus={loadDeferredComponents}
          >
            <View className="mb-4 flex-row items-center gap-3">
              <Logo size={48} />
              <Text isMedium size="heading">
                Heartwood
              </Text>
            </View>
            <View className="gap-1">
              <Text headingLevel={1} size="title" tone="orange">
                {title}
              </Text>
              <Text tone="secondary">{description}</Text>
            </View>
            {children}
          </Column>
        </KeyboardLayout>
      </View>
    </View>
  );
}
