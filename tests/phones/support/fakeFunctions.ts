/** The server operations that screen tests reach. A test supplies the result that it needs. */
export const operations = {
  completeSignUp: jest.fn(),
  createFixation: jest.fn(),
  updateLogTypes: jest.fn(),
  createInvite: jest.fn(),
  previewInvite: jest.fn(),
  acceptInvite: jest.fn(),
  changeRole: jest.fn(),
  deleteContent: jest.fn(),
  listRetainedContent: async () => [],
};

export const functionsModule = {
  getFunctions: () => ({}),
  httpsCallable:
    () =>
    async ({ operation, input }) => ({ data: await operations[operation](input) }),
};
