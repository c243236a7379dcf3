import { difference, uniq } from 'es-toolkit';
import { getRowKey, type CrmRow } from './crmSnapshot';

const MAX_LISTED_IDS = 5;

/** A departure from the contract. It names operations and ids, never a person or a phone number. */
export type Violation = string;

/** Returns one violation that lists `ids`, or none if `ids` is empty. */
export function reportIds(message: string, ids: readonly string[]): Violation[] {
  const uniqueIds = uniq(ids);
  if (uniqueIds.length === 0) return [];
  const omittedCount = uniqueIds.length - MAX_LISTED_IDS;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return [`${message}: ${uniqueIds.slice(0, MAX_LISTED_IDS).join(', ')}${suffix}`];
}

export function compareRows(
  requestLabel: string,
  actualRows: readonly CrmRow[],
  expectedRows: readonly CrmRow[],
): Violation[] {
  const actualKeys = actualRows.map(getRowKey);
  const expectedKeys = expectedRows.map(getRowKey);
  return [
    ...reportIds(`${requestLabel} omits rows`, difference(expectedKeys, actualKeys)),
    ...reportIds(`${requestLabel} returns unexpected rows`, difference(actualKeys, expectedKeys)),
  ];
}
