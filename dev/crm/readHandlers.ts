import { parsePhone } from '../../domain/auth/phone';
import type { CrmHandlers } from './crmHandlers';
import type { CrmStore } from './crmStore';

interface PageRequest {
  limit: number;
  cursor?: string;
}

export function createReadHandlers(store: CrmStore, getMaxPageSize: () => number) {
  /** The cursor indexes the unfiltered rows, so a page costs the same however many rows precede it. */
  function getPage<Item>(
    rows: Iterable<Item>,
    request: PageRequest,
    isIncluded: (item: Item) => boolean,
  ) {
    const allRows = Array.isArray(rows) ? (rows as Item[]) : Array.from(rows);
    const pageSize = Math.min(request.limit, getMaxPageSize());
    const items: Item[] = [];
    let index = Number(request.cursor ?? 0);
    for (; index < allRows.length && items.length < pageSize; index++) {
      const row = allRows[index] as Item;
      if (isIncluded(row)) items.push(row);
    }
    return { items, nextCursor: index < allRows.length ? String(index) : null };
  }

  function listChildIds(familyId: string): string[] {
    return store.families.find(({ id }) => id === familyId)?.children.map(({ id }) => id) ?? [];
  }

  function createChildFilter(familyId: string | undefined): (childId: string) => boolean {
    const childIds = familyId && listChildIds(familyId);
    return childId => !childIds || childIds.includes(childId);
  }

  return {
    lookUpPhone: ({ phone }) => {
      // The suffix test spares parsing every stored number.
      const isMatch = (stored: string) =>
        stored.replace(/\D/g, '').endsWith(phone.slice(-7)) && parsePhone(stored) === phone;
      return {
        family: store.families.find(family => family.phones.some(isMatch)) ?? null,
        employee: store.employees.findLast(employee => isMatch(employee.phone)) ?? null,
      };
    },
    getCatalog: () => store.catalog,
    listEmployees: request => getPage(store.employees, request, () => true),
    listFamilies: ({ familyId, ...request }) =>
      getPage(store.families, request, ({ id }) => !familyId || id === familyId),
    listClasses: ({ familyId, from = '', ...request }) => {
      const childIds = familyId && listChildIds(familyId);
      return getPage(
        store.classes.values(),
        request,
        ({ id, start }) =>
          start >= from && (!childIds || childIds.some(childId => store.findBooking(childId, id))),
      );
    },
    listBookings: ({ familyId, from = '', ...request }) => {
      const isInFamily = createChildFilter(familyId);
      return getPage(store.bookings.values(), request, ({ childId, classId }) => {
        const storedClass = store.classes.get(classId);
        return storedClass !== undefined && storedClass.start >= from && isInFamily(childId);
      });
    },
    listMemberships: ({ familyId, from = '', ...request }) => {
      const isInFamily = createChildFilter(familyId);
      return getPage(
        store.memberships,
        request,
        ({ childId, validTo }) => validTo >= from && isInFamily(childId),
      );
    },
    listAccruals: ({ from = '', ...request }) =>
      getPage(store.accruals, request, ({ accruedAt }) => accruedAt >= from),
  } satisfies Partial<CrmHandlers>;
}
