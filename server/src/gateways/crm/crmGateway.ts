import axios, { type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import type { Settings } from '../../settings';
import { GatewayError } from '../gatewayError';
import {
  CRM_PAGE_SIZE,
  crmOperations,
  type CrmInput,
  type CrmListName,
  type CrmOperationName,
  type CrmOutput,
} from './operations';

const MAX_RETRIES = 3;
const MAX_PAGES = 2000;
const MAX_RESPONSE_BYTES = 20 * 1024 * 1024;

export type CrmSettings = Pick<Settings, 'CRM_URL' | 'CRM_TOKEN' | 'CRM_TIMEOUT_MS'>;

export type CrmItems<Name extends CrmListName> = CrmOutput<Name>['items'];

/** Both methods reject with `GatewayError`, which means "unknown", never "refused". */
export interface CrmGateway {
  call<Name extends CrmOperationName>(name: Name, input: CrmInput<Name>): Promise<CrmOutput<Name>>;
  /** Reads every page. */
  listAll<Name extends CrmListName>(
    name: Name,
    filters: Omit<CrmInput<Name>, 'limit' | 'cursor'>,
  ): Promise<CrmItems<Name>>;
}

// A timeout is not retried: a user may be waiting, and the next sync repeats a write anyway.
function isRetryable({ response }: AxiosError): boolean {
  return response !== undefined && (response.status === 429 || response.status >= 500);
}

export function createCrmClient(settings: CrmSettings): AxiosInstance {
  const client = axios.create({
    baseURL: settings.CRM_URL,
    headers: { Authorization: `Bearer ${settings.CRM_TOKEN}` },
    timeout: settings.CRM_TIMEOUT_MS,
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
  });
  axiosRetry(client, {
    retries: MAX_RETRIES,
    retryCondition: isRetryable,
    retryDelay: exponentialDelay,
  });
  return client;
}

export function toCrmRequest(name: CrmOperationName, input: object): AxiosRequestConfig {
  const { method, path } = crmOperations[name];
  const payload = method === 'GET' ? { params: input } : { data: input };
  return { method, url: path, ...payload };
}

export function createCrmGateway(settings: CrmSettings): CrmGateway {
  const client = createCrmClient(settings);

  async function sendRequest<Name extends CrmOperationName>(name: Name, input: object) {
    try {
      const response = await client.request(toCrmRequest(name, input));
      return crmOperations[name].output.parse(response.data) as CrmOutput<Name>;
    } catch (error) {
      throw new GatewayError(`crm.${name}`, error);
    }
  }

  async function listAll<Name extends CrmListName>(name: Name, filters: object) {
    const items: unknown[] = [];
    let cursor: string | undefined;
    for (let pageCount = 0; pageCount < MAX_PAGES; pageCount++) {
      const page = await sendRequest<CrmListName>(name, {
        ...filters,
        limit: CRM_PAGE_SIZE,
        cursor,
      });
      items.push(...page.items);
      if (page.nextCursor === null) return items as CrmItems<Name>;
      if (page.nextCursor === cursor) {
        throw new GatewayError(`crm.${name}`, 'nextCursor did not advance');
      }
      cursor = page.nextCursor;
    }
    throw new GatewayError(`crm.${name}`, `more than ${MAX_PAGES} pages`);
  }

  return { call: sendRequest, listAll };
}
