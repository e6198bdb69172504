import { useEffect, useRef, useState } from 'react';
import { exportSource } from '@/lib/data/exportSource';
import { AppError, getErrorCode } from '@/lib/domain/errors';
import { createExporter, type ExportPart } from '@/lib/export/createExporter';
import { createTemporaryFile, removeAbandonedFiles } from '@/lib/export/temporaryFiles';
import type { ExportProgress, ExportScope, ExportServices } from '@/lib/export/types';
import { requireMediaStore } from '@/lib/services/appConfig';
import { reconnectIfUnreachable } from '@/lib/session/reconnectIfUnreachable';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { useAction, type Action } from './useAction';

const INITIAL_PROGRESS: ExportProgress = { stage: 'documents', fraction: 0, momentCount: 0 };

const SERVICES: ExportServices = {
  source: exportSource,
  getMediaUrl: async (fileId) => requireMediaStore().getUrl(fileId),
  createFile: createTemporaryFile,
};

export type ExportState =
  /** `partNumber` is the part to build next. It is above 1 after a later part failed or was cancelled. */
  | { status: 'idle'; partNumber: number; error?: unknown }
  | { status: 'building'; partNumber: number; progress: ExportProgress }
  | { status: 'ready'; part: ExportPart; isSaved: boolean };

export interface ExportControls {
  state: ExportState;
  buildPart(partNumber: number): void;
  cancelBuild(): void;
  save: Action<ExportPart, void>;
}

/** Runs the export of `scope`, which must not change. Unmounting cancels it and removes its files. */
export function useExport(scope: ExportScope): ExportControls {
  const [exporter] = useState(() => createExporter(scope, SERVICES));
  const [state, setState] = useState<ExportState>({ status: 'idle', partNumber: 1 });
  /** Aborting it stops the latest build, or removes the file that the build produced. */
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function buildPart(partNumber: number): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;

    function reportProgress(progress: ExportProgress): void {
      if (!signal.aborted) setState({ status: 'building', partNumber, progress });
    }

    try {
      if (useConnectionStore.getState().isOffline) throw new AppError('unreachable');
      reportProgress(INITIAL_PROGRESS);
      await removeAbandonedFiles();
      const part = await exporter.buildPart(partNumber, { signal, onProgress: reportProgress });
      signal.addEventListener('abort', () => void part.file.remove());
      setState({ status: 'ready', part, isSaved: false });
    } catch (error) {
      if (signal.aborted) return;
      // Stops the reads and downloads that were running beside the one that failed.
      controller.abort();
      if (getErrorCode(error) === 'unknown') console.error(error);
      reconnectIfUnreachable(getErrorCode(error));
      setState({ status: 'idle', partNumber, error });
    }
  }

  function cancelBuild(): void {
    if (state.status !== 'building') return;
    controllerRef.current?.abort();
    setState({ status: 'idle', partNumber: state.partNumber });
  }

  const save = useAction(
    async (part: ExportPart) => {
      await part.file.saveAs(part.fileName);
      setState((current) =>
        current.status === 'ready' && current.part === part
          ? { ...current, isSaved: true }
          : current,
      );
    },
    { worksOffline: true },
  );

  return { state, buildPart: (partNumber) => void buildPart(partNumber), cancelBuild, save };
}
