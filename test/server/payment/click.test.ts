import { omit } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { handleInvoiceChange } from '../../../server/src/services/payment/invoiceChanges';
import { retryReversals } from '../../../server/src/services/payment/reversals';
import { STAFF_MEMBER } from '../../support/crmDesk';
import { enrollWithInvoice, readLedger, readMemberships } from '../../support/payments';
import { setUpCenter } from '../../support/serverTests';

const WRONG_SIGNATURE = { sign_string: '0'.repeat(32) };
const CARD_FAILURE = { error: '-5017' };

const center = setUpCenter();
let family, invoice, transaction;

beforeEach(async () => {
  ({ family, invoice } = await enrollWithInvoice(center));
  transaction = center.click.buildTransaction(invoice);
});

/** Resolves to the error code, and keeps the prepare id for `sendComplete`. */
async function sendPrepare(fields) {
  const response = await center.click.sendPrepare({ ...transaction, ...fields });
  if (response.error === 0) transaction.merchant_prepare_id = String(response.merchant_prepare_id);
  return response.error;
}

async function sendComplete(fields) {
  return (await center.click.sendComplete({ ...transaction, ...fields })).error;
}

const readInvoice = () => center.readDocument('invoices', invoice.id);

describe("Click's 15 test steps", () => {
  test('order A', async () => {
    expect(await sendPrepare(WRONG_SIGNATURE)).toBe(-1);
    expect(await sendPrepare({ merchant_trans_id: '1' })).toBe(-5);
    expect(await sendPrepare()).toBe(0);
    expect(await sendComplete(WRONG_SIGNATURE)).toBe(-1);
    expect(await sendComplete({ amount: '300' })).toBe(-2);
    expect(await sendComplete()).toBe(0);
    expect(await sendComplete()).toBe(-4);
    expect(await sendComplete(CARD_FAILURE)).toBe(-9);
  });

  test('order B', async () => {
    expect(await sendPrepare()).toBe(0);
    expect(await sendComplete({ merchant_prepare_id: '999999999' })).toBe(-6);
    expect(await sendComplete()).toBe(0);
  });

  test('order C', async () => {
    expect(await sendPrepare()).toBe(0);
    expect(await sendComplete(CARD_FAILURE)).toBe(-9);
    expect(await sendComplete(CARD_FAILURE)).toBe(-9);
    expect(await sendComplete()).toBe(-9);
  });
});

describe('Prepare', () => {
  test('the response has both ids and a 32-bit prepare id', async () => {
    const response = await center.click.sendPrepare(transaction);

    expect(response).toEqual({
      click_trans_id: Number(transaction.click_trans_id),
      merchant_trans_id: invoice.id,
      merchant_prepare_id: expect.any(Number),
      error: 0,
      error_note: 'Success',
    });
    expect(response.merchant_prepare_id).toBeLessThan(2 ** 31);
  });

  test.each([0, 31])('a repeat after %i minutes gets the same id', async minutes => {
    const first = await center.click.sendPrepare(transaction);
    center.advanceTime(minutes * MINUTE_MS);

    expect(await center.click.sendPrepare(transaction)).toEqual(first);
  });

  test('a held invoice gives -9', async () => {
    await center.payme.beginPayment(invoice);

    expect(await sendPrepare()).toBe(-9);
  });

  test('a paid invoice gives -4 before the amount is checked', async () => {
    await center.payme.payInvoice(invoice);

    expect(await sendPrepare({ amount: '1' })).toBe(-4);
  });
});

test('Complete can write the amount with decimals', async () => {
  await sendPrepare({ amount: '1200000' });

  expect(await sendComplete({ amount: '1200000.00' })).toBe(0);
});

test('a failure after payment revokes nothing and flags the invoice', async () => {
  transaction = await center.click.payInvoice(invoice);

  await sendComplete(CARD_FAILURE);

  expect(await readInvoice()).toMatchObject({
    status: 'paid',
    isFlagged: true,
    flags: [{ reason: 'failure_after_payment' }],
  });
  expect(await readMemberships(center, family)).toHaveLength(1);
});

describe('a malformed call changes nothing', () => {
  test.each([
    [{ amount: '1' }, -2],
    [{ amount: '1200000.01' }, -2],
    [{ amount: '1.2e6' }, -2],
    [{ action: '2' }, -3],
    [{ merchant_trans_id: '../users' }, -5],
    [{ action: '1', merchant_prepare_id: '7' }, -6],
    [{ action: '1' }, -8],
    [{ service_id: '999' }, -8],
    [{ click_paydoc_id: '1/2' }, -8],
    [{ error: 'none' }, -8],
    [CARD_FAILURE, -9],
  ])('%j gives %i', async (fields, expectedCode) => {
    const ledger = await readLedger(center);

    expect(await sendPrepare(fields)).toBe(expectedCode);
    expect(await readLedger(center)).toEqual(ledger);
  });

  test('each missing field gives -8', async () => {
    const fields = { ...omit(transaction, ['error_note']), action: '0' };

    for (const name of Object.keys(fields)) {
      const { error } = await center.click.sendFields(omit(fields, [name]));
      expect({ name, error }).toEqual({ name, error: -8 });
    }
  });
});

test('a database failure gives -7', async () => {
  center.context.db.getAll = () => Promise.reject(new Error('unavailable'));

  expect(await sendPrepare()).toBe(-7);
});

describe('Complete after the 30-minute hold', () => {
  beforeEach(async () => {
    await sendPrepare();
    center.advanceTime(31 * MINUTE_MS);
  });

  test('pays an invoice that is free, even an expired one', async () => {
    center.advanceTime(24 * HOUR_MS);

    expect(await sendComplete()).toBe(0);
    expect(await readMemberships(center, family)).toHaveLength(1);
  });

  test.each([
    ['paid', () => center.payme.payInvoice(invoice), 1],
    ['taken', () => center.payme.beginPayment(invoice), 0],
    ['cancelled', () => center.call('cancelInvoice', { invoiceId: invoice.id }, family), 0],
  ])(
    'is accepted and reversed if the invoice was %s meanwhile',
    async (_, changeInvoice, membershipCount) => {
      await changeInvoice();
      const before = await readInvoice();

      expect(await sendComplete()).toBe(0);
      await handleInvoiceChange(center.context, invoice.id, before, await readInvoice());

      expect(center.clickApi.reversedPaydocIds).toEqual([transaction.click_paydoc_id]);
      expect(await readMemberships(center, family)).toHaveLength(membershipCount);
      expect(await readInvoice()).toMatchObject({
        status: before.status,
        attemptId: before.attemptId,
        isFlagged: false,
      });
    },
  );

  describe('when the reversal gets no answer', () => {
    beforeEach(async () => {
      await center.payme.payInvoice(invoice);
      await sendComplete();
      center.clickApi.fault = 'down';
      await retryReversals(center.context);
      center.clickApi.fault = 'none';
    });

    test('the invoice is flagged with the transaction', async () => {
      expect((await readInvoice()).flags).toEqual([
        { reason: 'reversal_failed', provider: 'click', transactionId: transaction.click_trans_id },
      ]);
    });

    test('a retry returns the money and clears the flag', async () => {
      await retryReversals(center.context);

      expect(center.clickApi.reversedPaydocIds).toHaveLength(1);
      expect((await readInvoice()).isFlagged).toBe(false);
    });

    test('resolving the flag stops the retries', async () => {
      const staff = await center.signIn(STAFF_MEMBER.phone);

      await center.call('resolveInvoiceFlag', { invoiceId: invoice.id }, staff);
      await retryReversals(center.context);

      expect(center.clickApi.reversedPaydocIds).toEqual([]);
      expect((await readInvoice()).isFlagged).toBe(false);
    });
  });
});
