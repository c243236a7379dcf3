import { CRM_PAGE_SIZE } from '../../server/src/gateways/crm/operations';

/** No operator has the code 00. */
export const UNASSIGNED_PHONE = '+998000000000';

export const LIST_NAMES = [
  'listEmployees',
  'listFamilies',
  'listClasses',
  'listBookings',
  'listMemberships',
  'listAccruals',
] as const;

/** One valid request for each operation that changes nothing. */
export const READ_REQUESTS = [
  { name: 'lookUpPhone', input: { phone: UNASSIGNED_PHONE } },
  { name: 'getCatalog', input: {} },
  ...LIST_NAMES.map(name => ({ name, input: { limit: CRM_PAGE_SIZE } })),
] as const;
