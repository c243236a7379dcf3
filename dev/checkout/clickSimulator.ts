import { createHash, randomInt } from 'node:crypto';
import { formatCenterDateTime } from '../../domain/time';
import { DEV_CLICK } from '../devSettings';
import {
  CheckoutError,
  getCallbackUrl,
  type CheckoutSimulator,
  type Order,
  type SimulatorOptions,
} from './simulator';

const INSUFFICIENT_FUNDS = { error: '-5017', error_note: 'Insufficient funds' };

type ClickFields = Record<string, string>;

interface ClickResponse {
  error: number;
  error_note: string;
  merchant_prepare_id?: number;
  merchant_confirm_id?: number;
}

function createClickId(): string {
  return String(randomInt(2 ** 31, 2 ** 40));
}

function requireSuccess(response: ClickResponse): ClickResponse {
  if (response.error !== 0) throw new CheckoutError(response.error, response.error_note);
  return response;
}

/** Click's side of the SHOP API. It shares no code with the server's side. A transaction is its form fields. */
export class ClickSimulator implements CheckoutSimulator<ClickFields> {
  constructor(private readonly options: SimulatorOptions) {}

  buildTransaction(order: Order): ClickFields {
    return {
      click_trans_id: createClickId(),
      click_paydoc_id: createClickId(),
      service_id: DEV_CLICK.serviceId,
      merchant_trans_id: order.id,
      amount: String(order.amount),
      error: '0',
      error_note: 'Success',
      sign_time: formatCenterDateTime(this.options.getNow()).replace('T', ' '),
    };
  }

  /** Signs `fields`, unless they have a `sign_string`, and posts them. */
  async sendFields(fields: ClickFields, secretKey = DEV_CLICK.secretKey): Promise<ClickResponse> {
    const signedText = [
      fields.click_trans_id,
      fields.service_id,
      secretKey,
      fields.merchant_trans_id,
      fields.action === '1' ? fields.merchant_prepare_id : '',
      fields.amount,
      fields.action,
      fields.sign_time,
    ].join('');
    const url = getCallbackUrl(this.options.getFunctionsUrl(), 'click');
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({
        sign_string: createHash('md5').update(signedText).digest('hex'),
        ...fields,
      }),
    });
    if (response.status !== 200) {
      throw new Error(`Click callback failed: status=${response.status}`);
    }
    return (await response.json()) as ClickResponse;
  }

  sendPrepare(transaction: ClickFields): Promise<ClickResponse> {
    return this.sendFields({ action: '0', ...transaction });
  }

  sendComplete(transaction: ClickFields): Promise<ClickResponse> {
    return this.sendFields({ action: '1', ...transaction });
  }

  async beginPayment(order: Order): Promise<ClickFields> {
    const transaction = this.buildTransaction(order);
    const response = requireSuccess(await this.sendPrepare(transaction));
    return { ...transaction, merchant_prepare_id: String(response.merchant_prepare_id) };
  }

  async completePayment(transaction: ClickFields): Promise<void> {
    requireSuccess(await this.sendComplete(transaction));
  }

  async payInvoice(order: Order): Promise<ClickFields> {
    const transaction = await this.beginPayment(order);
    await this.completePayment(transaction);
    return transaction;
  }

  async declinePayment(order: Order): Promise<ClickFields> {
    const transaction = await this.beginPayment(order);
    await this.sendComplete({ ...transaction, ...INSUFFICIENT_FUNDS });
    return transaction;
  }
}
