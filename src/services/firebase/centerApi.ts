import { limit } from 'firebase/firestore';
import { CENTER_INFO_ID } from '../../../domain/center/centerInfo';
import { MAX_AGE_LEVEL_COUNT } from '../../../domain/center/content';
import { PROGRAM_KINDS } from '../../../domain/schedule/session';
import type { FirestoreClient } from './firestoreClient';

/** One per age level, and the philosophy. */
const MAX_CONTENT_COUNT = MAX_AGE_LEVEL_COUNT + 1;

export function createCenterApi(client: FirestoreClient) {
  return {
    watchPrograms: () => client.watchQuery('programs', limit(PROGRAM_KINDS.length)),
    watchContents: () => client.watchQuery('content', limit(MAX_CONTENT_COUNT)),
    watchCenterInfo: () => client.watchDocument('centerInfo', CENTER_INFO_ID),
  };
}
