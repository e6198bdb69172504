import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { pickMedia } from '@/lib/device/media/pickMedia';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const launchCamera = launchCameraAsync as jest.Mock;
const launchLibrary = launchImageLibraryAsync as jest.Mock;
const requestPermission = requestCameraPermissionsAsync as jest.Mock;
const LIBRARY_OPTIONS = { origin: 'library', allowsVideo: true, allowsMultiple: true } as const;
const CAMERA_OPTIONS = { origin: 'camera', allowsVideo: true, allowsMultiple: false } as const;

beforeEach(() => {
  jest.clearAllMocks();
  requestPermission.mockResolvedValue({ granted: true });
  launchCamera.mockResolvedValue({ canceled: true, assets: null });
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });
});

test('returns each picked file with a name', async () => {
  const assets = [
    { uri: 'file:///cache/1.heic', fileName: 'IMG_1.heic', type: 'image' },
    { uri: 'file:///cache/2.mov', fileName: null, type: 'video' },
  ];
  launchLibrary.mockResolvedValue({ canceled: false, assets });
  expect(await pickMedia(LIBRARY_OPTIONS)).toEqual({
    outcome: 'picked',
    files: [
      { source: 'file:///cache/1.heic', name: 'IMG_1.heic' },
      { source: 'file:///cache/2.mov', name: 'Video' },
    ],
  });
});

test('reports a cancelled pick', async () => {
  expect(await pickMedia(LIBRARY_OPTIONS)).toEqual({ outcome: 'cancelled' });
});

test('can restrict the library to one photo', async () => {
  await pickMedia({ origin: 'library', allowsVideo: false, allowsMultiple: false });
  expect(launchLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], allowsMultipleSelection: false }),
  );
});

test('limits a recording to three minutes', async () => {
  await pickMedia(CAMERA_OPTIONS);
  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ videoMaxDuration: 180 }));
});

test('reports a refused camera permission without launching the camera', async () => {
  requestPermission.mockResolvedValue({ granted: false });
  expect(await pickMedia(CAMERA_OPTIONS)).toEqual({ outcome: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('reports a permission that is refused during the launch', async () => {
  launchCamera.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await pickMedia(CAMERA_OPTIONS)).toEqual({ outcome: 'denied' });
});
