import { renderHook, waitFor } from '@testing-library/react-native';
import { useIncomingFiles } from '@/lib/device/media/useIncomingFiles';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => ({
    canceled: false,
    assets: [{ uri: 'file:///cache/1.jpg', fileName: null, type: 'image' }],
  }),
}));

test('delivers a photo that was taken while the app was killed', async () => {
  const onFiles = jest.fn();
  renderHook(() => useIncomingFiles(onFiles, true));
  await waitFor(() =>
    expect(onFiles).toHaveBeenCalledWith([{ source: 'file:///cache/1.jpg', name: 'Photo' }]),
  );
});
