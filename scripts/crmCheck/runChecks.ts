import { getBookingWindowStart } from '../../domain/booking/booking';
import { getCenterDay, type Instant } from '../../domain/time';
import { createCrmGateway, type CrmSettings } from '../../server/src/gateways/crm/crmGateway';
import { catchGatewayError, GatewayError } from '../../server/src/gateways/gatewayError';
import { checkAuthentication } from './checkAuthentication';
import { checkFilters } from './checkFilters';
import { checkPaging } from './checkPaging';
import { checkPhoneLookup } from './checkPhoneLookup';
import { checkReferences } from './checkReferences';
import { checkSchemas } from './checkSchemas';
import { readCrmSnapshot } from './crmSnapshot';
import { LIST_NAMES } from './readRequests';
import type { Violation } from './violations';

export const CHECK_NAMES = [
  'schemas',
  'authentication',
  'paging',
  'filters',
  'references',
  'lookup',
] as const;

export interface CrmReport {
  /** A check is absent if an earlier failure kept it from running. */
  violations: Partial<Record<(typeof CHECK_NAMES)[number], Violation[]>>;
  /** Lists without rows, which pass every check trivially. */
  emptyListNames?: string[];
}

async function collectViolations(check: Promise<Violation[]>): Promise<Violation[]> {
  const result = await catchGatewayError(check);
  return result instanceof GatewayError ? [result.message] : result;
}

/** Compares a CRM with the contract through the server's own gateway. Calls no write operation. */
export async function runChecks(settings: CrmSettings, now: Instant): Promise<CrmReport> {
  const crm = createCrmGateway(settings);
  const schemas = await checkSchemas(crm);
  if (schemas.length > 0) return { violations: { schemas } };

  const authentication = await collectViolations(checkAuthentication(settings));
  const snapshot = await catchGatewayError(
    readCrmSnapshot(crm, getCenterDay(getBookingWindowStart(now))),
  );
  if (snapshot instanceof GatewayError) {
    return { violations: { schemas, authentication, paging: [snapshot.message] } };
  }

  return {
    violations: {
      schemas,
      authentication,
      paging: await collectViolations(checkPaging(crm, snapshot)),
      filters: await collectViolations(checkFilters(crm, snapshot)),
      references: checkReferences(snapshot),
      lookup: await collectViolations(checkPhoneLookup(crm, snapshot)),
    },
    emptyListNames: LIST_NAMES.filter(name => snapshot.lists[name].length === 0),
  };
}
