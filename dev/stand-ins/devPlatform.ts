import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { requireUri } from '@/lib/device/media/fileSource';
import type { DevPlatform } from './devPlatform.types';

export const devPlatform: DevPlatform = {
  appUrl: `http://${Constants.expoConfig?.hostUri}`,
  readSetting: (name) => AsyncStorage.getItem(name),
  keepUploadedFile: async ({ id, source }) => {
    const directory = new Directory(Paths.document, 'dev-media');
    directory.create({ idempotent: true });
    const copy = new File(directory, id);
    if (!copy.exists) await new File(requireUri(source)).copy(copy);
  },
};
