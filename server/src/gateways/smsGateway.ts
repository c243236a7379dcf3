import axios from 'axios';
import type { Settings } from '../settings';
import { GatewayError } from './gatewayError';

const SMS_TIMEOUT_MS = 10_000;

export interface SmsGateway {
  /** Rejects with `GatewayError` unless the center's SMS interface accepts the message. */
  sendSms(to: string, text: string): Promise<void>;
}

export function createSmsGateway(settings: Pick<Settings, 'SMS_URL' | 'SMS_TOKEN'>): SmsGateway {
  const client = axios.create({
    headers: { Authorization: `Bearer ${settings.SMS_TOKEN}` },
    timeout: SMS_TIMEOUT_MS,
    maxRedirects: 0,
  });
  return {
    async sendSms(to, text) {
      try {
        await client.post(settings.SMS_URL, { to, text });
      } catch (error) {
        throw new GatewayError('sms.send', error);
      }
    },
  };
}
