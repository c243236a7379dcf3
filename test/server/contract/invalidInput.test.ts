import fc from 'fast-check';
import { functionContract } from '../../../domain/contract';
import { CONTRACT_CASES } from '../../support/contractCases';
import { setUpReadOnlyScenario } from '../../support/contractScenario';
import { MALFORMED_IDS, OVERSIZED_VALUES, UNKNOWN_IDS } from '../../support/invalidValues';
import { getOutcome } from '../../support/serverTests';

const FIELD_CASES = CONTRACT_CASES.flatMap(contractCase =>
  Object.keys(functionContract[contractCase.name].input.shape).map(field => ({
    ...contractCase,
    field,
    path: `${contractCase.name}.${field}`,
  })),
);
const ID_CASES = FIELD_CASES.filter(({ field }) => field.endsWith('Id'));

/** Idempotency keys, and the targets of calls that succeed when there is nothing to do. */
const PATHS_ACCEPTING_ANY_ID = [
  'sendMessage.requestId',
  'sendAnnouncement.requestId',
  'leaveWaitlist.sessionId',
  'markThreadRead.teacherId',
];

const scenario = setUpReadOnlyScenario();

function callWithValue({ name, actor, buildInput, field }, value) {
  const input = { ...buildInput(scenario.records), [field]: value };
  return getOutcome(scenario.callAs(actor, name, input));
}

async function expectOutcomes(fieldCases, valuesByLabel, expected) {
  for (const fieldCase of fieldCases) {
    const { path } = fieldCase;
    for (const [label, value] of Object.entries(valuesByLabel)) {
      const outcome = await callWithValue(fieldCase, value);
      expect([path, label, outcome]).toEqual([path, label, expected]);
    }
  }
}

function getJsonType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

function getValidValue({ buildInput, field }) {
  return buildInput(scenario.records)[field];
}

/** Excludes null, which stands for an omitted optional field. */
function generateOtherType(validValue) {
  return fc
    .jsonValue()
    .filter(value => value !== null && getJsonType(value) !== getJsonType(validValue));
}

test('CONTRACT_CASES has a valid value for every input field', () => {
  const missingCases = FIELD_CASES.filter(fieldCase => getValidValue(fieldCase) === undefined);

  expect(missingCases.map(({ path }) => path)).toEqual([]);
});

test('every function refuses an input that is not an object', async () => {
  for (const { name, actor } of CONTRACT_CASES) {
    for (const input of ['text', 7, true, OVERSIZED_VALUES.deepList]) {
      const outcome = await getOutcome(scenario.callAs(actor, name, input));

      expect([name, outcome]).toEqual([name, 'invalid_input']);
    }
  }
});

test('every field refuses a value of another type', async () => {
  for (const fieldCase of FIELD_CASES) {
    await fc.assert(
      fc.asyncProperty(generateOtherType(getValidValue(fieldCase)), generated =>
        expectOutcomes([fieldCase], { generated }, 'invalid_input'),
      ),
      { numRuns: 10 },
    );
  }
});

test('every field refuses a huge or deeply nested value', () =>
  expectOutcomes(FIELD_CASES, OVERSIZED_VALUES, 'invalid_input'));

test('every id field refuses a malformed id', () =>
  expectOutcomes(ID_CASES, MALFORMED_IDS, 'invalid_input'));

test('every id field refuses an id that names no record', () =>
  expectOutcomes(
    ID_CASES.filter(({ path }) => !PATHS_ACCEPTING_ANY_ID.includes(path)),
    UNKNOWN_IDS,
    expect.stringMatching(/_not_found$|^teacher_|^request_closed$/),
  ));
