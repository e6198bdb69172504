import { OPERATION_INPUTS } from '@/lib/domain/operations';
import { callOperation, expectNoWrites, expectRefusal, getOutcome } from './support/isolatedServer';
import { OPERATION_CASES, restoreScenario, seedScenario } from './support/operationCases';

let scenario;

beforeAll(async () => {
  scenario = await seedScenario();
});

test('every operation has a case', () => {
  expect(Object.keys(OPERATION_CASES).sort()).toEqual(Object.keys(OPERATION_INPUTS).sort());
});

test.each(['unknown', 'constructor', null])('the operation name %p is refused', (operation) =>
  expectRefusal(scenario.users.owner, operation, {}, 'invalid-input'),
);

describe.each(Object.entries(OPERATION_CASES))('%s', (operation, operationCase) => {
  const { caller, buildInput, refusedCallers = [], malformedChanges = [] } = operationCase;
  const callAs = (callerName, input) =>
    getOutcome(callOperation(scenario.users[callerName], operation, input));

  test('refuses the wrong people and writes nothing', () => {
    const expectedOutcomes = {
      signedOut: 'signed-out',
      deletedAccount: operation === 'completeSignUp' ? 'account-deleted' : 'no-access',
      ...Object.fromEntries(refusedCallers.map((callerName) => [callerName, 'no-access'])),
    };
    return expectNoWrites(async () => {
      const outcomes = {};
      for (const callerName of Object.keys(expectedOutcomes))
        outcomes[callerName] = await callAs(callerName, buildInput(scenario));
      expect(outcomes).toEqual(expectedOutcomes);
    });
  });

  test('refuses malformed input and writes nothing', () => {
    const changedInputs = [...malformedChanges, { unknownField: true }].map((change) => ({
      ...buildInput(scenario),
      ...change,
    }));
    return expectNoWrites(async () => {
      for (const input of [null, 'text', [], ...changedInputs])
        expect([input, await callAs(caller, input)]).toEqual([input, 'invalid-input']);
    });
  });

  test(`accepts the same input from ${caller}`, async () => {
    const outcome = await callAs(caller, buildInput(scenario));
    await restoreScenario(scenario);
    expect(outcome).toBe('ok');
  });
});
