import { addDays, getCenterDay, type Day } from '../../domain/time';
import type { CrmGateway } from '../../server/src/gateways/crm/crmGateway';
import type { CrmSnapshot } from './crmSnapshot';
import { LIST_NAMES } from './readRequests';
import { compareRows, type Violation } from './violations';

const UNKNOWN_FAMILY_ID = 'no-such-family';

interface FilterCase {
  filters: { from?: Day; familyId?: string };
  expectedLists: Partial<CrmSnapshot['lists']>;
}

function createFromCase({ lists }: CrmSnapshot, from: Day): FilterCase {
  const classes = lists.listClasses.filter(({ start }) => getCenterDay(start) >= from);
  const classIds = new Set(classes.map(({ id }) => id));
  return {
    filters: { from },
    expectedLists: {
      listClasses: classes,
      listBookings: lists.listBookings.filter(({ classId }) => classIds.has(classId)),
      listMemberships: lists.listMemberships.filter(({ validTo }) => validTo >= from),
      listAccruals: lists.listAccruals.filter(({ accruedAt }) => getCenterDay(accruedAt) >= from),
    },
  };
}

function createFamilyCases({ from, lists }: CrmSnapshot, familyId: string): FilterCase[] {
  const families = lists.listFamilies.filter(({ id }) => id === familyId);
  const childIds = families.flatMap(({ children }) => children.map(({ id }) => id));
  const bookings = lists.listBookings.filter(({ childId }) => childIds.includes(childId));
  const classIds = new Set(bookings.map(({ classId }) => classId));
  return [
    { filters: { familyId }, expectedLists: { listFamilies: families } },
    {
      filters: { familyId, from },
      expectedLists: {
        listClasses: lists.listClasses.filter(({ id }) => classIds.has(id)),
        listBookings: bookings,
        listMemberships: lists.listMemberships.filter(({ childId }) => childIds.includes(childId)),
      },
    },
  ];
}

function findBookedFamilyId({ lists }: CrmSnapshot): string | undefined {
  const childIds = new Set(lists.listBookings.map(({ childId }) => childId));
  return lists.listFamilies.find(({ children }) => children.some(({ id }) => childIds.has(id)))?.id;
}

/** A filtered list must equal the same filter applied to `snapshot`. */
export async function checkFilters(crm: CrmGateway, snapshot: CrmSnapshot): Promise<Violation[]> {
  const familyId = findBookedFamilyId(snapshot);
  const filterCases = [
    createFromCase(snapshot, addDays(snapshot.from, 7)),
    ...createFamilyCases(snapshot, UNKNOWN_FAMILY_ID),
    ...(familyId ? createFamilyCases(snapshot, familyId) : []),
  ];

  const violations: Violation[] = [];
  for (const { filters, expectedLists } of filterCases) {
    for (const name of LIST_NAMES) {
      const expectedRows = expectedLists[name];
      if (!expectedRows) continue;
      const requestLabel = `${name} with ${new URLSearchParams(filters)}`;
      const actualRows = await crm.listAll(name, filters);
      violations.push(...compareRows(requestLabel, actualRows, expectedRows));
    }
  }
  return violations;
}
