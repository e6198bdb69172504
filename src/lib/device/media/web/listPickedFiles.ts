import type { PickedFile } from '../types';

export function listPickedFiles(files: FileList | null | undefined): PickedFile[] {
  return Array.from(files ?? [], (file) => ({ source: file, name: file.name }));
}
