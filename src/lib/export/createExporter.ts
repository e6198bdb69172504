import { getDeviceDay } from '@/lib/device/deviceTime';
import type { ExportFile } from '@/lib/device/exportStorage.types';
import { throwIfAborted } from './cancellation';
import { isTransient } from './download';
import { createManifestFile } from './manifest';
import { convertToFileName } from './names';
import type {
  BuildContext,
  BuildOptions,
  ExportScope,
  ExportServices,
  FixationListing,
  MediaEntry,
  MissingFile,
} from './types';
import { writeDocuments } from './writeDocuments';
import { writeMedia } from './writeMedia';
import { createZipWriter, type ZipWriter } from './zipWriter';

/** Below 2 GiB, which every unzip tool and file system accepts, and above the largest video. */
export const MAX_PART_BYTES = 2_000_000_000;
/** Keeps a part within the 65,535 entries of a ZIP without 64-bit extensions. */
const MAX_PART_MEDIA_FILES = 30_000;
/** An upper estimate of one file's ZIP headers and manifest entry. */
const ENTRY_OVERHEAD_BYTES = 1_000;

export interface ExportPart {
  /** From 1. */
  partNumber: number;
  partCount: number;
  fileName: string;
  bytes: number;
  /** The files that this part and those before it could not fetch. */
  missingFiles: MissingFile[];
  /** Whether building this part again may fetch files that it lacks. */
  isRetryable: boolean;
  /** The caller removes it. */
  file: ExportFile;
}

/** Parts are built one at a time, so an export may be larger than the device's free space. */
export interface Exporter {
  /** Build parts in order. The latest one may be built again. A failure leaves no file behind. */
  buildPart(partNumber: number, options: BuildOptions): Promise<ExportPart>;
}

interface ExportPlan {
  exportedAt: number;
  title: string;
  fixations: FixationListing[];
  entriesByPart: MediaEntry[][];
  missingFilesByPart: MissingFile[][];
}

function splitIntoParts(
  entries: MediaEntry[],
  documentBytes: number,
  maxPartBytes: number,
): MediaEntry[][] {
  let part: MediaEntry[] = [];
  let partBytes = documentBytes;
  const parts = [part];
  for (const entry of entries) {
    const entryBytes = (entry.bytes ?? 0) + ENTRY_OVERHEAD_BYTES;
    if (partBytes + entryBytes > maxPartBytes || part.length === MAX_PART_MEDIA_FILES) {
      part = [];
      partBytes = 0;
      parts.push(part);
    }
    part.push(entry);
    partBytes += entryBytes;
  }
  return parts;
}

function getArchiveName(
  { title, exportedAt, entriesByPart }: ExportPlan,
  partNumber: number,
): string {
  const suffix = entriesByPart.length > 1 ? `-part-${partNumber}-of-${entriesByPart.length}` : '';
  return `Heartwood-${convertToFileName(title)}-${getDeviceDay(exportedAt)}${suffix}.zip`;
}

export function createExporter(
  scope: ExportScope,
  services: ExportServices,
  maxPartBytes = MAX_PART_BYTES,
): Exporter {
  let currentPlan: ExportPlan | null = null;

  /** The first part holds all the documents, and fixes which part holds which media. */
  async function createPlan(zip: ZipWriter, context: BuildContext): Promise<ExportPlan> {
    const exportedAt = Date.now();
    const { title, fixations, mediaEntries } = await writeDocuments(zip, scope, context);
    // An aborted build that ends late must not replace the plan of the build after it.
    throwIfAborted(context.signal);
    const entriesByPart = splitIntoParts(mediaEntries, zip.getByteCount(), maxPartBytes);
    return { exportedAt, title, fixations, entriesByPart, missingFilesByPart: [] };
  }

  async function writePart(
    file: ExportFile,
    partNumber: number,
    context: BuildContext,
  ): Promise<ExportPart> {
    const zip = createZipWriter(file, context.signal);
    if (partNumber === 1) currentPlan = await createPlan(zip, context);
    const plan = currentPlan;
    const entries = plan?.entriesByPart[partNumber - 1];
    if (!plan || !entries) throw new Error(`partNumber ${partNumber} is not in the export plan`);

    const ownMissingFiles = await writeMedia(zip, entries, context);
    plan.missingFilesByPart[partNumber - 1] = ownMissingFiles;
    const summary = {
      partNumber,
      partCount: plan.entriesByPart.length,
      missingFiles: plan.missingFilesByPart.flat(),
    };
    await zip.addText(
      createManifestFile({
        exportedAt: new Date(plan.exportedAt).toISOString(),
        scope,
        ...summary,
        fixations: plan.fixations,
        files: zip.listEntries(),
      }),
    );
    await zip.finish();
    return {
      ...summary,
      fileName: getArchiveName(plan, partNumber),
      bytes: zip.getByteCount(),
      isRetryable: ownMissingFiles.some(({ reason }) => isTransient(reason)),
      file,
    };
  }

  return {
    buildPart: async (partNumber, options) => {
      const file = await services.createFile();
      try {
        const part = await writePart(file, partNumber, { ...services, ...options });
        throwIfAborted(options.signal);
        return part;
      } catch (error) {
        await file.remove();
        throw error;
      }
    },
  };
}
