import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import {
  createCrmClient,
  toCrmRequest,
  type CrmSettings,
} from '../../server/src/gateways/crm/crmGateway';
import { GatewayError } from '../../server/src/gateways/gatewayError';
import { READ_REQUESTS } from './readRequests';
import type { Violation } from './violations';

// axios omits a header whose value is false.
const INVALID_CREDENTIALS = [
  { label: 'no token', headers: { Authorization: false } },
  { label: 'a wrong token', headers: { Authorization: 'Bearer wrong-token' } },
];

async function fetchStatus(client: AxiosInstance, request: AxiosRequestConfig): Promise<number> {
  try {
    return (await client.request(request)).status;
  } catch (error) {
    if (isAxiosError(error) && error.response) return error.response.status;
    throw new GatewayError(`${request.method} ${request.url}`, error);
  }
}

export async function checkAuthentication(settings: CrmSettings): Promise<Violation[]> {
  const client = createCrmClient(settings);
  const violations: Violation[] = [];
  for (const { name, input } of READ_REQUESTS) {
    for (const { label, headers } of INVALID_CREDENTIALS) {
      const status = await fetchStatus(client, { ...toCrmRequest(name, input), headers });
      if (status !== 401) {
        violations.push(`${name} with ${label} returns HTTP ${status}, expected 401`);
      }
    }
  }
  return violations;
}
