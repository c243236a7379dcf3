import { difference } from 'es-toolkit';
import { functionContract } from '../../../domain/contract';
import { CONTRACT_CASES, SIGNED_IN_ACTORS } from '../../support/contractCases';
import { setUpReadOnlyScenario } from '../../support/contractScenario';
import { getOutcome } from '../../support/serverTests';

const PRIVATE_CASES = CONTRACT_CASES.filter(({ allowed }) => !allowed.includes('signedOut'));
const RESTRICTED_CASES = CONTRACT_CASES.filter(({ reason }) => reason);

const scenario = setUpReadOnlyScenario();

async function expectRefusals({ name, buildInput }, actors, reason) {
  const input = buildInput(scenario.records);
  const outcomes = await Promise.all(
    actors.map(async actor => [actor, await getOutcome(scenario.callAs(actor, name, input))]),
  );
  expect({ [name]: outcomes }).toEqual({ [name]: actors.map(actor => [actor, reason]) });
}

test('CONTRACT_CASES has a case for every function of the contract', () => {
  expect(CONTRACT_CASES.map(({ name }) => name).sort()).toEqual(
    Object.keys(functionContract).sort(),
  );
});

test('every private function refuses a caller without a token or without a role', async () => {
  for (const contractCase of PRIVATE_CASES) {
    await expectRefusals(contractCase, ['signedOut', 'noRole'], 'signed_out');
  }
});

test.each(RESTRICTED_CASES)(
  '$name refuses every other role and family with $reason',
  contractCase =>
    expectRefusals(
      contractCase,
      difference(SIGNED_IN_ACTORS, contractCase.allowed),
      contractCase.reason,
    ),
);

test('every private function refuses the token of a deleted account', async () => {
  // revokeCalendarLink reads nothing, and succeeds when there is no link to delete.
  const cases = PRIVATE_CASES.filter(({ name }) => name !== 'revokeCalendarLink');

  for (const { name, buildInput, reason } of cases) {
    const outcome = await getOutcome(
      scenario.callAs('deletedAccount', name, buildInput(scenario.records)),
    );

    expect([
      [name, 'signed_out'],
      [name, reason],
    ]).toContainEqual([name, outcome]);
  }
});
