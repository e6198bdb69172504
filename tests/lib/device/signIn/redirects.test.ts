import { buildAppleForwardUrl } from '@/lib/device/signIn/redirects';
import { redirectSystemPath } from '../../../../app/+native-intent';

describe('buildAppleForwardUrl', () => {
  test.each([
    ['/auth/apple/web', '/auth/callback#state=s1&id_token=a.b.c'],
    ['/auth/apple/phone', 'heartwood://auth/callback#state=s1&id_token=a.b.c'],
  ])('forwards a post to %s in the fragment of the callback', (path, expectedUrl) => {
    expect(buildAppleForwardUrl(path, { state: 's1', id_token: 'a.b.c' })).toBe(expectedUrl);
  });

  test('forwards a cancellation', () => {
    const form = { state: 's1', error: 'user_cancelled_authorize' };
    expect(buildAppleForwardUrl('/auth/apple/web', form)).toBe(
      '/auth/callback#state=s1&error=user_cancelled_authorize',
    );
  });

  test('drops unknown fields and values that are not strings', () => {
    const form = { state: 's1', id_token: ['a', 'b'], code: 'c1', redirect_uri: '/elsewhere' };
    expect(buildAppleForwardUrl('/auth/apple/web', form)).toBe('/auth/callback#state=s1');
  });

  test('escapes delimiters in a value', () => {
    expect(buildAppleForwardUrl('/auth/apple/web', { state: 'a&b#c\r\n' })).toBe(
      '/auth/callback#state=a%26b%23c%0D%0A',
    );
  });

  test('accepts a request with no body', () => {
    expect(buildAppleForwardUrl('/auth/apple/web', undefined)).toBe('/auth/callback#');
  });

  test.each(['/', '/auth/apple/other', 'constructor'])('has no destination for %s', (path) => {
    expect(buildAppleForwardUrl(path, { state: 's1' })).toBeNull();
  });
});

describe('redirectSystemPath', () => {
  test.each([
    'heartwood://auth/callback#state=s1&id_token=a.b.c',
    'app.heartwood.journal:/oauthredirect?state=s1&code=c1',
  ])('does not navigate to %s', (path) => {
    expect(redirectSystemPath({ path })).toBeNull();
  });

  test.each([
    'heartwood://invite/token',
    'https://heartwood.example/sign-up?referral=ABCD2345',
    'heartwood://search?tag=:/oauthredirect',
  ])('passes %s through', (path) => {
    expect(redirectSystemPath({ path })).toBe(path);
  });
});
