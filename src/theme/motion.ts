/** Spring parameters, in the form that both Reanimated and React Native's Animated accept. */
export const springs = {
  press: { mass: 1, damping: 28, stiffness: 420 },
  sheet: { mass: 1, damping: 34, stiffness: 340 },
  growth: { mass: 1, damping: 11, stiffness: 70 },
} as const;

export const PRESSED_SCALE = 0.97;
