import type { CrmGateway } from '../../server/src/gateways/crm/crmGateway';
import type { CrmSnapshot } from './crmSnapshot';
import { UNASSIGNED_PHONE } from './readRequests';
import type { Violation } from './violations';

/** A listed number must be found in E.164 form, however the CRM stores it. */
export async function checkPhoneLookup(
  crm: CrmGateway,
  { lists }: CrmSnapshot,
): Promise<Violation[]> {
  const lookUpPhone = (phone: string) => crm.call('lookUpPhone', { phone });
  const violations: Violation[] = [];

  const unassignedResult = await lookUpPhone(UNASSIGNED_PHONE);
  if (unassignedResult.family || unassignedResult.employee) {
    violations.push('lookUpPhone returns a record for an unassigned number');
  }

  const family = lists.listFamilies.find(({ phones }) => phones.length > 0);
  if (family?.phones[0] && !(await lookUpPhone(family.phones[0])).family) {
    violations.push(`lookUpPhone does not find family ${family.id} by its number`);
  }

  const employee = lists.listEmployees.find(({ isActive, phone }) => isActive && phone);
  if (employee?.phone && !(await lookUpPhone(employee.phone)).employee) {
    violations.push(`lookUpPhone does not find employee ${employee.id} by its number`);
  }

  return violations;
}
