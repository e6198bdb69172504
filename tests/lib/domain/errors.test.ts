import { describeError, getErrorCode } from '@/lib/domain/errors';

test.each([
  [{ code: 'auth/invalid-credential' }, 'wrong-credentials'],
  [{ code: 'permission-denied' }, 'no-access'],
  [{ code: 'functions/internal' }, 'unreachable'],
  [{ code: 'functions/internal', details: { code: 'unknown' } }, 'unknown'],
  [{ code: 'functions/failed-precondition', details: { code: 'storage-limit' } }, 'storage-limit'],
  [null, 'unknown'],
])('%j has the code %s', (error, expected) => {
  expect(getErrorCode(error)).toBe(expected);
});

test('the text of an unexpected error is never shown', () => {
  expect(describeError(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});
