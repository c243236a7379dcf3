import { escape as escapeHtml } from 'es-toolkit';
import express, { Router } from 'express';
import { z } from 'zod';
import { formatMoney } from '../../domain/money';
import type { Checkout, CheckoutParser } from './checkoutUrls';
import { CheckoutError, type CheckoutSimulator } from './simulator';

const actionSchema = z.enum(['payInvoice', 'declinePayment', 'beginPayment']);

const ACTION_TEXTS = {
  payInvoice: { label: 'Pay', result: 'The card was charged.' },
  declinePayment: { label: 'Decline', result: 'The card was declined.' },
  beginPayment: { label: 'Abandon', result: 'The payment was begun and left unfinished.' },
};

const ACTIONS_FORM = `<form method="post">${actionSchema.options
  .map(action => `<button name="action" value="${action}">${ACTION_TEXTS[action].label}</button>`)
  .join('')}</form>`;

function renderPage(providerName: string, checkout: Checkout, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${providerName} simulator</title>
<style>
body { max-width: 360px; margin: 32px auto; padding: 0 16px; font: 16px/1.4 system-ui, sans-serif; }
button { display: block; width: 100%; margin: 12px 0; padding: 14px; font: inherit; }
</style>
<h1>${providerName} simulator</h1>
<p>No money moves here. Order ${escapeHtml(checkout.id)}.</p>
<h2>${formatMoney(checkout.amount, 'en')}</h2>
${contentHtml}
</html>`;
}

/** Returns the sentence that tells the payer what happened. */
async function runAction(
  simulator: CheckoutSimulator,
  action: keyof CheckoutSimulator,
  checkout: Checkout,
): Promise<string> {
  try {
    await simulator[action](checkout);
    return ACTION_TEXTS[action].result;
  } catch (error) {
    if (error instanceof CheckoutError) return error.message;
    throw error;
  }
}

/** A provider's checkout page. Its form posts back to the checkout URL. */
export function createCheckoutRouter(
  providerName: string,
  parseCheckout: CheckoutParser,
  simulator: CheckoutSimulator,
): Router {
  return Router().use(express.urlencoded(), async (request, response) => {
    const checkout = parseCheckout(request.url);
    if (!checkout) return response.status(400).send('Invalid checkout URL');
    if (request.method !== 'POST') {
      return response.send(renderPage(providerName, checkout, ACTIONS_FORM));
    }

    const action = actionSchema.parse(request.body?.action);
    const result = await runAction(simulator, action, checkout);
    const resultHtml = `<p role="status">${escapeHtml(result)}</p><a href="${escapeHtml(checkout.returnUrl)}">Return to the merchant</a>`;
    return response.send(renderPage(providerName, checkout, resultHtml));
  });
}
