import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const WIDTH_CLASSES = { form: 'max-w-form', column: 'max-w-column', grid: 'max-w-grid' };
export type ColumnWidth = keyof typeof WIDTH_CLASSES;

/** Centres content at a readable width, inside the screen's side padding. */
export function Column({
  width = 'column',
  className = '',
  ...props
}: ViewProps & { width?: ColumnWidth }): ReactElement {
  return (
    <View {...props} className={`w-full self-center px-5 ${WIDTH_CLASSES[width]} ${className}`} />
  );
}
