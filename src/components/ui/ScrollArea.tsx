import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';

/** Holds the empty or error state of a screen that has `hasOwnScroll`, in place of its list. */
export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      // React Native Web would blur the focused input on any scroll event.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
