import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import firebaseConfig from '../../firebase.json';
import functionsPackage from '../../functions/package.json';
import { DEV_MARKERS, findDevSources, findMarkers, listSources } from './support/inspectBuild';
import { BUILD_TIMEOUT_MS, runBuild, runWithSettings } from './support/runBuild';
import { startServer } from './support/startServer';

const BUILD_DIRECTORY = 'functions/dist';
const SERVER_MARKER = 'acceptInvite';

/** Copies what a deploy uploads out of the workspace, with only its declared dependencies. */
function createDeployedCopy() {
  const directory = mkdtempSync(path.join(tmpdir(), 'heartwood-functions-'));
  cpSync('functions', directory, {
    recursive: true,
    filter: (source) => !firebaseConfig.functions.ignore.includes(path.basename(source)),
  });
  mkdirSync(path.join(directory, 'node_modules'));
  for (const name of Object.keys(functionsPackage.dependencies))
    symlinkSync(path.resolve('node_modules', name), path.join(directory, 'node_modules', name));
  return directory;
}

beforeAll(() => runBuild('functions'), BUILD_TIMEOUT_MS);

test("the bundle holds the server's modules and none from dev/", () => {
  expect(listSources(BUILD_DIRECTORY)).toContain('../src/createFunctions.ts');
  expect(findDevSources(BUILD_DIRECTORY)).toEqual([]);
});

test("the bundle holds the server's strings and none from dev/", () => {
  expect(findMarkers(BUILD_DIRECTORY, [SERVER_MARKER, ...DEV_MARKERS])).toEqual([SERVER_MARKER]);
});

test('the directory loads outside the workspace, and exports only the release functions', async () => {
  const directory = createDeployedCopy();
  const script = 'Object.keys(require(process.argv[1])).sort().join()';

  const output = await runWithSettings('node', ['--no-warnings', '-p', script, directory], {
    GCLOUD_PROJECT: 'demo-release',
    FIREBASE_CONFIG: JSON.stringify({ projectId: 'demo-release' }),
  }).finally(() => rmSync(directory, { recursive: true }));

  expect(output.trim().split(',')).toEqual([
    'api',
    'forwardAppleSignIn',
    'runScheduledJobs',
    'triggers',
  ]);
});

describe("the function that Hosting calls for Apple's redirect", () => {
  let server;

  beforeAll(async () => {
    const { functionId } = firebaseConfig.hosting.rewrites.find((rule) => rule.function).function;
    const handler = require('../../functions/src')[functionId];
    server = await startServer(express().use(express.urlencoded(), handler));
  });
  afterAll(() => server.stop());

  function postForm(urlPath) {
    const body = new URLSearchParams({ state: 's1', id_token: 'a.b.c' });
    return fetch(server.origin + urlPath, { method: 'POST', body, redirect: 'manual' });
  }

  test('redirects the form to the app', async () => {
    const response = await postForm('/auth/apple/phone');

    expect(response.status).toBe(303);
    expect(response.headers.get('location')).toBe(
      'heartwood://auth/callback#state=s1&id_token=a.b.c',
    );
  });

  test('refuses an unknown destination', async () => {
    expect((await postForm('/auth/apple/other')).status).toBe(404);
  });
});
