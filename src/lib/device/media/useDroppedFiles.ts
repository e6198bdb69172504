import type { UseDroppedFiles } from './types';

/** Phones have no window-level drop or paste. */
export const useDroppedFiles: UseDroppedFiles = () => ({ isDragging: false });
