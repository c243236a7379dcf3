import {
  FieldValue,
  type DocumentReference,
  type PartialWithFieldValue,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Child } from '../../../../domain/family/child';
import type { Attendee, Roster } from '../../../../domain/teacher/roster';
import type { Instant } from '../../../../domain/time';
import type { Context } from '../../context';

export interface RosterKey {
  sessionId: string;
  start: Instant;
}

interface ChildIds {
  childId: string;
  parentId: string;
  crmChildId: string;
}

export function getSharedNotes({ notes, areNotesShared }: Partial<Child>): string | undefined {
  return areNotesShared && notes ? notes : undefined;
}

export function mergeIntoRoster(
  context: Context,
  batch: WriteBatch,
  { sessionId, start }: RosterKey,
  fields: PartialWithFieldValue<Omit<Roster, 'start'>>,
): DocumentReference<unknown> {
  const reference = context.db.collection('rosters').doc(sessionId);
  batch.set(reference, { ...fields, start }, { merge: true });
  return reference;
}

export function addToRoster(
  context: Context,
  batch: WriteBatch,
  key: RosterKey,
  { childId, parentId, crmChildId }: ChildIds,
  attendee: Omit<Attendee, 'childId'>,
): DocumentReference<unknown> {
  return mergeIntoRoster(context, batch, key, {
    attendees: { [crmChildId]: { ...attendee, childId } },
    statuses: { [crmChildId]: 'booked' },
    parentIds: { [childId]: parentId },
  });
}

export function removeFromRoster(
  context: Context,
  batch: WriteBatch,
  key: RosterKey,
  { childId, crmChildId }: ChildIds,
): DocumentReference<unknown> {
  return mergeIntoRoster(context, batch, key, {
    attendees: { [crmChildId]: FieldValue.delete() },
    statuses: { [crmChildId]: FieldValue.delete() },
    parentIds: { [childId]: FieldValue.delete() },
    notes: { [childId]: FieldValue.delete() },
  });
}
