import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XIcon } from '@/theme/icons';
import { IconButton } from './IconButton';
import { KeyboardLayout } from './KeyboardLayout';
import { Text } from './Text';

export interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Supplies Android's Back, the web's Escape and focus trap, and a layer above the tabs. */
export function OverlayModal({ title, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

export function OverlayContent({ title, onClose, children }: OverlayProps): ReactElement {
  return (
    <View className="gap-3 px-5 pb-5" onAccessibilityEscape={onClose}>
      <View className="flex-row items-center gap-2">
        <Text headingLevel={2} size="heading" className="flex-1">
          {title}
        </Text>
        <IconButton icon={XIcon} label="Close" className="-mr-3" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

/** A centred modal. It is open while it is mounted. */
export function Dialog({
  isWide = false,
  ...props
}: OverlayProps & { isWide?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <OverlayModal {...props}>
      <View
        className="flex-1 bg-scrim/70"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <KeyboardLayout isScrollable={false} footer={null} bottomInset={insets.bottom}>
          <View className="flex-1 items-center justify-center p-5">
            <Pressable
              aria-hidden
              focusable={false}
              className="absolute inset-0"
              onPress={props.onClose}
            />
            <View
              className={`max-h-full w-full rounded-sheet bg-card pt-3 ${isWide ? 'max-w-column' : 'max-w-form'}`}
            >
              <ScrollView keyboardShouldPersistTaps="handled">
                <OverlayContent {...props} />
              </ScrollView>
            </View>
          </View>
        </KeyboardLayout>
      </View>
    </OverlayModal>
  );
}
