import { ScrollView, View } from 'react-native';
import type { KeyboardLayoutComponent } from './KeyboardLayout.types';

/** The page's `interactive-widget` viewport setting makes the browser resize for the keyboard. */
export const KeyboardLayout: KeyboardLayoutComponent = ({ isScrollable, footer, children }) => (
  <>
    {isScrollable ? (
      <ScrollView contentContainerClassName="grow">{children}</ScrollView>
    ) : (
      <View className="flex-1">{children}</View>
    )}
    {footer}
  </>
);
