import { omit, pick } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import {
  createInvoice,
  enrollWithInvoice,
  readLedger,
  readMemberships,
} from '../../support/payments';
import { setUpCenter } from '../../support/serverTests';

const center = setUpCenter();
let family, invoice, transaction, order;

beforeEach(async () => {
  ({ family, invoice } = await enrollWithInvoice(center));
  transaction = center.payme.buildTransaction(invoice);
  order = pick(transaction, ['amount', 'account']);
});

/** Resolves to the result or to the error code. Each call takes a second, so that a repeat cannot match by chance. */
async function callPayme(method, params, credentials) {
  center.advanceTime(SECOND_MS);
  const { result, error } = await center.payme.callMethod(method, params, credentials);
  return error?.code ?? result;
}

const sendCreate = (params = transaction) => callPayme('CreateTransaction', params);
const sendPerform = () => callPayme('PerformTransaction', { id: transaction.id });
const sendCheck = () => callPayme('CheckTransaction', { id: transaction.id });
const sendCancel = reason => callPayme('CancelTransaction', { id: transaction.id, reason });
const readInvoice = () => center.readDocument('invoices', invoice.id);

test('sandbox scenario 1: an unpaid transaction is cancelled', async () => {
  const checkOrder = (fields, credentials) =>
    callPayme('CheckPerformTransaction', { ...order, ...fields }, credentials);
  expect(await checkOrder({}, 'Paycom:wrong-key')).toBe(-32504);
  expect(await checkOrder({ amount: 100 })).toBe(-31001);
  expect(await checkOrder({ account: { order_id: '1' } })).toBe(-31050);
  expect(await checkOrder({})).toMatchObject({ allow: true });

  const created = await sendCreate();
  expect(created).toEqual({ create_time: center.now, transaction: expect.any(String), state: 1 });
  expect(await sendCreate()).toEqual(created);
  expect(await sendCheck()).toEqual({ ...created, perform_time: 0, cancel_time: 0, reason: null });
  expect(await sendCreate(center.payme.buildTransaction(invoice))).toBe(-31099);

  const cancelled = await sendCancel(3);
  expect(cancelled).toEqual({
    transaction: created.transaction,
    cancel_time: center.now,
    state: -1,
  });
  expect(await sendCancel(10)).toEqual(cancelled);
  expect(await sendCheck()).toEqual({ ...created, ...cancelled, perform_time: 0, reason: 3 });
});

test('sandbox scenario 2: a paid transaction is refunded', async () => {
  expect(await callPayme('CheckPerformTransaction', order)).toMatchObject({ allow: true });
  const created = await sendCreate();
  expect(await sendCreate()).toEqual(created);
  expect(await sendCheck()).toMatchObject({ state: 1 });

  const performed = await sendPerform();
  expect(performed).toEqual({
    transaction: created.transaction,
    perform_time: center.now,
    state: 2,
  });
  expect(await sendPerform()).toEqual(performed);
  expect(await sendCheck()).toEqual({ ...created, ...performed, cancel_time: 0, reason: null });

  const cancelled = await sendCancel(5);
  expect(cancelled).toEqual({
    transaction: created.transaction,
    cancel_time: center.now,
    state: -2,
  });
  expect(await sendCancel(5)).toEqual(cancelled);
  expect(await sendCheck()).toEqual({ ...created, ...performed, ...cancelled, reason: 5 });
});

describe('checking an order', () => {
  test('the result has the fiscal detail', async () => {
    const { detail } = await callPayme('CheckPerformTransaction', order);

    expect(detail).toEqual({
      receipt_type: 0,
      items: [
        {
          title: 'Regular 8',
          price: 120_000_000,
          count: 1,
          code: '00000000000000001',
          package_code: '1000001',
          vat_percent: 0,
        },
      ],
    });
  });

  test('the order id can be a number', async () => {
    const account = { order_id: Number(invoice.id) };

    expect(await callPayme('CheckPerformTransaction', { ...order, account })).toMatchObject({
      allow: true,
    });
  });

  test('an account error repeats the request id and names the field', async () => {
    const params = { ...order, account: { order_id: '1' } };

    const response = await center.payme.sendBody(
      JSON.stringify({ jsonrpc: '2.0', id: 77, method: 'CheckPerformTransaction', params }),
    );

    expect(response).toEqual({
      id: 77,
      error: {
        code: -31050,
        data: 'order_id',
        message: { en: 'Invoice not found', ru: 'Счёт не найден', uz: 'Hisob topilmadi' },
      },
    });
  });

  test('a paid invoice gives -31053', async () => {
    await center.click.payInvoice(invoice);

    expect(await callPayme('CheckPerformTransaction', order)).toBe(-31053);
  });

  test('PAYME_HELD_ERROR_CODE sets the code for a held invoice', async () => {
    center.context.settings.PAYME_HELD_ERROR_CODE = -31008;
    await center.click.beginPayment(invoice);

    expect(await sendCreate()).toBe(-31008);
  });

  test('a key can contain a colon', async () => {
    center.context.settings.PAYME_KEY = 'first:second';

    expect(await callPayme('CheckPerformTransaction', order, 'Paycom:first:second')).toMatchObject({
      allow: true,
    });
  });
});

describe('the order of calls', () => {
  test('a cancelled transaction frees the invoice for another', async () => {
    await sendCreate();
    await sendCancel(3);

    expect(await sendCreate(center.payme.buildTransaction(invoice))).toMatchObject({ state: 1 });
  });

  test('Create checks the amount without an earlier CheckPerform', async () => {
    expect(await sendCreate({ ...transaction, amount: 1 })).toBe(-31001);
  });

  test('Perform 13 minutes after Create pays', async () => {
    await sendCreate();
    center.advanceTime(13 * MINUTE_MS);

    expect(await sendPerform()).toMatchObject({ state: 2 });
  });

  test('Perform after Cancel grants nothing', async () => {
    await sendCreate();
    await sendCancel(3);

    expect(await sendPerform()).toBe(-31008);
    expect(await center.readCollection('memberships')).toEqual([]);
  });

  test('Create after Perform gives -31008', async () => {
    await sendCreate();
    await sendPerform();

    expect(await sendCreate()).toBe(-31008);
  });

  test('two identical Performs at once give one membership, notice and sale', async () => {
    await sendCreate();

    const [first, second] = await Promise.all([sendPerform(), sendPerform()]);
    await center.sync();

    expect(second).toEqual(first);
    expect(await readMemberships(center, family)).toHaveLength(1);
    expect(await center.readCollection('notices')).toMatchObject([{ kind: 'payment_received' }]);
    expect(center.crm.memberships).toHaveLength(1);
  });
});

describe("12 hours after Payme's time", () => {
  test.each([
    ['Perform', sendPerform],
    ['a repeated Create', sendCreate],
  ])('%s stores state -1 with reason 4 and gives -31008', async (_, sendCall) => {
    await sendCreate();
    center.advanceTime(12 * HOUR_MS);

    expect(await sendCall()).toBe(-31008);
    expect(await sendCheck()).toMatchObject({ state: -1, reason: 4 });
  });

  test('a first Create is refused', async () => {
    center.advanceTime(12 * HOUR_MS);

    expect(await sendCreate()).toBe(-31008);
  });
});

test("the statement lists every state by Payme's time, both ends included", async () => {
  const from = transaction.time - 10;
  const to = transaction.time;
  for (const time of [to + 1, from, from - 1]) {
    const params = { ...center.payme.buildTransaction(invoice), time };
    await sendCreate(params);
    await callPayme('CancelTransaction', { id: params.id, reason: 2 });
  }
  await center.click.payInvoice(await createInvoice(center, family, { packageId: 'package-1' }));
  await sendCreate();
  await sendPerform();

  const { transactions } = await callPayme('GetStatement', { from, to });

  expect(transactions).toEqual([
    expect.objectContaining({ time: from, state: -1, reason: 2 }),
    { ...transaction, ...(await sendCheck()) },
  ]);
});

describe('tax receipts', () => {
  const sendReceipt = (type, url) =>
    callPayme('SetFiscalData', { id: transaction.id, type, fiscal_data: { qr_code_url: url } });

  beforeEach(async () => {
    await sendCreate();
    await sendPerform();
  });

  test('a payment and its refund each keep a receipt', async () => {
    await sendReceipt('PERFORM', 'https://receipts.example/1');
    await sendCancel(5);
    await sendReceipt('CANCEL', 'https://receipts.example/2');

    expect(await readInvoice()).toMatchObject({
      receiptUrl: 'https://receipts.example/1',
      refundReceiptUrl: 'https://receipts.example/2',
    });
  });

  test.each(['http://receipts.example/1', 'javascript:void(0)', null])(
    'qr_code_url=%s is acknowledged and not stored',
    async url => {
      expect(await sendReceipt('PERFORM', url)).toEqual({ success: true });
      expect((await readInvoice()).receiptUrl).toBeNull();
    },
  );
});

describe('a malformed call changes nothing', () => {
  async function expectRejection(sendCall, expectedCode) {
    const ledger = await readLedger(center);
    expect((await sendCall()).error.code).toBe(expectedCode);
    expect(await readLedger(center)).toEqual(ledger);
  }

  test.each([
    ['{"id": 1,', -32700],
    ['', -32700],
    ['null', -32600],
    ['[]', -32600],
    ['{"id": 1, "method": 5, "params": {}}', -32600],
    ['{"id": 1, "method": "CreateTransaction"}', -32600],
    ['{"id": 1, "method": "constructor", "params": {}}', -32601],
  ])('body %j gives %i', (body, code) => expectRejection(() => center.payme.sendBody(body), code));

  test.each([
    [{ id: 'a/b' }, -32600],
    [{ time: 1e18 }, -32600],
    [{ amount: '120000000' }, -32600],
    [{ account: null }, -32600],
    [{ account: {} }, -31050],
    [{ account: { order_id: '../users' } }, -31050],
  ])('Create with %j gives %i', (fields, code) =>
    expectRejection(
      () => center.payme.callMethod('CreateTransaction', { ...transaction, ...fields }),
      code,
    ),
  );

  test('Create without `time` gives -32600', () =>
    expectRejection(
      () => center.payme.callMethod('CreateTransaction', omit(transaction, ['time'])),
      -32600,
    ));

  test.each([
    ['PerformTransaction', {}, -31003],
    ['CheckTransaction', {}, -31003],
    ['CancelTransaction', { reason: 3 }, -31003],
    ['SetFiscalData', { type: 'PERFORM', fiscal_data: {} }, -32001],
    ['SetFiscalData', { type: 'OTHER', fiscal_data: {} }, -32602],
  ])('%s of an unknown id with %j gives %i', (method, params, code) =>
    expectRejection(() => center.payme.callMethod(method, { id: transaction.id, ...params }), code),
  );

  test('a GET gives -32300', () =>
    expectRejection(
      async () =>
        (await fetch(`${center.context.settings.PUBLIC_URL}/paymentCallback/payme`)).json(),
      -32300,
    ));
});

test('a database failure gives -32400', async () => {
  center.context.db.getAll = () => Promise.reject(new Error('unavailable'));

  expect(await sendCreate()).toBe(-32400);
});
