import { inspect } from 'node:util';
import { compact, isPrimitive, mapValues } from 'es-toolkit';
import { extractCode } from '../../../domain/auth/signInCode';
import { catchGatewayError } from '../../../server/src/gateways/gatewayError';
import { SECRET_NAMES } from '../../../server/src/settings';
import { CONTRACT_CASES } from '../../support/contractCases';
import { ContractScenario } from '../../support/contractScenario';
import { getOutcome } from '../../support/serverTests';

const NATIONAL_NUMBER_LENGTH = 9;

const scenario = new ContractScenario();
let center;

beforeEach(async () => {
  await scenario.start();
  ({ center } = scenario);
});
afterEach(() => scenario.stop());

/** Makes the valid call of every function. Returns the outcomes by function name, and the tokens and links that were issued. */
async function callEveryFunction() {
  const outcomes = {};
  const issuedTokens = [];
  for (const { name, actor, buildInput } of CONTRACT_CASES) {
    const call = scenario.callAs(actor, name, buildInput(scenario.records));
    outcomes[name] = await getOutcome(
      call.then(output => issuedTokens.push(output?.token, output?.url, output?.payLink)),
    );
  }
  return { outcomes, issuedTokens: compact(issuedTokens) };
}

function listSensitiveValues() {
  const { families, employees } = center.crm;
  const { messages } = center.sms;
  const { passToken, paidInvoice, pendingInvoice } = scenario.records;
  const people = [...employees, ...families, ...families.flatMap(family => family.children)];
  const phones = [
    ...employees.map(employee => employee.phone),
    ...families.flatMap(family => family.phones),
    ...messages.map(message => message.to),
  ];
  return compact([
    ...people.map(person => person.name.split(' ')[0]),
    ...phones.map(phone => phone.slice(-NATIONAL_NUMBER_LENGTH)),
    ...messages.map(message => extractCode(message.text)),
    ...SECRET_NAMES.map(name => center.context.settings[name]),
    passToken,
    paidInvoice.payToken,
    pendingInvoice.payToken,
  ]);
}

function expectNoSensitiveValue(logged, issuedTokens = []) {
  const text = inspect(logged, { depth: null, maxArrayLength: null, maxStringLength: null });
  const leakedValues = [...listSensitiveValues(), ...issuedTokens].filter(value =>
    text.includes(value),
  );

  expect(leakedValues).toEqual([]);
  // Catches the number and the code of an SMS that was never delivered.
  expect(text).not.toMatch(/\+998\d{9}|\b\d{6}\b/);
}

function expectSafeLogs(expectedEvents, issuedTokens) {
  const { logEntries } = center;
  const unstructuredEntries = logEntries.filter(
    ({ event, ...fields }) =>
      !/^\w+\.\w+$/.test(event) || !Object.values(fields).every(isPrimitive),
  );

  expect(logEntries.map(({ event }) => event)).toEqual(expect.arrayContaining(expectedEvents));
  expect(unstructuredEntries).toEqual([]);
  expectNoSensitiveValue(logEntries, issuedTokens);
}

test('logs are safe when every function succeeds', async () => {
  const { outcomes, issuedTokens } = await callEveryFunction();

  expect(outcomes).toEqual(mapValues(outcomes, () => 'accepted'));
  expectSafeLogs(['sync.finished'], issuedTokens);
});

test('logs are safe when the SMS service and Click are down', async () => {
  center.sms.isDown = true;
  center.clickApi.fault = 'down';

  const { issuedTokens } = await callEveryFunction();

  expectSafeLogs(['signIn.smsFailed', 'notice.smsFailed', 'reversal.unconfirmed'], issuedTokens);
});

describe.each(['down', 'malformed'])('with the CRM fault %s', fault => {
  beforeEach(() => {
    center.crmTransport.fault = fault;
  });

  test('logs are safe', async () => {
    const { issuedTokens } = await callEveryFunction();

    expectSafeLogs(['call.gatewayFailed', 'crmWrite.unconfirmed'], issuedTokens);
  });

  test('the error of a scheduled sync, which the platform logs, is safe', async () => {
    const error = await catchGatewayError(center.sync());

    expect(error.name).toBe('GatewayError');
    expectNoSensitiveValue(error);
  });
});
