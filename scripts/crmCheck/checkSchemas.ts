import type { CrmGateway } from '../../server/src/gateways/crm/crmGateway';
import { catchGatewayError, GatewayError } from '../../server/src/gateways/gatewayError';
import { READ_REQUESTS } from './readRequests';
import type { Violation } from './violations';

/** Every read operation must answer with a body that the gateway accepts. */
export async function checkSchemas(crm: CrmGateway): Promise<Violation[]> {
  const violations: Violation[] = [];
  for (const { name, input } of READ_REQUESTS) {
    const result = await catchGatewayError(crm.call(name, input));
    if (result instanceof GatewayError) violations.push(result.message);
  }
  return violations;
}
