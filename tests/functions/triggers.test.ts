import { TRIGGER_HANDLERS } from '../../functions/src/triggers';
import { server } from './support/isolatedServer';

test.each(Object.entries(TRIGGER_HANDLERS))(
  'the %s trigger ignores an event for a document that never existed',
  async (_collectionName, handleChange) => {
    const missingSnapshot = { id: 'missing', exists: false, data: () => undefined };
    const firestore = { collection: jest.fn(), runTransaction: jest.fn() };

    await handleChange(
      { ...server, firestore },
      { before: missingSnapshot, after: missingSnapshot },
    );

    expect(firestore.collection).not.toHaveBeenCalled();
    expect(firestore.runTransaction).not.toHaveBeenCalled();
  },
);
