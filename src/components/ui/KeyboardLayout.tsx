import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { layout } from '@/theme/tokens';
import type { KeyboardLayoutComponent } from './KeyboardLayout.types';

export const KeyboardLayout: KeyboardLayoutComponent = ({
  isScrollable,
  footer,
  bottomInset,
  children,
}) => {
  const [footerHeight, setFooterHeight] = useState(0);

  if (!isScrollable) {
    return (
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1">{children}</View>
        {footer}
      </KeyboardAvoidingView>
    );
  }
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + layout.screenPadding}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
};
