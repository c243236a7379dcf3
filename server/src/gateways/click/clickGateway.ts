import { createHash } from 'node:crypto';
import axios from 'axios';
import { z } from 'zod';
import { SECOND_MS, type Instant } from '../../../../domain/time';
import { findMissingSettings, type Settings } from '../../settings';
import { GatewayError } from '../gatewayError';
import { CLICK_SETTING_NAMES } from './clickAccount';

const CLICK_TIMEOUT_MS = 10_000;

const reversalSchema = z.object({ error_code: z.int() });

export interface ClickGateway {
  /** Resolves to Click's `error_code`, where 0 is success. Rejects with `GatewayError` if the outcome is unknown. */
  reversePayment(paydocId: string): Promise<number>;
}

export function createClickGateway(settings: Settings, getNow: () => Instant): ClickGateway {
  const client = axios.create({
    baseURL: settings.CLICK_API_URL,
    timeout: CLICK_TIMEOUT_MS,
    maxRedirects: 0,
  });

  function buildAuthHeader(): string {
    const missingNames = findMissingSettings(settings, CLICK_SETTING_NAMES);
    if (missingNames.length > 0) throw new Error(`Missing settings: ${missingNames.join(', ')}`);
    const timestamp = Math.floor(getNow() / SECOND_MS);
    const digest = createHash('sha1')
      .update(`${timestamp}${settings.CLICK_SECRET_KEY}`)
      .digest('hex');
    return `${settings.CLICK_MERCHANT_USER_ID}:${digest}:${timestamp}`;
  }

  return {
    async reversePayment(paydocId) {
      try {
        const response = await client.delete(
          `/payment/reversal/${settings.CLICK_SERVICE_ID}/${paydocId}`,
          { headers: { Accept: 'application/json', Auth: buildAuthHeader() } },
        );
        return reversalSchema.parse(response.data).error_code;
      } catch (error) {
        throw new GatewayError('click.reversePayment', error);
      }
    },
  };
}
