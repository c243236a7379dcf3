import { mapValues, omit } from 'es-toolkit';
import {
  Timestamp,
  type DocumentData,
  type FirestoreDataConverter,
} from 'firebase-admin/firestore';
import { isInstantField } from '../../../domain/collections';
import type { Instant } from '../../../domain/time';

export function toTimestamp(instant: Instant): Timestamp {
  return Timestamp.fromMillis(instant);
}

/** Converts instants to Timestamps. Every `update` needs it, because updates bypass the converter. */
export function encodeFields(fields: DocumentData): DocumentData {
  return mapValues(fields, (value: unknown, name) =>
    typeof value === 'number' && isInstantField(String(name)) ? toTimestamp(value) : value,
  );
}

export const documentConverter: FirestoreDataConverter<DocumentData> = {
  toFirestore: (document: DocumentData) => encodeFields(omit(document, ['id'])),
  fromFirestore: snapshot => ({
    ...mapValues(snapshot.data(), (value: unknown) =>
      value instanceof Timestamp ? value.toMillis() : value,
    ),
    id: snapshot.id,
  }),
};
