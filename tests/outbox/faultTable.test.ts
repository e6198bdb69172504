import { getErrorCode } from '@/lib/domain/errors';
import { appendMedia, createForm, listFormMedia } from '@/lib/domain/momentForm';
import {
  createContent,
  createPreparedPhoto,
  listVisibleDrafts,
} from '../lib/outbox/support/drafts';
import { expectSingleMoment, listMoments } from './support/serverState';
import { withJournal } from './support/withJournal';

const FAULTS = ['killed', 'connection lost', 'reply lost', 'storage full'];
const PHOTO_COUNTS = [0, 1, 5];
const NOTE = 'Ferry at dawn';

/** Every write of a save, in order, as a step name and the dependency method that it calls. */
function listSteps(photoCount) {
  const repeatSteps = (count, steps) => Array(count).fill(steps).flat();
  return [
    ['storing the typed form', 'setItem'],
    ...repeatSteps(photoCount, [
      ['listing a photo in the draft', 'setItem'],
      ['storing a file', 'saveFile'],
      ['storing a file', 'saveFile'],
      ['adding a photo to the form', 'setItem'],
    ]),
    ['storing the submission', 'setItem'],
    ...repeatSteps(Math.min(photoCount, 1), [
      ['recording the reservation', 'setItem'],
      ['reserving the media', 'reserveMedia'],
    ]),
    ...repeatSteps(2 * photoCount, [['uploading a file', 'upload']]),
    ['writing the moment', 'writeMoment'],
    ['marking the draft as sent', 'setItem'],
    ['removing the local files', 'removeFiles'],
    ['removing the draft', 'removeItem'],
  ].map(([stepName, methodName], writeIndex) => ({ stepName, methodName, writeIndex }));
}

/** A repeated step fails at its middle occurrence, with work both done and left to do. */
function listFaultPoints(photoCount) {
  const steps = listSteps(photoCount);
  return [...new Set(steps.map(({ stepName }) => stepName))].map((name) => {
    const occurrences = steps.filter(({ stepName }) => stepName === name);
    return occurrences[Math.floor(occurrences.length / 2)];
  });
}

/** Types, picks the missing photos and saves. `editor` holds what the outbox has acknowledged. */
async function completeEditor(editor, { device: { outbox }, target }, photoCount) {
  async function saveForm(form) {
    await outbox.saveForm(target, form);
    editor.form = form;
    editor.mediaRefs = listFormMedia(target.logTypes, form);
  }

  if (!editor.form) await saveForm({ ...createForm(), inputs: { note: NOTE } });
  while (editor.mediaRefs.length < photoCount) {
    const { ref, files } = createPreparedPhoto();
    await outbox.saveFiles(target, editor.form, files);
    await saveForm(appendMedia(editor.form, 'photos', ref, null));
  }
  await outbox.submitDraft(target, createContent(NOTE, editor.mediaRefs));
  editor.isSaved = true;
}

async function expectAcknowledgedWorkKept(editor, { device, fixation }) {
  const drafts = listVisibleDrafts(device.outbox);
  if (editor.isSaved) {
    const content = drafts[0]?.submission.content ?? (await listMoments(fixation))[0];
    expect(content.values).toEqual(createContent(NOTE, editor.mediaRefs).values);
  } else {
    expect(drafts.map(({ form }) => form)).toEqual(editor.form ? [editor.form] : []);
  }
}

describe.each(PHOTO_COUNTS)('a save with %i photos', (photoCount) => {
  test.concurrent(
    'makes exactly the writes that the table lists',
    withJournal(async (journal) => {
      await completeEditor({}, journal, photoCount);
      await journal.device.flushOutbox();
      expect(journal.device.writeLog).toEqual(
        listSteps(photoCount).map(({ methodName }) => methodName),
      );
    }),
  );

  describe.each(listFaultPoints(photoCount))('while $stepName', ({ writeIndex }) => {
    for (const fault of FAULTS) {
      test.concurrent(
        `${fault}: loses nothing and ends in one moment`,
        withJournal(async (journal) => {
          const { device } = journal;
          const editor = {};
          device.selectFault = (_methodName, index) => (index === writeIndex ? fault : null);

          await device
            .runUntilKilled(completeEditor(editor, journal, photoCount))
            .catch((error) => {
              if (getErrorCode(error) !== 'device-full') throw error;
            });
          await device.flushOutbox();
          expect(device.writeLog.length).toBeGreaterThan(writeIndex);
          if (device.isKilled) await device.restartApp();
          await expectAcknowledgedWorkKept(editor, journal);

          await device.recoverAndFlush();
          if (!editor.isSaved) await completeEditor(editor, journal, photoCount);
          await device.flushOutbox();
          await expectSingleMoment(journal, NOTE, editor.mediaRefs);
        }),
      );
    }
  });
});
