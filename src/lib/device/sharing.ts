import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './sharing.types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function removeSharedFiles(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

export const sharing: Sharing = {
  shareLink: async (message, url) => {
    // Android ignores the `url` option, so the link goes in the message.
    const { action } = await Share.share({ message: `${message} ${url}` });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
  shareFile: async (uri, fileName, mimeType) => {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const namedFile = new File(directory, fileName);
    if (namedFile.exists) namedFile.delete();
    if (uri.startsWith('file:')) await new File(uri).copy(namedFile);
    else await File.downloadFileAsync(uri, namedFile);
    await shareAsync(namedFile.uri, { mimeType });
    return 'shared';
  },
  removeSharedFiles,
};
