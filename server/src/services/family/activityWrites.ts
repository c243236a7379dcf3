// Every write of a booking or a membership goes through this module, which changes its copy in
// `childActivities` in the same commit.
import { groupBy, omit } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { filterCurrentActivity, type Activity } from '../../../../domain/family/activity';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import type { Collections, Writer } from '../../database/database';
import { isTombstone } from '../payment/paidMembership';

export type ActivityCollection = keyof Activity;

export interface ActivityKey {
  id: string;
  childId: string;
}

function groupByChild<Item extends ActivityKey>(items: readonly Item[]): [string, Item[]][] {
  const ownedItems = items.filter(item => !isTombstone(item));
  return Object.entries(groupBy(ownedItems, ({ childId }) => childId));
}

function mapById<Item extends ActivityKey>(items: Item[], getValue: (item: Item) => unknown) {
  return Object.fromEntries(items.map(item => [item.id, getValue(item)]));
}

export function setActivityDocuments<Name extends ActivityCollection>(
  context: Context,
  writer: Writer,
  name: Name,
  documents: readonly Collections[Name][],
): void {
  const { db } = context;
  for (const document of documents) writer.set(db.collection(name).doc(document.id), document);

  const current = filterCurrentActivity({ [name]: documents }, context.getNow());
  const currentIds = new Set(current[name].map(({ id }) => id));
  for (const [childId, childDocuments] of groupByChild(documents)) {
    const copies = mapById(childDocuments, document =>
      currentIds.has(document.id) ? document : FieldValue.delete(),
    );
    writer.set(
      db.collection('childActivities').doc(childId),
      { parentId: childDocuments[0]?.parentId, [name]: copies },
      // Unlike `merge`, this replaces each copy whole.
      { mergeFields: ['parentId', ...childDocuments.map(({ id }) => new FieldPath(name, id))] },
    );
  }
}

/** A document outside the window gets a partial copy. It has no date, so readers skip it until the audit removes it. */
export function updateActivityDocuments<Name extends ActivityCollection>(
  { db }: Context,
  writer: Writer,
  name: Name,
  updates: readonly (ActivityKey & Partial<Omit<Collections[Name], 'start' | 'validTo'>>)[],
): void {
  const getFields = (update: ActivityKey) => omit(update, ['id', 'childId']);
  for (const update of updates) {
    writer.update(db.collection(name).doc(update.id), encodeFields(getFields(update)));
  }
  for (const [childId, childUpdates] of groupByChild(updates)) {
    const copies = mapById(childUpdates, getFields);
    writer.set(db.collection('childActivities').doc(childId), { [name]: copies }, { merge: true });
  }
}

export function deleteActivityDocuments(
  { db }: Context,
  writer: Writer,
  name: ActivityCollection,
  keys: readonly ActivityKey[],
): void {
  for (const { id } of keys) writer.delete(db.collection(name).doc(id));
  for (const [childId, childKeys] of groupByChild(keys)) {
    const copies = mapById(childKeys, () => FieldValue.delete());
    writer.set(db.collection('childActivities').doc(childId), { [name]: copies }, { merge: true });
  }
}
