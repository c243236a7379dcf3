import { PAYMENT_PROVIDERS } from '../../../domain/payment/invoice';
import { handleInvoiceChange } from '../../../server/src/services/payment/invoiceChanges';

const PAYME_INTERNAL_ERROR = -32400;
const PAYME_REFUND_REASON = 5;
const CLICK_ALREADY_PAID = -4;
const CLICK_INTERNAL_ERROR = -7;

async function callPayme({ payme }, method, params) {
  const { error } = await payme.callMethod(method, params);
  if (error?.code === PAYME_INTERNAL_ERROR) return 'unanswered';
  return error ? 'refused' : 'accepted';
}

async function sendCompletion(center, { provider, transaction }) {
  if (provider === 'payme') return callPayme(center, 'PerformTransaction', { id: transaction });
  const { error } = await center.click.sendComplete(transaction);
  if (error === CLICK_INTERNAL_ERROR) return 'unanswered';
  return error === 0 || error === CLICK_ALREADY_PAID ? 'accepted' : 'refused';
}

/** Runs `action`, then the Firestore trigger for its change to the invoice. */
async function runWithInvoiceTrigger(simulation, invoiceId, action) {
  const before = await simulation.readDocument('invoices', invoiceId);
  await action();
  const after = await simulation.readDocument('invoices', invoiceId);
  await handleInvoiceChange(simulation.center.context, invoiceId, before, after);
}

/** A provider repeats a callback until the server answers it. */
function sendCallback(simulation, callback) {
  return runWithInvoiceTrigger(simulation, callback.invoiceId, async () => {
    const outcome = await callback.send();
    simulation.logDetail(`${callback.invoiceId} ${outcome}`);
    if (outcome === 'unanswered') simulation.dueCallbacks.push(callback);
    if (outcome === 'accepted') callback.onAccepted();
  });
}

export async function sendDueCallbacks(simulation) {
  for (let count = simulation.dueCallbacks.length; count > 0; count--) {
    const callback = simulation.dueCallbacks.shift();
    if (callback) await sendCallback(simulation, callback);
  }
}

export async function buyPackage(simulation) {
  const { center, model } = simulation;
  // Children with classes to spare would never meet the coverage rules.
  const child = simulation.pickItem(
    simulation.children.filter(
      candidate =>
        model.countUsableClasses(
          simulation.getCrmChildId(candidate),
          center.desk.getDayFromToday(0),
        ) <= 1,
    ),
  );
  const packageId = simulation.pickItem(center.crm.catalog.packages).id;
  const provider = simulation.pickItem(PAYMENT_PROVIDERS);
  const checkout = simulation.pickWeighted({ paid: 6, delayed: 3, declined: 1 });
  simulation.logDetail(`${child.id} ${packageId} ${provider} ${checkout}`);

  const { invoiceId } = await center.call(
    'createInvoice',
    { childId: child.id, packageId },
    child.parent,
  );
  const invoice = await simulation.readDocument('invoices', invoiceId);
  if (checkout === 'declined') {
    await center[provider].declinePayment(invoice);
    return;
  }

  const transaction = await center[provider].beginPayment(invoice);
  const charge = { invoiceId, provider, transaction, isRefunded: false };
  const callback = {
    invoiceId,
    send: () => sendCompletion(center, charge),
    onAccepted: () => model.charges.push(charge),
  };
  if (checkout === 'delayed') simulation.dueCallbacks.push(callback);
  else await sendCallback(simulation, callback);
}

export function toggleClickOutage({ center: { clickApi } }) {
  clickApi.fault = clickApi.fault === 'none' ? 'down' : 'none';
}

export async function refundPayment(simulation) {
  const { center, model, staff } = simulation;
  const charge = simulation.pickItem(model.charges.slice(-3));
  const { invoiceId, provider, transaction } = charge;
  simulation.logDetail(provider);

  if (provider === 'payme') {
    const params = { id: transaction, reason: PAYME_REFUND_REASON };
    await sendCallback(simulation, {
      invoiceId,
      send: () => callPayme(center, 'CancelTransaction', params),
      onAccepted: () => (charge.isRefunded = true),
    });
  } else {
    simulation.logDetail(invoiceId);
    await runWithInvoiceTrigger(simulation, invoiceId, () =>
      center.call('refundInvoice', { invoiceId }, staff),
    );
  }
}
