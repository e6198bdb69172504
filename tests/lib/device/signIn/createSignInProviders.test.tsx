import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createSignInProviders } from '@/lib/device/signIn/createSignInProviders';
import { createIdToken } from './createIdToken';

// Only the native modules are mocked. expo-auth-session is the real library.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'example.ios' }, android: { package: 'example.android' } },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding } = { encoding: 'hex' }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const appUrl = 'https://heartwood.example';
const [google, apple] = createSignInProviders({
  appUrl,
  googleClientId: 'google-client',
  appleClientId: 'apple-client',
});

function hashSha256(text, encoding) {
  return createHash('sha256').update(text).digest(encoding);
}

function getAuthorizationRequest() {
  const [url, callbackUrl] = openAuthSessionAsync.mock.lastCall;
  const [endpoint, query] = url.split('?');
  return { endpoint, query, params: Object.fromEntries(new URLSearchParams(query)), callbackUrl };
}

/** Makes the provider approve each request. `overrides` replaces fields of its response. */
function mockAuthorizationResponse(overrides = {}) {
  openAuthSessionAsync.mockImplementation(async () => {
    const { params, callbackUrl } = getAuthorizationRequest();
    const isCodeFlow = params.response_type === 'code';
    const grant = isCodeFlow ? { code: 'code-1' } : { id_token: createIdToken(params.nonce) };
    const response = new URLSearchParams({ state: params.state, ...grant, ...overrides });
    return { type: 'success', url: `${callbackUrl}${isCodeFlow ? '?' : '#'}${response}` };
  });
}

function mockTokenResponse(body) {
  global.fetch = jest.fn(async () => ({ headers: new Map(), json: async () => body }));
}

beforeEach(() => {
  mockAuthorizationResponse();
  mockTokenResponse({ access_token: 'access-token', id_token: 'google-id-token' });
});

test.each([
  [{}, []],
  [{ googleClientId: '', appleClientId: '' }, []],
  [{ googleClientId: 'google-client' }, ['google.com']],
  [{ appleClientId: 'apple-client' }, ['apple.com']],
])('the client ids %j give the providers %j', (clientIds, expectedIds) => {
  expect(createSignInProviders({ appUrl, ...clientIds }).map(({ id }) => id)).toEqual(expectedIds);
});

describe('Google', () => {
  const redirectUri = `example.${Platform.OS}:/oauthredirect`;

  test("requests a code with PKCE, redirected to the platform's application id", async () => {
    await google.requestToken();

    expect(getAuthorizationRequest()).toMatchObject({
      endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      callbackUrl: redirectUri,
      params: {
        client_id: 'google-client',
        redirect_uri: redirectUri,
        response_type: 'code',
        code_challenge_method: 'S256',
        scope: 'openid email profile',
        prompt: 'select_account',
      },
    });
  });

  test('exchanges the code with the verifier of its challenge and no secret', async () => {
    await google.requestToken();

    const [url, { body }] = fetch.mock.lastCall;
    const { code_verifier: verifier, ...fields } = Object.fromEntries(new URLSearchParams(body));
    expect(url).toBe('https://oauth2.googleapis.com/token');
    expect(hashSha256(verifier, 'base64url')).toBe(getAuthorizationRequest().params.code_challenge);
    expect(fields).toEqual({
      grant_type: 'authorization_code',
      client_id: 'google-client',
      redirect_uri: redirectUri,
      code: 'code-1',
    });
  });

  test('resolves to the ID token of the exchange', async () => {
    expect(await google.requestToken()).toEqual({
      outcome: 'authorized',
      idToken: 'google-id-token',
    });
  });

  test('rejects when the exchange is refused', async () => {
    mockTokenResponse({ error: 'invalid_grant' });
    await expect(google.requestToken()).rejects.toMatchObject({ code: 'invalid_grant' });
  });
});

describe('Apple', () => {
  test("requests a form post to the https redirect, and waits for the app's scheme", async () => {
    await apple.requestToken();

    expect(getAuthorizationRequest()).toMatchObject({
      endpoint: 'https://appleid.apple.com/auth/authorize',
      callbackUrl: 'heartwood://auth/callback',
      query: expect.stringContaining('response_type=code%20id_token'),
      params: {
        client_id: 'apple-client',
        redirect_uri: 'https://heartwood.example/auth/apple/phone',
        response_mode: 'form_post',
        scope: 'email',
      },
    });
  });

  test('sends the hash of the nonce, and resolves to the token with the raw nonce', async () => {
    const { idToken, rawNonce } = await apple.requestToken();

    const { nonce } = getAuthorizationRequest().params;
    expect(hashSha256(rawNonce, 'hex')).toBe(nonce);
    expect(idToken).toBe(createIdToken(nonce));
  });

  test('rejects the token of an earlier request', async () => {
    const { idToken } = await apple.requestToken();
    mockAuthorizationResponse({ id_token: idToken });
    await expect(apple.requestToken()).rejects.toThrow('nonce');
  });

  test('rejects a response with no token', async () => {
    mockAuthorizationResponse({ id_token: '' });
    await expect(apple.requestToken()).rejects.toThrow('no id_token');
  });
});

describe.each([
  ['Google', google, 'access_denied'],
  ['Apple', apple, 'user_cancelled_authorize'],
])('%s', (_name, provider, cancellationError) => {
  test.each(['cancel', 'dismiss'])('is cancelled when the browser reports %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await provider.requestToken()).toEqual({ outcome: 'cancelled' });
  });

  test("is cancelled when the user declines on the provider's page", async () => {
    mockAuthorizationResponse({ error: cancellationError });
    expect(await provider.requestToken()).toEqual({ outcome: 'cancelled' });
  });

  test('rejects any other error response', async () => {
    mockAuthorizationResponse({ error: 'invalid_client' });
    await expect(provider.requestToken()).rejects.toThrow('invalid_client');
  });

  test('rejects the state of an earlier request', async () => {
    await provider.requestToken();
    mockAuthorizationResponse({ state: getAuthorizationRequest().params.state });
    await expect(provider.requestToken()).rejects.toThrow('state_mismatch');
  });
});
