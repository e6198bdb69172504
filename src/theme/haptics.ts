import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playPressHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
