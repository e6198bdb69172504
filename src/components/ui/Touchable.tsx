import { cssInterop } from 'nativewind';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { playPressHaptic } from '@/theme/haptics';
import { PRESSED_SCALE, springs } from '@/theme/motion';
import type { TouchableComponent } from './Touchable.types';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SpringPressable: TouchableComponent = ({
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}) => {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, scaleStyle]}
      onPressIn={(event) => {
        scale.set(withSpring(PRESSED_SCALE, springs.press));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, springs.press));
        onPressOut?.(event);
      }}
      onPress={(event) => {
        playPressHaptic();
        onPress?.(event);
      }}
    />
  );
};

// NativeWind ignores `className` on animated components, so it is resolved one level above.
export const Touchable: TouchableComponent = cssInterop(SpringPressable, { className: 'style' });
