import { randomBytes } from 'node:crypto';
import { DEV_PAYME } from '../devSettings';
import {
  CheckoutError,
  getCallbackUrl,
  type CheckoutSimulator,
  type Order,
  type SimulatorOptions,
} from './simulator';

const CANCEL_REASONS = { debitFailed: 2, refund: 5 };

interface PaymeResponse {
  id: number | null;
  result?: Record<string, unknown>;
  error?: { code: number; message: { en: string }; data: string | null };
}

/** Payme's side of the Merchant API. It shares no code with the server's side. Transactions are named by their ids. */
export class PaymeSimulator implements CheckoutSimulator<string> {
  private requestCount = 0;

  constructor(private readonly options: SimulatorOptions) {}

  async sendBody(
    body: string,
    credentials = `${DEV_PAYME.login}:${DEV_PAYME.key}`,
  ): Promise<PaymeResponse> {
    const url = getCallbackUrl(this.options.getFunctionsUrl(), 'payme');
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'text/json; charset=UTF-8',
        Authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
      },
      body,
    });
    if (response.status !== 200) {
      throw new Error(`Payme callback failed: status=${response.status}`);
    }
    return (await response.json()) as PaymeResponse;
  }

  callMethod(method: string, params: unknown, credentials?: string): Promise<PaymeResponse> {
    const id = ++this.requestCount;
    return this.sendBody(JSON.stringify({ id, method, params }), credentials);
  }

  /** Returns the params of CreateTransaction, with a new transaction id. */
  buildTransaction(order: Order) {
    return {
      id: randomBytes(12).toString('hex'),
      time: this.options.getNow(),
      amount: Math.round(order.amount * 100),
      account: { [DEV_PAYME.accountField]: order.id },
    };
  }

  async beginPayment(order: Order): Promise<string> {
    const transaction = this.buildTransaction(order);
    const { id, amount, account } = transaction;
    await this.requireSuccess('CheckPerformTransaction', { amount, account });
    await this.requireSuccess('CreateTransaction', transaction);
    return id;
  }

  async completePayment(id: string): Promise<void> {
    await this.requireSuccess('PerformTransaction', { id });
    await this.sendReceipt(id, 'PERFORM');
  }

  async payInvoice(order: Order): Promise<string> {
    const id = await this.beginPayment(order);
    await this.completePayment(id);
    return id;
  }

  async declinePayment(order: Order): Promise<string> {
    const id = await this.beginPayment(order);
    await this.requireSuccess('CancelTransaction', { id, reason: CANCEL_REASONS.debitFailed });
    return id;
  }

  /** Does what the refund button in Payme's cabinet does. */
  async refundPayment(id: string): Promise<void> {
    await this.requireSuccess('CancelTransaction', { id, reason: CANCEL_REASONS.refund });
    await this.sendReceipt(id, 'CANCEL');
  }

  private sendReceipt(id: string, type: 'PERFORM' | 'CANCEL'): Promise<void> {
    return this.requireSuccess('SetFiscalData', {
      id,
      type,
      fiscal_data: { status_code: 0, qr_code_url: `https://receipts.example/${type}/${id}` },
    });
  }

  private async requireSuccess(method: string, params: unknown): Promise<void> {
    const { error } = await this.callMethod(method, params);
    if (error) throw new CheckoutError(error.code, error.message.en);
  }
}
