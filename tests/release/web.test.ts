import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import express from 'express';
import { buildAppleForwardUrl } from '@/lib/device/signIn/redirects';
import { createWebServer } from '../../dev/createWebServer';
import { createIdToken } from '../lib/device/signIn/createIdToken';
import { getLaunchOptions } from '../support/chromium';
import {
  DEV_MARKERS,
  findDevSources,
  findMarkers,
  listSources,
  readSources,
} from './support/inspectBuild';
import { mockProviders, SIGN_IN_WITH_IDP_PATTERN } from './support/mockProviders';
import { BUILD_TIMEOUT_MS, runBuild } from './support/runBuild';
import { startServer } from './support/startServer';

const BUILD_DIRECTORY = 'dist/web';
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-api-key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'heartwood.example',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-app-id',
  EXPO_PUBLIC_APP_URL: 'https://heartwood.example',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'google-client',
  EXPO_PUBLIC_APPLE_CLIENT_ID: 'apple-client',
  APPLICATION_ID: 'example.heartwood',
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
};

let warnings;
let server;

beforeAll(async () => {
  warnings = await runBuild('web', SETTINGS);
  const hosting = express()
    .post('/auth/apple/web', express.urlencoded(), (request, response) =>
      response.redirect(303, buildAppleForwardUrl(request.path, request.body)),
    )
    .use(createWebServer(BUILD_DIRECTORY));
  server = await startServer(hosting);
}, BUILD_TIMEOUT_MS);
afterAll(() => server?.stop());

function listStartupScripts() {
  const html = readFileSync(`${BUILD_DIRECTORY}/index.html`, 'utf8');
  return [...html.matchAll(/<script src="([^"]+)"/g)].map(([, scriptPath]) => scriptPath);
}

describe('the build', () => {
  test('prints no warning when the settings are complete', () => {
    expect(warnings).toEqual([]);
  });

  test("holds the app's modules and none from dev/", () => {
    expect(listSources(BUILD_DIRECTORY)).toContain('/src/startApp.ts');
    expect(findDevSources(BUILD_DIRECTORY)).toEqual([]);
  });

  test('holds its settings and no string from dev/', () => {
    const apiKey = SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY;
    expect(findMarkers(BUILD_DIRECTORY, [apiKey, ...DEV_MARKERS])).toEqual([apiKey]);
  });

  test.each(['@firebase/firestore', 'zod', 'react-native-reanimated', 'expo-auth-session'])(
    'holds %s only in a lazy chunk',
    (packageName) => {
      const isInPackage = (source) => source.includes(`node_modules/${packageName}/`);
      const startupSources = listStartupScripts().flatMap((scriptPath) =>
        readSources(`${BUILD_DIRECTORY}${scriptPath}.map`),
      );

      expect(startupSources).toContain('/src/components/screens/SignInScreen.tsx');
      expect(startupSources.filter(isInPackage)).toEqual([]);
      expect(listSources(BUILD_DIRECTORY).some(isInPackage)).toBe(true);
    },
  );
});

describe('hosting', () => {
  test.each(['/', '/invite/token', '/service-worker.js'])('revalidates %s', async (urlPath) => {
    const { headers } = await fetch(server.origin + urlPath, { method: 'HEAD' });
    expect(headers.get('cache-control')).toBe('no-cache');
  });

  test('marks a hashed script as immutable', async () => {
    const { headers } = await fetch(server.origin + listStartupScripts()[0], { method: 'HEAD' });
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test('associates invite links with the iOS app', async () => {
    const response = await fetch(`${server.origin}/.well-known/apple-app-site-association`);

    expect(response.headers.get('content-type')).toBe('application/json');
    expect((await response.json()).applinks.details).toEqual([
      {
        appIDs: ['TEAM123456.example.heartwood'],
        components: expect.arrayContaining([{ '/': '/invite*' }]),
      },
    ]);
  });

  test('associates links with the Android app', async () => {
    const response = await fetch(`${server.origin}/.well-known/assetlinks.json`);

    expect(await response.json()).toMatchObject([
      {
        target: { package_name: 'example.heartwood', sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] },
      },
    ]);
  });
});

describe('in Chromium', () => {
  let browser;
  let page;

  beforeAll(async () => {
    browser = await chromium.launch(getLaunchOptions());
  });
  afterAll(() => browser.close());

  beforeEach(async () => {
    const context = await browser.newContext({ baseURL: server.origin });
    await context.route(
      (url) => url.origin !== server.origin,
      (route) => route.abort(),
    );
    await mockProviders(context);
    page = await context.newPage();
    await page.goto('/');
  });
  afterEach(() => page.context().close());

  async function openPopup(providerName) {
    const popupEvent = page.waitForEvent('popup');
    await page.getByRole('button', { name: `Continue with ${providerName}` }).click();
    const popup = await popupEvent;
    await popup.getByRole('button', { name: 'Allow' }).waitFor();
    return popup;
  }

  async function expectCancellation(providerName) {
    await page
      .getByRole('button', { name: `Continue with ${providerName}`, disabled: false })
      .waitFor();
    expect(await page.getByRole('alert').count()).toBe(0);
  }

  test('the sign-in form shows, with no uncaught error', async () => {
    await page.getByRole('button', { name: 'Sign in' }).waitFor();

    expect(await page.getByLabel('Email', { exact: true }).isEditable()).toBe(true);
    expect(await page.pageErrors()).toEqual([]);
  });

  describe.each(['Google', 'Apple'])("%s's popup", (providerName) => {
    test('passes its ID token to Firebase Auth', async () => {
      const popup = await openPopup(providerName);
      const nonce = new URL(popup.url()).searchParams.get('nonce');
      const exchange = page.waitForRequest(SIGN_IN_WITH_IDP_PATTERN);

      await popup.getByRole('button', { name: 'Allow' }).click();

      const credential = new URLSearchParams((await exchange).postDataJSON().postBody);
      expect(credential.get('providerId')).toBe(`${providerName.toLowerCase()}.com`);
      expect(credential.get('id_token')).toBe(createIdToken(nonce));
    });

    test('cancels the sign-in when the user declines', async () => {
      const popup = await openPopup(providerName);
      await popup.getByRole('button', { name: 'Deny' }).click();
      await expectCancellation(providerName);
    });
  });

  test('closing the popup cancels the sign-in', async () => {
    await (await openPopup('Google')).close();
    await expectCancellation('Google');
  });

  test('the popup still reaches its opener once the service worker is active', async () => {
    await page.evaluate("navigator.serviceWorker.register('/service-worker.js')");
    await page.evaluate('navigator.serviceWorker.ready');
    const popup = await openPopup('Google');
    const exchange = page.waitForRequest(SIGN_IN_WITH_IDP_PATTERN);

    await popup.getByRole('button', { name: 'Allow' }).click();

    expect((await exchange).postData()).toContain('id_token=');
  });

  test('a token that Firebase refuses is not reported as a wrong password', async () => {
    const popup = await openPopup('Google');
    await popup.getByRole('button', { name: 'Allow' }).click();

    expect(await page.getByRole('alert').innerText()).toBe(
      "That sign-in didn't finish. Try again.",
    );
  });

  test('a blocked popup is explained', async () => {
    await page.evaluate('window.open = () => null');
    await page.getByRole('button', { name: 'Continue with Google' }).click();

    expect(await page.getByRole('alert').innerText()).toContain('blocked the sign-in window');
  });
});
