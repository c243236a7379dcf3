import type { Day } from '../../domain/time';
import type { CrmGateway, CrmItems } from '../../server/src/gateways/crm/crmGateway';
import type { CrmListName } from '../../server/src/gateways/crm/operations';
import type { CrmCatalog } from '../../server/src/gateways/crm/schemas';

/** What a full sync reads. */
export interface CrmSnapshot {
  from: Day;
  catalog: CrmCatalog;
  lists: { [Name in CrmListName]: CrmItems<Name> };
}

export type CrmRow = CrmItems<CrmListName>[number];

/** A booking has no id, so its key is `<childId>/<classId>`. */
export function getRowKey(row: CrmRow): string {
  return 'id' in row ? row.id : `${row.childId}/${row.classId}`;
}

/** Reads sequentially, to stay under the CRM's rate limit. */
export async function readCrmSnapshot(crm: CrmGateway, from: Day): Promise<CrmSnapshot> {
  return {
    from,
    catalog: await crm.call('getCatalog', {}),
    lists: {
      listEmployees: await crm.listAll('listEmployees', {}),
      listFamilies: await crm.listAll('listFamilies', {}),
      listClasses: await crm.listAll('listClasses', { from }),
      listBookings: await crm.listAll('listBookings', { from }),
      listMemberships: await crm.listAll('listMemberships', { from }),
      listAccruals: await crm.listAll('listAccruals', { from }),
    },
  };
}
