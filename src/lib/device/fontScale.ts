import { useWindowDimensions } from 'react-native';
import type { UseFontScale } from './fontScale.types';

export const useFontScale: UseFontScale = () => useWindowDimensions().fontScale;
