import type { ExportScope, FixationListing, MissingFile, TextFile } from './types';
import type { ZipEntry } from './zipWriter';

/** Increase `version` when a field is removed or changes its meaning. docs/export.md defines it. */
export const FORMAT_HEADER = { format: 'heartwood-export', version: 1 } as const;

interface Manifest {
  exportedAt: string;
  scope: ExportScope;
  partNumber: number;
  partCount: number;
  fixations: FixationListing[];
  /** The files of this part. */
  files: ZipEntry[];
  /** The files that this part and those before it could not fetch. */
  missingFiles: MissingFile[];
}

/** Parts unpack into one directory, so only the last, which knows every missing file, has the plain name. */
export function createManifestFile(manifest: Manifest): TextFile {
  const { partNumber, partCount } = manifest;
  return {
    path: partNumber === partCount ? 'manifest.json' : `manifest-part-${partNumber}.json`,
    content: [JSON.stringify({ ...FORMAT_HEADER, ...manifest }, null, 2)],
  };
}
