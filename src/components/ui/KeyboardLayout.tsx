import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type { KeyboardLayoutComponent } from './KeyboardLayout.types';

/** Keeps a field's toolbar, suggestions or error visible below the caret. */
const CARET_CLEARANCE = 136;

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
        bottomOffset={footerHeight + CARET_CLEARANCE}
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
