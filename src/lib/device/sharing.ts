import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './sharing.types';

export const sharing: Sharing = {
  shareLink: async (message, url) => {
    // Android ignores the `url` option, so the link goes in the message.
    const { action } = await Share.share({ message: `${message} ${url}` });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
  shareFile: async (uri, fileName, mimeType) => {
    const namedFile = new File(Paths.cache, fileName);
    if (namedFile.exists) namedFile.delete();
    if (uri.startsWith('file:')) await new File(uri).copy(namedFile);
    else await File.downloadFileAsync(uri, namedFile);
    await shareAsync(namedFile.uri, { mimeType });
    return 'shared';
  },
};
