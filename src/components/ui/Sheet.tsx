import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/lib/hooks/useLayout';
import { springs } from '@/theme/motion';
import { Dialog, OverlayContent, OverlayModal, type OverlayProps } from './Dialog';

const SNAP_POINTS = { regular: ['60%'], large: ['90%'] };

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-card" />;
}

function SheetHandle(): ReactElement {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-line" />;
}

/** A bottom sheet on phones and a dialog on wide screens. It is open while it is mounted. */
export function Sheet({
  size = 'regular',
  ...props
}: OverlayProps & { size?: keyof typeof SNAP_POINTS }): ReactElement {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  // An open keyboard would cover most of the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  if (isWide) return <Dialog {...props} isWide={size === 'large'} />;

  return (
    <OverlayModal {...props}>
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          focusable={false}
          className="absolute inset-0 bg-scrim/70"
          onPress={props.onClose}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={SNAP_POINTS[size]}
          topInset={insets.top}
          enableDynamicSizing={false}
          enablePanDownToClose
          animationConfigs={springs.sheet}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={props.onClose}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
            <OverlayContent {...props} />
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </OverlayModal>
  );
}
