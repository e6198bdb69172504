import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type FlatList, type View } from 'react-native';

/** Leaves the input's label in view. */
const TOP_MARGIN_POINTS = 56;

/** Scrolls to the focused input once the keyboard has shrunk the list, which iOS does not do. */
export function useRevealFocusedInput<Item>(listRef: RefObject<FlatList<Item> | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const list = listRef.current;
      if (!list) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        list.getNativeScrollRef() as View,
        (_left, top) => list.scrollToOffset({ offset: top - TOP_MARGIN_POINTS }),
      );
    });
    return () => subscription.remove();
  }, [listRef]);
}
