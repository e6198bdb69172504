import { useEffect, useEffectEvent, useState } from 'react';
import type { UseIncomingFiles } from './types';
import { listPickedFiles } from './web/listPickedFiles';

function hasFiles(transfer: DataTransfer | null): boolean {
  return transfer?.types.includes('Files') ?? false;
}

/** Office apps put a picture of copied text on the clipboard beside the text itself. */
function hasRichText(transfer: DataTransfer | null): boolean {
  return ['text/plain', 'text/html'].every((type) => transfer?.types.includes(type));
}

export const useIncomingFiles: UseIncomingFiles = (onFiles, isEnabled) => {
  // A count, because `dragenter` and `dragleave` fire for every element that the pointer crosses.
  const [dragDepth, setDragDepth] = useState(0);
  const deliverFiles = useEffectEvent((transfer: DataTransfer | null): void => {
    const files = listPickedFiles(transfer?.files);
    if (files.length > 0) onFiles(files);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;

    function handleDragEnter(event: DragEvent): void {
      if (hasFiles(event.dataTransfer)) setDragDepth((depth) => depth + 1);
    }
    function handleDragLeave(): void {
      setDragDepth((depth) => Math.max(0, depth - 1));
    }
    function handleDragOver(event: DragEvent): void {
      if (hasFiles(event.dataTransfer)) event.preventDefault();
    }
    function handleDrop(event: DragEvent): void {
      if (!hasFiles(event.dataTransfer)) return;
      event.preventDefault();
      setDragDepth(0);
      deliverFiles(event.dataTransfer);
    }
    function handlePaste(event: ClipboardEvent): void {
      if (!hasFiles(event.clipboardData) || hasRichText(event.clipboardData)) return;
      event.preventDefault();
      deliverFiles(event.clipboardData);
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('dragenter', handleDragEnter, options);
    window.addEventListener('dragleave', handleDragLeave, options);
    window.addEventListener('dragover', handleDragOver, options);
    window.addEventListener('drop', handleDrop, options);
    window.addEventListener('paste', handlePaste, options);
    return (): void => {
      controller.abort();
      setDragDepth(0);
    };
  }, [isEnabled]);

  return { isDragging: dragDepth > 0 };
};
