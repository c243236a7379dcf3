import { httpHandlers } from '../../../server/src/handlers/httpHandlers';
import { setUpReadOnlyScenario } from '../../support/contractScenario';
import { MALFORMED_IDS, OVERSIZED_VALUES, UNKNOWN_IDS } from '../../support/invalidValues';
import { postToMaterialFiles, uploadFile } from '../../support/materials';

const PAYME_INTERNAL_ERROR = -32400;
const CLICK_INTERNAL_ERROR = -7;

const METHODS = ['GET', 'HEAD', 'POST', 'PUT', 'DELETE', 'OPTIONS'];
const INVALID_IDS = Object.values({ ...MALFORMED_IDS, ...UNKNOWN_IDS });
const INVALID_PATHS = [
  '/%',
  '/%00',
  '/?materialId[a]=1&expiresAt=x&signature=1&signature=2',
  ...INVALID_IDS.map(encodeURIComponent).flatMap(id => [
    `/${id}`,
    `/${id}.ics`,
    `/?materialId=${id}&expiresAt=9e15&signature=${id}`,
  ]),
];
const INVALID_BODIES = [
  ['application/json', JSON.stringify(OVERSIZED_VALUES.deepObject)],
  ['text/json', '{"method":'],
  ['text/json', 'null'],
  ['text/plain', OVERSIZED_VALUES.hugeString],
  ['application/x-www-form-urlencoded', '__proto__=1&constructor=%'],
  ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition'],
  ['multipart/form-data', ''],
];

const scenario = setUpReadOnlyScenario();

function sendRequest(path, options) {
  return fetch(`${scenario.center.context.settings.PUBLIC_URL}/${path}`, options);
}

function postBody(path, [contentType, body]) {
  return sendRequest(path, { method: 'POST', headers: { 'Content-Type': contentType }, body });
}

function expectClientError({ url, status }) {
  expect(`${status} ${url}`).toMatch(/^4\d\d /);
}

function expectPaymeRefusal({ error }) {
  expect(error.code).toBeLessThan(0);
  expect(error.code).not.toBe(PAYME_INTERNAL_ERROR);
}

function expectClickRefusal({ error }) {
  expect(error).toBeLessThan(0);
  expect(error).not.toBe(CLICK_INTERNAL_ERROR);
}

describe.each(Object.keys(httpHandlers))('%s without credentials', name => {
  test.each(METHODS)('answers %s on an invalid path with a client error', async method => {
    const responses = await Promise.all(
      INVALID_PATHS.map(path => sendRequest(`${name}${path}`, { method })),
    );

    for (const response of responses) expectClientError(response);
  });

  test('answers an invalid body with a client error', async () => {
    for (const body of INVALID_BODIES) expectClientError(await postBody(name, body));
  });
});

test("pay does not take an invoice's id for its token", async () => {
  const response = await sendRequest(`pay/${scenario.records.pendingInvoice.id}`);

  expect(response.status).toBe(404);
});

describe('an upload to materialFiles', () => {
  const uploadAs = (actor, fields) =>
    uploadFile(scenario.center, scenario.callers[actor], {
      sessionId: scenario.records.todayClass.id,
      ...fields,
    });

  test.each([
    ['signedOut', 'signed_out'],
    ['noRole', 'signed_out'],
    ['owner', 'forbidden'],
    ['carer', 'forbidden'],
    ['otherTeacher', 'forbidden'],
    ['demotedStaff', 'forbidden'],
  ])('by %s is refused with %s', async (actor, reason) => {
    expect(await uploadAs(actor)).toMatchObject({ reason });
  });

  test.each(['id', 'sessionId'])('with a malformed %s is refused', async field => {
    for (const id of Object.values(MALFORMED_IDS)) {
      expect(await uploadAs('teacher', { [field]: id })).toMatchObject({
        status: 400,
        reason: 'invalid_input',
      });
    }
  });

  test('to an unknown class is refused', async () => {
    for (const sessionId of Object.values(UNKNOWN_IDS)) {
      expect(await uploadAs('staff', { sessionId })).toMatchObject({
        status: 404,
        reason: 'class_not_found',
      });
    }
  });

  test.each(['title', 'fileName'])('with a huge %s is refused', async field => {
    expect(await uploadAs('teacher', { [field]: OVERSIZED_VALUES.hugeString })).toMatchObject({
      status: 400,
      reason: 'invalid_input',
    });
  });

  test('with an invalid body is refused', async () => {
    for (const [contentType, body] of INVALID_BODIES) {
      const response = await postToMaterialFiles(scenario.center, scenario.callers.teacher, body, {
        'Content-Type': contentType,
      });

      expect(await response.json()).toEqual({ reason: 'invalid_input' });
    }
  });
});

describe('paymentCallback/payme', () => {
  const buildTransaction = () =>
    scenario.center.payme.buildTransaction(scenario.records.pendingInvoice);
  const callMethod = (...args) => scenario.center.payme.callMethod(...args);

  test('refuses a valid transaction with a wrong key', async () => {
    expectPaymeRefusal(await callMethod('CreateTransaction', buildTransaction(), 'Paycom:wrong'));
  });

  test('refuses an invalid body', async () => {
    for (const [, body] of INVALID_BODIES) {
      expectPaymeRefusal(await scenario.center.payme.sendBody(body));
    }
  });

  test('refuses an unknown method', async () => {
    for (const method of INVALID_IDS) {
      expectPaymeRefusal(await callMethod(method, buildTransaction()));
    }
  });

  test.each(['id', 'time', 'amount', 'account'])('refuses an invalid %s', async field => {
    for (const value of [null, true, -1, 1e300, ...Object.values(OVERSIZED_VALUES)]) {
      expectPaymeRefusal(
        await callMethod('CreateTransaction', { ...buildTransaction(), [field]: value }),
      );
    }
  });

  test.each(['CheckPerformTransaction', 'CreateTransaction'])(
    'refuses %s with an invalid order id',
    async method => {
      for (const id of INVALID_IDS) {
        const transaction = scenario.center.payme.buildTransaction({
          ...scenario.records.pendingInvoice,
          id,
        });

        expectPaymeRefusal(await callMethod(method, transaction));
      }
    },
  );

  test.each([
    ['PerformTransaction', {}],
    ['CheckTransaction', {}],
    ['CancelTransaction', { reason: 5 }],
    ['SetFiscalData', { type: 'PERFORM', fiscal_data: {} }],
  ])('refuses %s with an invalid transaction id', async (method, params) => {
    for (const id of INVALID_IDS) expectPaymeRefusal(await callMethod(method, { ...params, id }));
  });
});

describe('paymentCallback/click', () => {
  function sendFields(fields, secretKey) {
    const { click } = scenario.center;
    return click.sendFields(
      { ...click.buildTransaction(scenario.records.pendingInvoice), action: '0', ...fields },
      secretKey,
    );
  }

  test('refuses a valid transaction signed with a wrong key', async () => {
    expectClickRefusal(await sendFields({}, 'wrong'));
  });

  test('refuses an invalid body', async () => {
    for (const body of INVALID_BODIES) {
      const response = await postBody('paymentCallback/click', body);

      expectClickRefusal(await response.json());
    }
  });

  test.each([
    'click_trans_id',
    'click_paydoc_id',
    'service_id',
    'merchant_trans_id',
    'amount',
    'action',
  ])('refuses a signed Prepare with an invalid %s', async field => {
    for (const value of INVALID_IDS) expectClickRefusal(await sendFields({ [field]: value }));
  });

  test.each(['click_trans_id', 'merchant_trans_id', 'merchant_prepare_id'])(
    'refuses a signed Complete with an invalid %s',
    async field => {
      for (const value of INVALID_IDS) {
        expectClickRefusal(
          await sendFields({ action: '1', merchant_prepare_id: '1', [field]: value }),
        );
      }
    },
  );
});
