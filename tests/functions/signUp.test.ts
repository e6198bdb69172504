import { DAY_MS } from '@/lib/domain/days';
import { createLogin, createUser } from './support/isolatedData';
import {
  callOperation,
  expectNoWrites,
  expectRefusal,
  readData,
  resetServer,
} from './support/isolatedServer';

let login;
let referrer;
let referralCode;

const buildInput = (typedCode = '') => ({
  displayName: ' Cy ',
  timeZone: 'Asia/Kathmandu',
  referralCode: typedCode,
});
const signUp = (typedCode) => callOperation(login, 'completeSignUp', buildInput(typedCode));
const readReferralCode = async (user) => (await readData(`users/${user.id}`)).referralCode;

beforeEach(async () => {
  await resetServer();
  login = await createLogin();
  referrer = await createUser();
  referralCode = await readReferralCode(referrer);
});

test('creates a free user and an empty tree', async () => {
  await signUp();

  expect(await readData(`users/${login.id}`)).toMatchObject({
    displayName: 'Cy',
    plan: 'free',
    storageUsedBytes: 0,
    referralCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
    referredBy: null,
  });
  expect(await readData(`trees/${login.id}`)).toEqual({
    userId: login.id,
    totalLogs: 0,
    stage: 'sprout',
    lastLogAt: null,
  });
});

test('schedules the first highlight for 06:00 local time on the next 1st', async () => {
  await signUp();

  const { nextHighlightAt, createdAt } = await readData(`users/${login.id}`);
  const delayMs = nextHighlightAt.toMillis() - createdAt.toMillis();
  expect(nextHighlightAt.toDate().toISOString()).toMatch(/-01T00:15:00.000Z$/);
  expect(delayMs).toBeGreaterThan(0);
  expect(delayMs).toBeLessThan(32 * DAY_MS);
});

describe('a referral code', () => {
  test('is recorded whatever its case and spacing', async () => {
    await signUp(` ${referralCode.slice(0, 4).toLowerCase()} ${referralCode.slice(4)} `);
    expect((await readData(`users/${login.id}`)).referredBy).toBe(referrer.id);
  });

  test('is recorded once when the sign-up is retried', async () => {
    await signUp(referralCode);
    await expectNoWrites(() => signUp(referralCode));
  });

  test.each(['00000000', 'short'])('that is unknown (%s) is refused', (typedCode) =>
    expectRefusal(login, 'completeSignUp', buildInput(typedCode), 'referral-unknown'),
  );

  test("that is the user's own is refused", () =>
    expectRefusal(referrer, 'completeSignUp', buildInput(referralCode), 'referral-own'));

  test('is refused after another one', async () => {
    await signUp(referralCode);
    const secondCode = await readReferralCode(await createUser());
    await expectRefusal(login, 'completeSignUp', buildInput(secondCode), 'referral-too-late');
  });

  test('is refused after a sign-up without one', async () => {
    await signUp();
    await expectRefusal(login, 'completeSignUp', buildInput(referralCode), 'referral-too-late');
  });
});
