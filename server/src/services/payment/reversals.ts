import { forEachAsync } from 'es-toolkit';
import type { Context } from '../../context';
import type { ClickAttempt } from '../../database/paymentCollections';
import { readQuery } from '../../database/reads';
import { catchGatewayError, GatewayError } from '../../gateways/gatewayError';
import { addFlag, removeFlag } from './invoiceFlags';
import { runWithAttemptLock } from './invoiceLock';
import { refundAttempt } from './ledger';
import { findRefundRefusal } from './refundEligibility';

// With every call timing out, one run still ends within the function's 60 seconds.
const MAX_REVERSALS_PER_RUN = 20;
const REVERSAL_CONCURRENCY = 5;

type ReversalOutcome = 'reversed' | 'reversal_refused' | 'reversal_unconfirmed';

async function requestReversal(
  { click, logger }: Context,
  { invoiceId, paydocId }: ClickAttempt,
): Promise<ReversalOutcome> {
  const result = await catchGatewayError(click.reversePayment(paydocId));
  if (result === 0) return 'reversed';
  if (result instanceof GatewayError) {
    logger.warn('reversal.unconfirmed', { invoiceId, error: result.message });
    return 'reversal_unconfirmed';
  }
  logger.warn('reversal.refused', { invoiceId, errorCode: result });
  return 'reversal_refused';
}

/** Asks Click to return the money of `dueAttempt`, and stores the answer. A membership goes only after the money has. */
export async function sendReversal(
  context: Context,
  dueAttempt: ClickAttempt,
): Promise<ReversalOutcome> {
  const outcome = await requestReversal(context, dueAttempt);

  return runWithAttemptLock(context, dueAttempt, async (lock, attempt) => {
    // A concurrent call has already returned the money.
    if (attempt.cancelledAt !== null) return 'reversed';
    const answeredAttempt = { ...attempt, isReversalDue: false };

    if (outcome === 'reversed') {
      removeFlag(lock, attempt, 'reversal_failed');
      if (attempt.state === 'paid') await refundAttempt(context, lock, answeredAttempt);
      else lock.saveAttempt({ ...answeredAttempt, cancelledAt: lock.now });
    } else {
      addFlag(lock, attempt, 'reversal_failed');
      if (outcome === 'reversal_refused') lock.saveAttempt(answeredAttempt);
    }
    return outcome;
  });
}

/** The family keeps its membership while Click is down. If it has stopped being refundable since, the refund is left to staff. */
function confirmReversalIsDue(context: Context, dueAttempt: ClickAttempt): Promise<boolean> {
  return runWithAttemptLock(context, dueAttempt, async (lock, attempt) => {
    const isRefused =
      attempt.state === 'paid' && lock.childLock && (await findRefundRefusal(context, lock));
    if (!isRefused) return attempt.isReversalDue;
    lock.saveAttempt({ ...attempt, isReversalDue: false });
    addFlag(lock, attempt, 'reversal_failed');
    return false;
  });
}

/** Sends every reversal that Click has not answered, or only those of `invoiceId`. */
export async function retryReversals(context: Context, invoiceId?: string): Promise<void> {
  const dueAttempts = context.db
    .collection('paymentAttempts')
    .where('isReversalDue', '==', true)
    .limit(MAX_REVERSALS_PER_RUN);
  const attempts = await readQuery(
    invoiceId ? dueAttempts.where('invoiceId', '==', invoiceId) : dueAttempts,
  );
  await forEachAsync(
    attempts.filter(attempt => attempt.provider === 'click'),
    async attempt => {
      if (await confirmReversalIsDue(context, attempt)) await sendReversal(context, attempt);
    },
    { concurrency: REVERSAL_CONCURRENCY },
  );
}
