import type { Request } from 'firebase-functions/https';
import type { Context } from '../../context';
import { CLICK_SETTING_NAMES } from '../../gateways/click/clickAccount';
import { CLICK_RESULTS, ClickError } from '../../gateways/click/clickErrors';
import { CLICK_ACTIONS, parseClickRequest } from '../../gateways/click/clickRequests';
import { completePayment, preparePayment } from '../../services/payment/clickActions';
import { hasSettings } from '../../settings';
import { logCallbackFailure, logMissingSettings } from './callbackLogs';

function callAction(context: Context, fields: Record<string, string>): Promise<object> {
  const { settings } = context;
  if (!hasSettings(settings, CLICK_SETTING_NAMES)) {
    logMissingSettings(context, CLICK_SETTING_NAMES);
    throw new ClickError('wrong_signature');
  }
  const request = parseClickRequest(settings, fields);
  return request.action === CLICK_ACTIONS.prepare
    ? preparePayment(context, request)
    : completePayment(context, request);
}

/** Returns the response to one Prepare or Complete call. Never rejects. */
export async function answerClickCall(
  context: Context,
  request: Request,
  bodyText: string,
): Promise<object> {
  const fields = Object.fromEntries(new URLSearchParams(bodyText));
  const transactionId = Number(fields.click_trans_id);
  const ids = {
    click_trans_id: Number.isSafeInteger(transactionId) ? transactionId : fields.click_trans_id,
    merchant_trans_id: fields.merchant_trans_id,
  };
  try {
    if (request.method !== 'POST') throw new ClickError('invalid_request');
    const result = await callAction(context, fields);
    return { ...ids, ...result, ...CLICK_RESULTS.success };
  } catch (error) {
    if (error instanceof ClickError) return { ...ids, ...CLICK_RESULTS[error.kind] };
    logCallbackFailure(context, 'click', error);
    return { ...ids, ...CLICK_RESULTS.internal };
  }
}
