import { deleteApp, getApp } from 'firebase-admin/app';
import { buildRequest, expectNoWrites, getOutcome, listData } from './support/isolatedServer';
import { OPERATION_CASES, restoreScenario, seedScenario } from './support/operationCases';
import { ISOLATED_PROJECT_ID } from './support/projects';

const { reserveMedia: reserveMediaCase, ...AVAILABLE_CASES } = OPERATION_CASES;
// Without a MediaStore nothing is ever reserved, so there is no file to release.
AVAILABLE_CASES.releaseMedia = { caller: 'author', buildInput: () => ({ fileIds: ['missing'] }) };

let releaseEntry;
let scenario;

function callReleaseApi(callerName, operation, input) {
  const request = buildRequest(scenario.users[callerName], operation, input);
  return getOutcome(releaseEntry.api.run(request));
}

beforeAll(async () => {
  scenario = await seedScenario();
  // The entry creates the default app from this variable, as it does when it is deployed.
  await deleteApp(getApp());
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: ISOLATED_PROJECT_ID });
  releaseEntry = require('../../functions/src/index');
});

beforeEach(() => restoreScenario(scenario));

test('a client can call only api and the sign-in redirect', () => {
  const { triggers, ...functions } = releaseEntry;
  const callableNames = Object.entries({ ...functions, ...triggers })
    .filter(([, { __endpoint }]) => __endpoint.callableTrigger || __endpoint.httpsTrigger)
    .map(([name]) => name);
  expect(callableNames).toEqual(['api', 'forwardAppleSignIn']);
});

test('forwardAppleSignIn only redirects', () =>
  expectNoWrites(async () => {
    const request = { path: '/auth/apple/web', headers: {}, body: { state: 'a', plan: 'pro' } };
    const response = { redirect: jest.fn() };
    await releaseEntry.forwardAppleSignIn(request, response);
    expect(response.redirect).toHaveBeenCalledWith(303, '/auth/callback#state=a');
  }));

test('every trigger is retried after a failure', () => {
  const retryFlags = Object.values(releaseEntry.triggers).map(
    ({ __endpoint }) => __endpoint.eventTrigger.retry,
  );
  expect(new Set(retryFlags)).toEqual(new Set([true]));
});

test('the scheduled jobs run every 15 minutes', () => {
  expect(releaseEntry.runScheduledJobs.__endpoint.scheduleTrigger.schedule).toBe('*/15 * * * *');
});

test('changePlan is not an operation', () =>
  expectNoWrites(async () => {
    expect(await callReleaseApi('owner', 'changePlan', { plan: 'pro' })).toBe('invalid-input');
  }));

test.each(Object.entries(AVAILABLE_CASES))(
  '%s changes no plan',
  async (operation, { caller, buildInput }) => {
    const input = buildInput(scenario);
    expect(await callReleaseApi(caller, operation, { ...input, plan: 'pro' })).toBe(
      'invalid-input',
    );
    expect(await callReleaseApi(caller, operation, input)).toBe('ok');

    const users = await listData('users');
    expect(new Set(users.map(({ plan }) => plan))).toEqual(new Set(['free']));
    expect(new Set(users.map(({ planRenewsAt }) => planRenewsAt))).toEqual(new Set([null]));
  },
);

test('reserveMedia writes nothing, because the entry has no MediaStore', () =>
  expectNoWrites(async () => {
    const input = reserveMediaCase.buildInput(scenario);
    expect(await callReleaseApi('author', 'reserveMedia', input)).toBe('media-unavailable');
  }));
