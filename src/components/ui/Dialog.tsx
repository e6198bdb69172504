import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { XIcon } from '@/theme/icons';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function OverlayContent({ title, onClose, children }: OverlayProps): ReactElement {
  return (
    <View className="gap-3 px-5 pb-5">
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim/70">
        <View className="flex-1 items-center justify-center px-5 py-12">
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
      </KeyboardAvoidingView>
    </Modal>
  );
}
