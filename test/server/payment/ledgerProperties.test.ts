import fc from 'fast-check';
import { MINUTE_MS } from '../../../domain/time';
import { flushPendingQueues } from '../../../server/src/services/crmQueue/flushQueue';
import { retryReversals } from '../../../server/src/services/payment/reversals';
import { createInvoice, readMemberships } from '../../support/payments';
import { getOutcome, setUpCenter } from '../../support/serverTests';

const RUN_COUNT = 30;
const TEST_TIMEOUT_MS = 5 * MINUTE_MS;

const center = setUpCenter();

/** One Payme transaction, and what Payme believes about its money. */
function createPaymePayer(invoice) {
  const transaction = center.payme.buildTransaction(invoice);
  const { id } = transaction;
  const reportedStates = new Set();

  async function callMethod(method, params) {
    const { result, error } = await center.payme.callMethod(method, params);
    expect(error?.code).not.toBe(-32400);
    reportedStates.add(result?.state);
  }

  return {
    beginPayment: () => callMethod('CreateTransaction', { ...transaction, time: center.now }),
    completePayment: () => callMethod('PerformTransaction', { id }),
    cancelPayment: () => callMethod('CancelTransaction', { id, reason: 5 }),
    wasCharged: () => reportedStates.has(2),
    wasReversed: () => reportedStates.has(-2),
  };
}

/** One Click transaction, and what Click believes about its money. */
function createClickPayer(invoice) {
  const transaction = center.click.buildTransaction(invoice);
  let confirmationCount = 0;

  async function sendFields(fields) {
    const response = await center.click.sendFields({ ...transaction, ...fields });
    expect(response.error).not.toBe(-7);
    if (response.merchant_prepare_id) {
      transaction.merchant_prepare_id = String(response.merchant_prepare_id);
    }
    if (response.merchant_confirm_id) confirmationCount++;
    expect(confirmationCount).toBeLessThanOrEqual(1);
  }

  return {
    beginPayment: () => sendFields({ action: '0' }),
    completePayment: () => sendFields({ action: '1' }),
    cancelPayment: () => sendFields({ action: '1', error: '-5017' }),
    wasCharged: () => confirmationCount > 0,
    wasReversed: () => center.clickApi.reversedPaydocIds.includes(transaction.click_paydoc_id),
  };
}

const PAYER_FACTORIES = [createClickPayer, createPaymePayer, createClickPayer, createPaymePayer];

const createCallArbitrary = (action, weight) => ({
  weight,
  arbitrary: fc.record({
    action: fc.constant(action),
    payerIndex: fc.nat(PAYER_FACTORIES.length - 1),
  }),
});

/** The calls of a round overlap. Then the clock advances, possibly past a provider's hold. */
const roundArbitrary = fc.record({
  calls: fc.array(
    fc.oneof(
      createCallArbitrary('beginPayment', 12),
      createCallArbitrary('completePayment', 12),
      createCallArbitrary('cancelPayment', 3),
      createCallArbitrary('cancelInvoice', 1),
    ),
    { minLength: 1, maxLength: 5 },
  ),
  delayMinutes: fc.constantFrom(0, 0, 31, 31, 31, 721),
});

test(
  'in any order of calls, an invoice has one membership per unreversed charge, and at most one',
  async () => {
    await center.sync();
    const totals = { keptCount: 0, reversedCount: 0 };

    const property = fc.asyncProperty(
      fc.array(roundArbitrary, { minLength: 4, maxLength: 8 }),
      async rounds => {
        const family = await center.enrollFamily({ membership: null });
        const invoice = await createInvoice(center, family);
        const payers = PAYER_FACTORIES.map(createPayer => createPayer(invoice));
        const sendCall = ({ action, payerIndex }) =>
          action === 'cancelInvoice'
            ? getOutcome(center.call(action, { invoiceId: invoice.id }, family))
            : payers[payerIndex][action]();

        for (const { calls, delayMinutes } of rounds) {
          await Promise.all(calls.map(sendCall));
          center.advanceTime(delayMinutes * MINUTE_MS);
        }
        await retryReversals(center.context);
        await flushPendingQueues(center.context);

        const charged = payers.filter(payer => payer.wasCharged());
        const keptCount = charged.filter(payer => !payer.wasReversed()).length;
        expect(keptCount).toBeLessThanOrEqual(1);
        expect(await readMemberships(center, family)).toHaveLength(keptCount);
        expect(
          center.crm.memberships.filter(({ invoiceId }) => invoiceId === invoice.id),
        ).toHaveLength(keptCount);
        totals.keptCount += keptCount;
        totals.reversedCount += charged.length - keptCount;
      },
    );
    await fc.assert(property, { numRuns: RUN_COUNT });

    // The generated calls must reach both outcomes, or the property holds vacuously.
    expect(totals.keptCount).toBeGreaterThan(0);
    expect(totals.reversedCount).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);
