import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gradients, type GradientName } from '@/theme/tokens';

/** A diagonal gradient that fills its parent. */
export function Gradient({ name }: { name: GradientName }): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
