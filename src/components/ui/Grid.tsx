import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/lib/device/fontScale';

interface GridProps {
  /** The number of columns at normal text size. Larger text gets fewer. */
  columnCount: number;
  children: ReactNode;
}

export function Grid({ columnCount, children }: GridProps): ReactElement {
  const fontScale = useFontScale();
  const scaledColumnCount = Math.max(1, Math.round(columnCount / Math.max(fontScale, 1)));
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (child) =>
          child && (
            <View
              className="p-1.5"
              style={{ width: `${Math.floor(10_000 / scaledColumnCount) / 100}%` }}
            >
              {child}
            </View>
          ),
      )}
    </View>
  );
}
