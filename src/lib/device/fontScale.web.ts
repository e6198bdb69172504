import { ROOT_FONT_SIZE } from '@/theme/tokens';
import type { UseFontScale } from './fontScale.types';

// React Native Web always reports a scale of 1.
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE;

export const useFontScale: UseFontScale = () => fontScale;
