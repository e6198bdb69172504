import { renderAccountPage } from './album/accountPage';
import { createAlbumFiles } from './album/albumFiles';
import { throwIfAborted } from './cancellation';
import { renderCsv } from './csv';
import { createJournal, type Journal } from './journal';
import { renderAccountJson, renderJournalJson } from './json';
import { listAccountMedia } from './mediaEntries';
import { convertToFileName, createNameAllocator } from './names';
import type {
  BuildContext,
  ExportScope,
  FixationListing,
  MediaEntry,
  PageListener,
  TextFile,
} from './types';
import type { ZipWriter } from './zipWriter';

interface ExportContents {
  /** The name of the fixation or of the user. */
  title: string;
  fixations: FixationListing[];
  /** The files that the documents refer to. Paths are relative to the root of the archive. */
  mediaEntries: MediaEntry[];
}

async function writeJournal(
  zip: ZipWriter,
  journal: Journal,
  directory: string,
): Promise<MediaEntry[]> {
  const files: TextFile[] = [
    { path: 'journal.json', content: renderJournalJson(journal) },
    { path: 'moments.csv', content: renderCsv(journal) },
    ...createAlbumFiles(journal),
  ];
  for (const { path, content } of files)
    await zip.addText({ path: `${directory}/${path}`, content });
  return [...journal.mediaById.values()].map((entry) => ({
    ...entry,
    path: `${directory}/${entry.path}`,
    description: `${entry.description} in ${journal.fixation.name}`,
  }));
}

/** Writes everything but the media. Only one fixation's documents are in memory at a time. */
export async function writeDocuments(
  zip: ZipWriter,
  scope: ExportScope,
  { source, signal, onProgress }: BuildContext,
): Promise<ExportContents> {
  let fraction = 0;
  let momentCount = 0;
  const onPage: PageListener = (collectionName, documentCount) => {
    throwIfAborted(signal);
    if (collectionName === 'moments') momentCount += documentCount;
    onProgress({ stage: 'documents', fraction, momentCount });
  };

  const account = scope.kind === 'account' ? await source.fetchAccount(scope.id, onPage) : null;
  const fixationIds = account ? account.fixations.map(({ id }) => id) : [scope.id];
  const fixations: FixationListing[] = [];
  const mediaGroups = account ? [listAccountMedia(account)] : [];
  const allocateName = createNameAllocator();
  // The avatar's directory.
  if (account) allocateName('media');

  for (const id of fixationIds) {
    const journal = createJournal(await source.fetchFixation(id, onPage));
    const { name } = journal.fixation;
    const directory = allocateName(convertToFileName(name));
    mediaGroups.push(await writeJournal(zip, journal, directory));
    fixations.push({ id, name, directory, momentCount: journal.moments.length });
    fraction = fixations.length / fixationIds.length;
  }

  if (account) {
    await zip.addText({ path: 'account.json', content: renderAccountJson(account) });
    await zip.addText({ path: 'index.html', content: renderAccountPage(account, fixations) });
  }
  const title = account?.user.displayName ?? fixations[0]?.name ?? '';
  return { title, fixations, mediaEntries: mediaGroups.flat() };
}
