import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDeviceTimeZone, getInputContext } from '@/lib/device/locale';
import { locks } from '@/lib/device/locks';
import { prepareMedia } from '@/lib/device/media/prepareMedia';
import type { PickedFile, PreparedMedia } from '@/lib/device/media/types';
import { convertCaptureTime } from '@/lib/domain/captureTime';
import { describeError, describeErrorCode } from '@/lib/domain/errors';
import {
  appendMedia,
  listFormMedia,
  parseForm,
  type FormErrors,
  type FormResult,
} from '@/lib/domain/momentForm';
import type { MomentForm } from '@/lib/schemas/draft';
import { LIMITS } from '@/lib/schemas/limits';
import type { LogType } from '@/lib/schemas/logType';
import type { Outbox } from './createOutbox';
import type { DraftTarget } from './draftActions';

interface EditorState {
  target: DraftTarget;
  form: MomentForm;
  hasChanges: boolean;
  /** From the last attempt to save. Any change clears them. */
  formErrors: FormErrors | null;
  /** Why the latest change is not on the device's disk. */
  storageError: unknown;
  /** Of the files that are being prepared, how many there are and how many are done. */
  preparation: { totalCount: number; doneCount: number };
  /** Why picked files were refused, by log type id. */
  fileErrors: Record<string, string[]>;
}

/** One open editor. Every change is written to its draft, and only this session writes that form. */
export interface EditorSession {
  state: StoreApi<EditorState>;
  changeForm(changes: Partial<MomentForm>): void;
  changeInput(logTypeId: string, input: unknown): void;
  setLogTypes(logTypes: LogType[]): void;
  addFiles(logTypeId: string, files: PickedFile[]): void;
  /** Waits for files that are being prepared. Rejects when the draft cannot be written. */
  submit(): Promise<'queued' | 'invalid'>;
  discard(): Promise<void>;
  close(): Promise<void>;
}

const PREPARE_OPTIONS = { allowsVideo: true, maxEdgePixels: LIMITS.photoEdgePixels };

/** Resolves to null when another tab or screen is editing the same draft. */
export async function openEditorSession(
  outbox: Outbox,
  initialState: Pick<EditorState, 'target' | 'form' | 'hasChanges'>,
): Promise<EditorSession | null> {
  const draftId = initialState.target.id;
  const releaseLock = await locks.tryAcquire(`edit:${draftId}`);
  if (!releaseLock) return null;

  const state = createStore<EditorState>(() => ({
    ...initialState,
    formErrors: null,
    storageError: null,
    preparation: { totalCount: 0, doneCount: 0 },
    fileErrors: {},
  }));
  let fileQueue = Promise.resolve();
  let isReadOnly = false;

  function changeForm(changes: Partial<MomentForm>): void {
    if (isReadOnly) return;
    const form = { ...state.getState().form, ...changes };
    state.setState({ form, hasChanges: true, formErrors: null });
    outbox.saveForm(state.getState().target, form).then(
      () => state.setState({ storageError: null }),
      (storageError) => state.setState({ storageError }),
    );
  }

  function parseCurrentForm(): FormResult {
    const { target, form } = state.getState();
    return parseForm(target.logTypes, form, {
      ...getInputContext(),
      timeZone: getDeviceTimeZone(),
    });
  }

  function updatePreparationCounts(addedCount: number, finishedCount: number): void {
    const totalCount = state.getState().preparation.totalCount + addedCount;
    const doneCount = state.getState().preparation.doneCount + finishedCount;
    state.setState({
      preparation:
        doneCount === totalCount ? { totalCount: 0, doneCount: 0 } : { totalCount, doneCount },
    });
  }

  function reportFileError(logTypeId: string, message: string): void {
    state.setState(({ fileErrors }) => ({
      fileErrors: { ...fileErrors, [logTypeId]: [...(fileErrors[logTypeId] ?? []), message] },
    }));
  }

  async function attachMedia(
    logTypeId: string,
    { ref, files, captureTime }: PreparedMedia,
  ): Promise<void> {
    if (isReadOnly) return;
    await outbox.saveFiles(state.getState().target, state.getState().form, files);
    const occurrence = captureTime && convertCaptureTime(captureTime, getDeviceTimeZone());
    const pastOccurrence = occurrence && occurrence.occurredAt <= Date.now() ? occurrence : null;
    changeForm(appendMedia(state.getState().form, logTypeId, ref, pastOccurrence));
  }

  function addFiles(logTypeId: string, files: PickedFile[]): void {
    const { target, form, preparation } = state.getState();
    const usedCount =
      listFormMedia(target.logTypes, form).length + preparation.totalCount - preparation.doneCount;
    const acceptedFiles = files.slice(0, Math.max(0, LIMITS.mediaPerMoment - usedCount));
    state.setState({ fileErrors: {} });
    if (acceptedFiles.length < files.length)
      reportFileError(logTypeId, describeErrorCode('too-many-media'));
    updatePreparationCounts(acceptedFiles.length, 0);

    for (const file of acceptedFiles) {
      // Files are prepared in parallel, and attached in the order in which they were picked.
      const preparedMedia = prepareMedia(file, PREPARE_OPTIONS);
      fileQueue = Promise.allSettled([fileQueue, preparedMedia])
        .then(async () => attachMedia(logTypeId, await preparedMedia))
        .catch((error) => reportFileError(logTypeId, `${file.name}: ${describeError(error)}`))
        .finally(() => updatePreparationCounts(0, 1));
    }
  }

  async function submit(): Promise<'queued' | 'invalid'> {
    const { fileErrors } = state.getState();
    while (state.getState().preparation.totalCount > 0) await fileQueue;
    // A file that failed during the wait has an error that the user has not seen yet.
    if (state.getState().fileErrors !== fileErrors) {
      state.setState({ formErrors: { fields: {}, summary: describeErrorCode('file-not-added') } });
      return 'invalid';
    }

    const { content, errors } = parseCurrentForm();
    state.setState({ formErrors: errors });
    if (errors) return 'invalid';
    isReadOnly = true;
    try {
      await outbox.submitDraft(state.getState().target, content);
    } catch (error) {
      isReadOnly = false;
      throw error;
    }
    return 'queued';
  }

  async function discard(): Promise<void> {
    isReadOnly = true;
    await outbox.discardForm(draftId);
  }

  return {
    state,
    changeForm,
    addFiles,
    submit,
    discard,
    changeInput: (logTypeId, input) =>
      changeForm({ inputs: { ...state.getState().form.inputs, [logTypeId]: input } }),
    setLogTypes: (logTypes) =>
      state.setState(({ target }) => ({ target: { ...target, logTypes } })),
    close: async () => {
      await fileQueue;
      // An emptied draft that stays behind is harmless, so a failure here is not reported.
      if (!isReadOnly && parseCurrentForm().isBlank) await discard().catch(() => undefined);
      releaseLock();
    },
  };
}
