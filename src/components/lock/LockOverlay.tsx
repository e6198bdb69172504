import type { PropsWithChildren, ReactElement } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** A layer above every screen and every open modal. */
export function LockOverlay({ children }: PropsWithChildren): ReactElement {
  // iOS refuses to present a modal beside one that is already open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
