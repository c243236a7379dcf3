// Firestore's index requirements, which its emulator does not enforce:
// https://firebase.google.com/docs/firestore/query-data/index-overview
import { uniq, uniqBy, zip } from 'es-toolkit';

/** Returns the fields that an index must be sorted by after the query's equality fields. */
function listSortedFields({ orderings, inequalityFields, aggregatedFields }) {
  // An inequality implies an ordering, in the direction of the last explicit one.
  const order = orderings.at(-1)?.order ?? 'ASCENDING';
  const impliedOrderings = [...inequalityFields.toSorted(), ...aggregatedFields].map(fieldPath => ({
    fieldPath,
    order,
  }));
  return uniqBy([...orderings, ...impliedOrderings], field => field.fieldPath);
}

function matchesFieldPath(queriedPath, indexedPath) {
  return queriedPath.endsWith('*')
    ? indexedPath.startsWith(queriedPath.slice(0, -1))
    : indexedPath === queriedPath;
}

export function listQueriedFields(query) {
  return uniq([...query.equalityFields, ...listSortedFields(query).map(field => field.fieldPath)]);
}

/** Automatic indexes serve a query on one field and, merged, any number of `==` and `in` filters. */
export function needsCompositeIndex(query) {
  return listSortedFields(query).length > 0 && listQueriedFields(query).length > 1;
}

/** Whether `index` holds the query's equality fields in any order, then its sorted fields, and no other. */
export function servesQuery(index, query) {
  const { collectionName, equalityFields } = query;
  const sortedFields = listSortedFields(query);
  const prefix = index.fields.slice(0, equalityFields.length);
  const suffix = index.fields.slice(equalityFields.length);
  return (
    index.collectionGroup === collectionName &&
    index.queryScope === 'COLLECTION' &&
    equalityFields.every(path => prefix.some(field => matchesFieldPath(path, field.fieldPath))) &&
    suffix.length === sortedFields.length &&
    zip(sortedFields, suffix).every(
      ([queried, indexed]) =>
        matchesFieldPath(queried.fieldPath, indexed.fieldPath) && queried.order === indexed.order,
    )
  );
}
