import { createMemoryDisk } from './support/memoryDisk';
import { createOfflineBackend, FIXATION, openOutbox } from './support/openOutbox';

const MESSAGE = { fixationId: FIXATION.id, momentId: null, text: 'Hello' };

describe('with a full disk', () => {
  let backend;
  let outbox;

  beforeEach(async () => {
    const disk = createMemoryDisk();
    disk.storage.setItem = jest.fn().mockRejectedValue(new Error('Quota exceeded'));
    backend = createOfflineBackend();
    outbox = await openOutbox(disk, { backend });
  });

  test('submitPost resolves when the server accepts the post', async () => {
    backend.writePost.mockResolvedValue();
    await expect(outbox.submitPost(MESSAGE, null)).resolves.toBeUndefined();
  });

  test('submitPost rejects when the server is unreachable', async () => {
    await expect(outbox.submitPost(MESSAGE, null)).rejects.toMatchObject({ code: 'device-full' });
  });

  test('a rejected post is retracted, so that sending it again makes no duplicate', async () => {
    await outbox.submitPost(MESSAGE, null).catch(() => undefined);
    expect(backend.retractPost).toHaveBeenCalledWith(expect.objectContaining(MESSAGE));
  });
});
