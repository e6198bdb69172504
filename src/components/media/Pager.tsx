import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ChevronLeftIcon, ChevronRightIcon } from '@/theme/icons';

/** A sideways drag must pass this distance, so that a vertical drag scrolls the page. */
const SWIPE_THRESHOLD = 10;

interface PagerProps<Item> {
  items: Item[];
  index: number;
  isSwipeEnabled?: boolean;
  onIndexChange(index: number): void;
  renderItem(item: Item, index: number): ReactElement;
}

/** A carousel that fills its parent, with buttons for those who cannot swipe. */
export function Pager<Item>({
  items,
  index,
  isSwipeEnabled = true,
  onIndexChange,
  renderItem,
}: PagerProps<Item>): ReactElement {
  const carouselRef = useRef<CarouselRef>(null);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const [initialIndex] = useState(index);

  if (items.length === 1)
    return <View className="flex-1">{items[0] && renderItem(items[0], 0)}</View>;
  return (
    <GestureHandlerRootView
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && (
        <Carousel
          ref={carouselRef}
          data={items}
          loop={false}
          scrollEnabled={isSwipeEnabled}
          defaultIndex={initialIndex}
          renderWindowSize={3}
          style={{ width: size.width, height: size.height }}
          // With two fingers, the swipe would start before a pinch does and cancel it.
          onConfigurePanGesture={(gesture) =>
            gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1)
          }
          onSnapToItem={onIndexChange}
          renderItem={(info) => (
            <View className="flex-1" aria-hidden={info.index !== index}>
              {renderItem(info.item, info.index)}
            </View>
          )}
        />
      )}
      <IconButton
        icon={ChevronLeftIcon}
        label="Previous"
        color="primary"
        disabled={index === 0}
        className="absolute left-2 top-1/2 -mt-5 bg-page/70"
        onPress={() => carouselRef.current?.prev()}
      />
      <IconButton
        icon={ChevronRightIcon}
        label="Next"
        color="primary"
        disabled={index === items.length - 1}
        className="absolute right-2 top-1/2 -mt-5 bg-page/70"
        onPress={() => carouselRef.current?.next()}
      />
      <View className="absolute right-3 top-3 rounded-chip bg-page/80 px-2.5 py-1">
        <Text size="caption" aria-live="polite">
          {index + 1} / {items.length}
        </Text>
      </View>
    </GestureHandlerRootView>
  );
}
