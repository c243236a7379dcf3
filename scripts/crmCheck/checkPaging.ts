import { countBy } from 'es-toolkit';
import type { CrmGateway } from '../../server/src/gateways/crm/crmGateway';
import { crmOperations, type CrmListName } from '../../server/src/gateways/crm/operations';
import { getRowKey, type CrmRow, type CrmSnapshot } from './crmSnapshot';
import { LIST_NAMES } from './readRequests';
import { compareRows, reportIds, type Violation } from './violations';

const SAMPLE_PAGE_SIZE = 2;
const SAMPLE_PAGE_COUNT = 3;

/** Bookings are exempt: a cancelled one may be listed beside its replacement. */
function checkUniqueIds(name: CrmListName, rows: readonly CrmRow[]): Violation[] {
  if (name === 'listBookings') return [];
  const repeatedIds = Object.entries(countBy(rows, getRowKey))
    .filter(([, count]) => count > 1)
    .map(([id]) => id);
  return reportIds(`${name} repeats ids`, repeatedIds);
}

/** The first small pages must add up to the start of the whole list. */
async function checkFirstPages(
  crm: CrmGateway,
  name: CrmListName,
  { from, lists }: CrmSnapshot,
): Promise<Violation[]> {
  const requestLabel = `${name} with limit=${SAMPLE_PAGE_SIZE}`;
  const filters = 'from' in crmOperations[name].input.shape ? { from } : {};
  const rows: CrmRow[] = [];
  let cursor: string | undefined;
  for (let pageIndex = 0; pageIndex < SAMPLE_PAGE_COUNT; pageIndex++) {
    const page = await crm.call(name, { ...filters, limit: SAMPLE_PAGE_SIZE, cursor });
    if (page.items.length > SAMPLE_PAGE_SIZE) {
      return [`${requestLabel} returns ${page.items.length} rows`];
    }
    rows.push(...page.items);
    if (page.nextCursor === null) return compareRows(requestLabel, rows, lists[name]);
    cursor = page.nextCursor;
  }
  return compareRows(requestLabel, rows, lists[name].slice(0, rows.length));
}

export async function checkPaging(crm: CrmGateway, snapshot: CrmSnapshot): Promise<Violation[]> {
  const violations: Violation[] = [];
  for (const name of LIST_NAMES) {
    violations.push(
      ...checkUniqueIds(name, snapshot.lists[name]),
      ...(await checkFirstPages(crm, name, snapshot)),
    );
  }
  return violations;
}
