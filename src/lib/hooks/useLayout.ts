import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme/tokens';

interface Layout {
  isWide: boolean;
  isDesktop: boolean;
  /** For a grid of cards: 1 on phones, 2 on tablets and 3 on desktops. */
  gridColumnCount: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isWide = width >= layout.tabletWidth;
  const isDesktop = width >= layout.desktopWidth;
  return { isWide, isDesktop, gridColumnCount: 1 + Number(isWide) + Number(isDesktop) };
}
