// Values of the right type that no form sends. A function may accept or refuse them, but must not fail.
import { isPlainObject, mapValues } from 'es-toolkit';
import { CONTRACT_CASES } from '../../support/contractCases';
import { setUpScenario } from '../../support/contractScenario';
import { getOutcome } from '../../support/serverTests';

const EXTREME_STRINGS = [
  '',
  ' \n',
  '\u0000',
  '\ud83d',
  '\u202e',
  '%',
  '<b>"&\'',
  'constructor',
  '0000-01-01',
  '9999-12-31',
];
const EXTREME_NUMBERS = [-1, 0.5, Number.MAX_VALUE];

const scenario = setUpScenario();

function listExtremeValues(validValue) {
  if (typeof validValue === 'number') return EXTREME_NUMBERS;
  if (Array.isArray(validValue)) return EXTREME_STRINGS.map(text => [text]);
  if (isPlainObject(validValue)) {
    return EXTREME_STRINGS.map(text => mapValues(validValue, () => text));
  }
  return EXTREME_STRINGS;
}

test.each(CONTRACT_CASES)(
  '$name answers extreme values without an internal error',
  async ({ name, actor, buildInput }) => {
    const failures = [];

    for (const [field, validValue] of Object.entries(buildInput(scenario.records))) {
      for (const value of listExtremeValues(validValue)) {
        const input = { ...buildInput(scenario.records), [field]: value };
        await getOutcome(scenario.callAs(actor, name, input)).catch(error =>
          failures.push({ field, value, error: error.message }),
        );
      }
    }

    expect(failures).toEqual([]);
  },
);
