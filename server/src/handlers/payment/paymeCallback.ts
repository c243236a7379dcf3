import { attempt } from 'es-toolkit';
import type { Request } from 'firebase-functions/https';
import type { Context } from '../../context';
import { isPaymeAuthorized, PAYME_SETTING_NAMES } from '../../gateways/payme/paymeAccount';
import { buildPaymeError, PaymeError } from '../../gateways/payme/paymeErrors';
import {
  findRequestId,
  parsePaymeRequest,
  type PaymeRequest,
} from '../../gateways/payme/paymeRequests';
import { checkTransaction, getStatement, setFiscalData } from '../../services/payment/paymeRecords';
import {
  cancelTransaction,
  checkPerformTransaction,
  createTransaction,
  performTransaction,
} from '../../services/payment/paymeTransactions';
import { hasSettings } from '../../settings';
import { logCallbackFailure, logMissingSettings } from './callbackLogs';

function callMethod(context: Context, { method, params }: PaymeRequest): Promise<object> {
  switch (method) {
    case 'CheckPerformTransaction':
      return checkPerformTransaction(context, params);
    case 'CreateTransaction':
      return createTransaction(context, params);
    case 'PerformTransaction':
      return performTransaction(context, params);
    case 'CancelTransaction':
      return cancelTransaction(context, params);
    case 'CheckTransaction':
      return checkTransaction(context, params);
    case 'GetStatement':
      return getStatement(context, params);
    case 'SetFiscalData':
      return setFiscalData(context, params);
  }
}

function assertAuthorized(context: Context, request: Request): void {
  const { settings } = context;
  if (!hasSettings(settings, PAYME_SETTING_NAMES)) {
    logMissingSettings(context, PAYME_SETTING_NAMES);
    throw new PaymeError('unauthorized');
  }
  if (!isPaymeAuthorized(settings, request.headers.authorization)) {
    throw new PaymeError('unauthorized');
  }
}

/** Returns the JSON-RPC response to one Merchant API call. Never rejects. */
export async function answerPaymeCall(
  context: Context,
  request: Request,
  bodyText: string,
): Promise<object> {
  const [syntaxError, body] = attempt((): unknown => JSON.parse(bodyText));
  const id = findRequestId(body);
  try {
    if (request.method !== 'POST') throw new PaymeError('not_post');
    if (syntaxError) throw new PaymeError('invalid_json');
    assertAuthorized(context, request);
    return { id, result: await callMethod(context, parsePaymeRequest(body)) };
  } catch (error) {
    if (error instanceof PaymeError) {
      return { id, error: buildPaymeError(context.settings, error.kind) };
    }
    logCallbackFailure(context, 'payme', error);
    return { id, error: buildPaymeError(context.settings, 'internal') };
  }
}
